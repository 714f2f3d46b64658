import fc from 'fast-check';
import { TEST_TAG_IDS, TEST_TAG_TEXTS } from '../../dev/testTags';
import { EMERGENCY_EXIT_SENTENCE } from '../../src/constants/sessionText';
import { MINUTE_MS } from '../../src/domain/time/units';
import { ActionError } from '../../src/store/ActionError';
import { deleteSession, saveJournal } from '../../src/store/actions/historyActions';
import { deleteRoutine, saveRoutine, updateRoutine } from '../../src/store/actions/routineActions';
import {
    pauseSession,
    requestEmergencyExit,
    resumeSession,
    startSession,
    stopSession,
    unlockSession,
} from '../../src/store/actions/sessionActions';
import { saveTag, unlinkTag } from '../../src/store/actions/tagActions';
import { buildRoutine, ZONE_IDS } from '../support/routines';
import { TestApp, waitUntilIdle } from '../support/TestApp';

export interface World {
    app: TestApp;
    isOpen: boolean;
    /** How far the wall clock is from the true time. */
    clockErrorMs: number;
    /** Sessions and routines that the user deleted. */
    deletedIds: Set<string>;

    unexpectedErrors: unknown[];
}

const ROUTINE_IDS = ['first', 'second', 'third'];

const timeArbitrary = fc.constantFrom('20:10', '20:30', '21:00', '23:00', '00:00', '01:30', '02:30', '07:00');

export const routineArbitrary = fc.record({
    id: fc.constantFrom(...ROUTINE_IDS),
    mode: fc.constantFrom('schedule', 'schedule', 'timer'),
    durationMin: fc.constantFrom(5, 50, 960),
    startTime: timeArbitrary,
    endTime: timeArbitrary,
    windDownMin: fc.constantFrom(0, 30, 120),
    repeatDays: fc.constantFrom([0, 1, 2, 3, 4, 5, 6], [6, 0], [6]),
    reminderOffsetMin: fc.constant(null),
    protectionOn: fc.constantFrom(true, true, true, false),
    shieldInWindDown: fc.boolean(),
    tagId: fc.constantFrom(null, TEST_TAG_IDS.a),
    tagRequiredFor: fc.constantFrom(['stop', 'pause', 'unlock'], ['stop'], ['unlock'], ['start', 'stop']),
    emergencyExit: fc.boolean(),
    pauseLengthMin: fc.constantFrom(null, 10),
});

/** Does not wait for the thunk, because a kill leaves it pending for ever. */
function dispatchIfOpen(world: World, thunk) {
    if (world.isOpen) {
        world.app.store.dispatch(thunk).catch(error => {
            if (!(error instanceof ActionError)) {
                world.unexpectedErrors.push(error);
            }
        });
    }
}

function createSessionStep(createThunk) {
    return (world: World) => dispatchIfOpen(world, createThunk(world.app.live?.id ?? 'none'));
}

/** Each of these is changed in system settings, so an open app then returns to the foreground. */
function createSettingsStep(changeSetting) {
    return (world: World, step) => {
        changeSetting(world, step);
        world.app.phone.system.enterForeground();
    };
}

export function closeApp(world: World) {
    world.app.phone.killApp();
    world.isOpen = false;
}

export function openApp(world: World) {
    world.isOpen = true;
    return world.app.relaunch();
}

