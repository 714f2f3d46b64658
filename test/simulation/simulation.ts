import fc from 'fast-check';
import assert from 'node:assert/strict';
import { launchTestApp } from '../support/TestApp';
import { INVARIANT_CHECKS, takeSnapshot } from './invariants';
import { routineArbitrary, runStep, stepArbitrary, type World } from './steps';

const scenarioArbitrary = fc.record({
    platform: fc.constantFrom('ios', 'android'),
    // Three Saturdays in New York: the end of a month, and the eve of each daylight saving change.
    now: fc.constantFrom('2027-01-30T20:00', '2027-03-13T20:00', '2027-11-06T20:00'),
    routines: fc.array(routineArbitrary, { minLength: 1, maxLength: 4 }),
    steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
});

async function runScenario({ platform, now, routines, steps }) {
    const app = await launchTestApp({ platform, now });
    for (const routine of routines) {
        await app.addRoutine(routine);
    }
    const world: World = { app, isOpen: true, clockErrorMs: 0, deletedIds: new Set(), unexpectedErrors: [] };
    const scannedSessionIds = new Set<string>();
    let hasTimeBeenChanged = false;
    let before = await takeSnapshot(world);

    for (const step of steps) {
        const { scanCount } = app.phone.tagReader;
        const liveIdBefore = app.live?.id;
        await runStep(world, step);
        const after = await takeSnapshot(world);
        if (step.tag === 'a' && app.phone.tagReader.scanCount > scanCount) {
            const started = after.sessions.filter(
                ({ id, origin }) => origin === 'manual' && !before.sessions.some(other => other.id === id),
            );
            [liveIdBefore, ...started.map(({ id }) => id)].forEach(id => scannedSessionIds.add(id));
        }
        hasTimeBeenChanged ||= step.kind === 'changeClock';

        assert.deepEqual(world.unexpectedErrors, []);
        INVARIANT_CHECKS.forEach(check => check({ world, before, after, scannedSessionIds, hasTimeBeenChanged }));
        before = after;
    }
}

/** Drives the real store through random sequences, and rejects with the shortest one that breaks an invariant. */
export function runSimulation(parameters: { numRuns: number; seed: number }) {
    return fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), parameters);
}
