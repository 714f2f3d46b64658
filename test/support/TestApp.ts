import type { Routine } from '../../src/domain/routines/routine';
import { listTagIds } from '../../src/domain/tags/tagRules';
import { MINUTE_MS } from '../../src/domain/time/units';
import { type LocalDateTime, toLocalDateTime } from '../../src/domain/time/zone';
import { launchApp, subscribeToDevice } from '../../src/store/actions/lifecycleActions';
import { saveRoutine } from '../../src/store/actions/routineActions';
import { startSession } from '../../src/store/actions/sessionActions';
import { saveTag } from '../../src/store/actions/tagActions';
import { type AppStore, type AppThunk, createAppStore } from '../../src/store/createStore';
import { Repository } from '../../src/store/persistence/Repository';
import { selectLiveSession, selectShieldStatus } from '../../src/store/selectors';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../doubles/testPhone';
import { buildRoutine } from './routines';

/** Every stand-in answers within microtasks, so one macrotask is enough for all queued work. */
export function waitUntilIdle() {
    return new Promise(resolve => setImmediate(resolve));
}

/** The real store on a test phone. The clock starts on Monday 2027-01-11 at 20:00. */
export class TestApp {
    store: AppStore;

    constructor(readonly phone: TestPhone) {
        this.store = createAppStore(phone);
    }

    get state() {
        return this.store.getState();
    }

    get live() {
        return selectLiveSession(this.state);
    }

    get shieldStatus() {
        return selectShieldStatus(this.state);
    }

    get isShielded() {
        return this.phone.guard.isShielded('Chirp');
    }

    /** Starts a new process on the same phone. */
    async relaunch() {
        this.phone.killApp();
        this.store = createAppStore(this.phone);
        this.store.dispatch(subscribeToDevice());
        this.store.dispatch(launchApp());
        await waitUntilIdle();
    }

    dispatch<Result>(thunk: AppThunk<Result>): Promise<Result> {
        return this.store.dispatch(thunk).finally(waitUntilIdle);
    }

    async addRoutine(fields: Partial<Routine> = {}) {
        const selectionToken = this.phone.guard.addSelection({ apps: ['Chirp'] });
        const routine = buildRoutine({ selectionToken, ...fields });
        for (const tagId of listTagIds(routine)) {
            await this.dispatch(saveTag(tagId, 'Kitchen'));
        }
        await this.dispatch(saveRoutine(routine));
        return routine;
    }

    /** Adds a routine, starts it by hand and returns the session's id. */
    async startRoutine(fields: Partial<Routine> = {}) {
        await this.dispatch(startSession((await this.addRoutine(fields)).id));
        return this.live!.id;
    }

    async passMinutes(minutes: number) {
        this.phone.clock.advanceBy(minutes * MINUTE_MS);
        await waitUntilIdle();
    }

    async passTimeUntil(time: LocalDateTime) {
        this.phone.clock.advanceTo(time);
        await waitUntilIdle();
    }

    async reopenAt(time: LocalDateTime) {
        this.phone.killApp();
        this.phone.clock.advanceTo(time);
        await this.relaunch();
    }

    async enterForeground() {
        this.phone.system.enterForeground();
        await waitUntilIdle();
    }

    /** Reads what is in storage, oldest first. */
    async listStoredSessions() {
        const repository = new Repository(this.phone.storage.backend, recordCount => {
            throw new Error(`Storage holds ${recordCount} invalid sessions`);
        });
        const months = await Promise.all((await repository.listMonths()).map(month => repository.loadMonth(month)));
        return months.flat().sort((first, second) => first.actualStart - second.actualStart);
    }

    /** Each stored session as "night 01-11T23:00 to 01-12T07:00", in its own local times. */
    async listStoredSpans() {
        return (await this.listStoredSessions()).map(
            ({ name, actualStart, startOffsetMin, end, endOffsetMin }) =>
                `${name} ${toLocalDateTime(actualStart, startOffsetMin).slice(5)} to ${toLocalDateTime(end, endOffsetMin).slice(5)}`,
        );
    }
}

/** Launches the app on a phone that has granted screen-time access, notifications and alarms. */
export async function launchTestApp(options: TestPhoneOptions = {}) {
    const app = new TestApp(createTestPhone(options));
    const { guard, reminders, alarms } = app.phone;
    [guard, reminders, alarms].forEach(({ permission }) => permission.set('authorized'));
    await app.relaunch();
    return app;
}