const STEP_RUNNERS = {
    passTime: ({ app }: World, { minutes }) => app.passMinutes(minutes),
    start: (world: World, { routine }) => dispatchIfOpen(world, startSession(routine.id, world.app.live?.id)),
    stop: createSessionStep(stopSession),
    pause: createSessionStep(pauseSession),
    resume: createSessionStep(resumeSession),
    unlock: createSessionStep(unlockSession),
    emergencyExit: createSessionStep(id => requestEmergencyExit(id, EMERGENCY_EXIT_SENTENCE)),
    saveRoutine: (world: World, { routine }) => {
        const selectionToken = world.app.phone.guard.addSelection({ apps: ['Chirp'] });

        dispatchIfOpen(world, saveTag(TEST_TAG_IDS.a, 'Kitchen'));
        dispatchIfOpen(world, saveRoutine(buildRoutine({ ...routine, selectionToken })));
    },
    toggleRoutine: (world: World, { routine, isOn }) =>
        dispatchIfOpen(world, updateRoutine(routine.id, { enabled: isOn })),
    deleteRoutine: (world: World, { routine }) => {
        world.deletedIds.add(routine.id);
        dispatchIfOpen(world, deleteRoutine(routine.id));
    },
    unlinkTag: (world: World) => dispatchIfOpen(world, unlinkTag(TEST_TAG_IDS.a)),
    editLastSession: (world: World, { isOn }) => {
        const ref = world.app.state.records.scheduler.lastFinished;
        if (ref && isOn) {
            dispatchIfOpen(world, saveJournal(ref, { moodRating: 3, note: 'Edited' }));
        } else if (ref && world.isOpen) {
            world.deletedIds.add(ref.id);
            dispatchIfOpen(world, deleteSession(ref));
        }
    },
    openApp,
    closeApp,
    reboot: (world: World) => {
        closeApp(world);
        world.app.phone.clock.reboot();
    },
    changeClock: createSettingsStep((world: World, { minutes, isOn }) => {
        const { clock } = world.app.phone;
        const errorMs = Math.min(minutes, 1200) * MINUTE_MS * (isOn ? 1 : -1);
        clock.setWallClock(clock.now - world.clockErrorMs + errorMs);
        world.clockErrorMs = errorMs;
    }),
    changeZone: createSettingsStep(({ app }: World, { zoneId }) => app.phone.clock.setZone(zoneId)),
    changeAccess: createSettingsStep(({ app }: World, { isOn }) =>
        app.phone.guard.permission.set(isOn ? 'authorized' : 'denied'),
    ),
    changeNfc: createSettingsStep(({ app }: World, { isOn }) =>
        app.phone.tagReader.setState({ nfcState: isOn ? 'ready' : 'off' }),
    ),
    loseCallbacks: ({ app }: World, { isOn }) => app.phone.guard.setCallbacksEnabled(isOn),
    fireCallback: ({ app }: World) => app.phone.guard.fireCallback(),
    restartGuard: ({ app }: World) => app.phone.guard.restart(),
    pressUnlock: ({ app }: World) => app.phone.guard.pressUnlock(),
    failWrites: ({ app }: World, { isOn }) => app.phone.storage.setState({ failWrites: !isOn }),
};

const STEP_WEIGHTS = { passTime: 10, start: 4, stop: 3, pause: 3, openApp: 5 };

export const stepArbitrary = fc.record({
    kind: fc.constantFrom(...Object.keys(STEP_RUNNERS).flatMap(kind => Array(STEP_WEIGHTS[kind] ?? 1).fill(kind))),
    routine: routineArbitrary,
    minutes: fc.constantFrom(0.5, 4, 11, 45, 170, 500, 1500),
    zoneId: fc.constantFrom(...ZONE_IDS),
    isOn: fc.constantFrom(true, true, false),
    /** The tag that the user holds up if the step opens a scan. */
    tag: fc.constantFrom('cancel', 'a', 'b', 'blank'),
    /** Kills the app at its nth write in this step, and relaunches it. */
    kill: fc.option(fc.record({ writeIndex: fc.nat(2), hook: fc.constantFrom('beforeWrite', 'afterWrite') }), {
        freq: 2,
    }),
});

export async function runStep(world: World, step) {
    const { storage, tagReader } = world.app.phone;
    let writeIndex = 0;
    let wasKilled = false;
    if (step.kill) {
        storage[step.kill.hook] = () => {
            wasKilled ||= writeIndex++ === step.kill.writeIndex;
            return wasKilled ? new Promise(() => {}) : undefined;
        };
    }
    await STEP_RUNNERS[step.kind](world, step);
    await waitUntilIdle();
    while (tagReader.isScanning) {
        tagReader.finishScan(TEST_TAG_TEXTS[step.tag] ?? null);
        await waitUntilIdle();
    }
    storage.beforeWrite = null;
    storage.afterWrite = null;
    if (wasKilled) {
        await openApp(world);
    }
}
