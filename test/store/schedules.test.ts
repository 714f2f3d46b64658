import fc from 'fast-check';
import { deleteSession } from '../../src/store/actions/historyActions';
import { updateRoutine } from '../../src/store/actions/routineActions';
import { startSession, stopSession } from '../../src/store/actions/sessionActions';
import { buildScheduleFields, buildTimerFields, TAG_A_RULES, ZONE_IDS } from '../support/routines';
import { launchTestApp, TestApp } from '../support/TestApp';

describe.each(ZONE_IDS)('in %s', zoneId => {
    let app: TestApp;

    beforeEach(async () => {
        app = await launchTestApp({ zoneId });
    });

    test('a night goes through wind-down and active to completed', async () => {
        await app.addRoutine();
        const states = [];
        for (const time of ['2027-01-11T22:29', '2027-01-11T22:30', '2027-01-11T23:00', '2027-01-12T07:00']) {
            await app.passTimeUntil(time);
            states.push(app.live?.state);
        }
        expect(states).toEqual([undefined, 'windDown', 'active', undefined]);
    });

    test('each night that passed with the app closed is recorded at its due times', async () => {
        await app.addRoutine();
        await app.reopenAt('2027-01-13T09:00');
        expect(await app.listStoredSpans()).toEqual([
            'night 01-11T23:00 to 01-12T07:00',
            'night 01-12T23:00 to 01-13T07:00',
        ]);
    });

    test('catching up stops at the horizon of the plan', async () => {
        await app.addRoutine();
        await app.reopenAt('2027-06-01T12:00');
        const sessions = await app.listStoredSessions();
        expect(sessions.map(({ shieldApplied }) => shieldApplied)).toEqual(Array(60).fill(true));
    });

    test('a night past the horizon begins when the app is opened during it', async () => {
        await app.addRoutine();
        await app.reopenAt('2027-06-01T01:00');
        expect(app.live.actualStart).toBe(app.phone.clock.now);
    });

    test('catching up twice writes nothing more', async () => {
        await app.addRoutine();
        await app.reopenAt('2027-01-14T01:00');
        const { writeCount } = app.phone.storage;
        await app.relaunch();
        expect(app.phone.storage.writeCount).toBe(writeCount);
    });

    test('saving inside the window starts nothing', async () => {
        await app.passTimeUntil('2027-01-11T23:30');
        await app.addRoutine();
        expect(app.live).toBeNull();
        expect(app.isShielded).toBe(false);
    });

    test('saving during wind-down joins it', async () => {
        await app.passTimeUntil('2027-01-11T22:45');
        await app.addRoutine();
        expect(app.live.state).toBe('windDown');
    });

    test('a start by hand within three hours takes the occurrence', async () => {
        await app.startRoutine();
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSpans()).toEqual(['night 01-11T20:00 to 01-12T07:00']);
    });

    test('a start by hand on a day off ends at the end time', async () => {
        await app.startRoutine({ repeatDays: [6] });
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSpans()).toEqual(['night 01-11T20:00 to 01-12T07:00']);
    });

    test('a start by hand during wind-down activates the same session', async () => {
        await app.addRoutine();
        await app.passTimeUntil('2027-01-11T22:40');
        await app.dispatch(startSession('night'));
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSpans()).toEqual(['night 01-11T22:40 to 01-12T07:00']);
    });

    test("an afternoon trial runs for the routine's length and leaves the night", async () => {
        await app.passTimeUntil('2027-01-12T13:00');
        await app.startRoutine();
        await app.reopenAt('2027-01-13T09:00');
        expect(await app.listStoredSpans()).toEqual([
            'night 01-12T13:00 to 01-12T21:00',
            'night 01-12T23:00 to 01-13T07:00',
        ]);
    });

    test('a stopped occurrence stays stopped after its session is deleted and its routine edited', async () => {
        await app.addRoutine();
        await app.passTimeUntil('2027-01-11T23:10');
        await app.dispatch(deleteSession(await app.dispatch(stopSession(app.live.id))));
        await app.dispatch(updateRoutine('night', { startTime: '23:45' }));
        await app.reopenAt('2027-01-12T01:00');
        expect(app.live).toBeNull();
    });

    test('an overlapping schedule waits for the live session', async () => {
        await app.addRoutine();
        await app.addRoutine(buildScheduleFields('evening', '21:00', '00:00'));
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSpans()).toEqual([
            'evening 01-11T21:00 to 01-12T00:00',
            'night 01-12T00:00 to 01-12T07:00',
        ]);
    });

    test('a waiting schedule begins as soon as the live session is stopped', async () => {
        await app.addRoutine();
        const timerId = await app.startRoutine(buildTimerFields(600));
        await app.passTimeUntil('2027-01-11T23:30');
        await app.dispatch(stopSession(timerId));
        expect(app.live).toMatchObject({ name: 'night', state: 'active', actualStart: app.phone.clock.now });
    });

    test('a schedule that needs a tag to stop completes a decoy and starts on time', async () => {
        await app.addRoutine(TAG_A_RULES);
        await app.startRoutine({ ...buildTimerFields(960), protectionOn: false });
        app.phone.killApp();
        await app.passTimeUntil('2027-01-11T23:00');
        expect(app.isShielded).toBe(true);
        await app.reopenAt('2027-01-12T09:00');
        expect(await app.listStoredSpans()).toEqual([
            'timer 01-11T20:00 to 01-11T23:00',
            'night 01-11T23:00 to 01-12T07:00',
        ]);
    });

    test('the end of one routine leaves the shield of the next one up', async () => {
        await app.addRoutine(buildScheduleFields('first', '21:00', '00:00'));
        await app.addRoutine(buildScheduleFields('second', '00:00', '10:00'));
        app.phone.killApp();
        await app.passTimeUntil('2027-01-12T00:00');
        app.phone.guard.fireCallback();
        expect(app.phone.guard.shield.title).toBe('second');
    });

    test('one long jump gives the same sessions as many short ones', async () => {
        const hourArbitrary = fc.integer({ min: 0, max: 23 }).map(hour => `${String(hour).padStart(2, '0')}:00`);
        const routineArbitrary = fc.record({
            startTime: hourArbitrary,
            endTime: hourArbitrary,
            windDownMin: fc.constantFrom(0, 30, 120),
            tagId: fc.constantFrom(null, 'tag'),
            tagRequiredFor: fc.constant(['stop']),
            protectionOn: fc.boolean(),
        });
        const runSteps = async (routines, stepsMin) => {
            const other = await launchTestApp({ zoneId, now: '2027-03-12T20:10' });
            for (const [index, fields] of routines.entries()) {
                await other.addRoutine({ ...fields, id: `routine-${index}` });
            }
            for (const minutes of stepsMin) {
                await other.passMinutes(minutes);
            }
            return other.listStoredSpans();
        };
        const stepsArbitrary = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 15, maxLength: 20 });
        await fc.assert(
            fc.asyncProperty(
                fc.array(routineArbitrary, { minLength: 2, maxLength: 4 }),
                stepsArbitrary,
                async (routines, stepsMin) => {
                    const totalMin = stepsMin.reduce((sum, minutes) => sum + minutes);
                    expect(await runSteps(routines, stepsMin)).toEqual(await runSteps(routines, [totalMin]));
                },
            ),
            { seed: 20270111, numRuns: Number(process.env.FUZZ_RUNS ?? 10) },
        );
    });
});

test('a seventeenth pair of times is refused', async () => {
    const app = await launchTestApp();
    const addHourlyRoutine = hour => {
        const hourText = String(hour).padStart(2, '0');
        return app.addRoutine(buildScheduleFields(hourText, `${hourText}:00`, `${hourText}:30`));
    };
    for (let hour = 0; hour < 16; hour++) {
        await addHourlyRoutine(hour);
    }
    await expect(addHourlyRoutine(16)).rejects.toMatchObject({ code: 'tooManySchedules' });
    expect(app.state.records.routines).toHaveLength(16);
});
