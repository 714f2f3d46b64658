import assert from 'node:assert/strict';
import { TAG_ACTIONS } from '../../src/domain/routines/routine';
import { advanceScheduler } from '../../src/domain/scheduler/advance';
import { getGuardKey, type Session } from '../../src/domain/sessions/session';
import { requiresTag } from '../../src/domain/tags/tagRules';
import { SECOND_MS } from '../../src/domain/time/units';
import type { CoreRecords } from '../../src/store/persistence/changes';
import { Repository } from '../../src/store/persistence/Repository';
import type { World } from './steps';

export interface Snapshot {
    core: CoreRecords;
    /** Every stored session, finished or live. */
    sessions: Session[];
}

export interface Observation {
    world: World;
    before: Snapshot;
    after: Snapshot;
    /** Sessions that were live, or began, during a step in which the linked tag was scanned. */
    scannedSessionIds: Set<string>;
    hasTimeBeenChanged: boolean;
}

export async function takeSnapshot({ app }: World): Promise<Snapshot> {
    const core = await new Repository(app.phone.storage.backend, () =>
        assert.fail('A stored record is invalid'),
    ).loadCore();
    const { live } = core.scheduler;
    return { core, sessions: [...(await app.listStoredSessions()), ...(live ? [live] : [])] };
}

function checkOneSessionIsLive({ after, hasTimeBeenChanged }: Observation) {
    // Under a changed clock, consecutive sessions can carry overlapping times.
    const sessions = hasTimeBeenChanged ? [] : after.sessions.filter(({ actualStart, end }) => end !== actualStart);
    sessions
        .slice(1)
        .forEach((session, index) =>
            assert.ok(sessions[index].end <= session.actualStart, 'Two sessions were live at once'),
        );
}

function checkChipIsTruthful({ world: { app, isOpen } }: Observation) {
    if (isOpen && app.shieldStatus === 'on') {
        assert.equal(app.phone.guard.shield?.key, getGuardKey(app.live), 'The chip claims a shield that is down');
    }
}

function checkShieldHasSession({ world: { app, isOpen }, after }: Observation) {
    const { guard, clock } = app.phone;
    // A closed app that lost unsaved changes has no stored state for its last plan.
    if (!isOpen && app.state.app.hasUnsavedChanges) {
        return;
    }
    const guardState = guard.native.state;
    guard.fireCallback();
    const { shield, events } = guard.native.state;
    guard.native.setState(guardState);
    if (shield) {
        const context = {
            routines: after.core.routines,
            clock: clock.getReading(),
            zone: clock.getZone(),
            authorization: 'authorized',
            createId: () => 'id',
        } as const;
        const { state, finished } = advanceScheduler(after.core.scheduler, events, context);
        // After travel, it is the opening of the app that lets another schedule take over.
        const endedByOpening = finished.filter(
            ({ endReason }) => endReason === 'preempted' && state.live?.actualStart === clock.now,
        );
        const sessions = isOpen ? [app.live] : [state.live, ...endedByOpening];
        assert.ok(
            sessions.some(session => session && getGuardKey(session) === shield.key),
            'A shield outlasts its session',
        );
    }
}

function checkTagWasScanned({ before, after, scannedSessionIds }: Observation) {
    for (const session of after.sessions.filter(({ id }) => !scannedSessionIds.has(id))) {
        const isNew = !before.sessions.some(({ id }) => id === session.id);
        const hasHappened = {
            start: isNew,
            stop:
                session.endReason === 'stopped' ||
                session.endReason === 'preempted' ||
                (session.endReason === 'emergencyExit' && !session.rules.emergencyExit),
            pause: session.pauseCount > 0,
            unlock: session.unlocks.length > 0,
        };
        for (const action of TAG_ACTIONS) {
            assert.ok(
                !(hasHappened[action] && requiresTag(session.rules, action)),
                `${action} happened without its tag`,
            );
        }
    }
}

function checkNoSessionIsLostOrDoubled({ world, before, after }: Observation) {
    const ids = after.sessions.map(({ id }) => id);
    // A deleted routine can be saved again under the same id, and is then a new one.
    const guardKeys = after.sessions.map(session =>
        world.deletedIds.has(session.routineId) ? session.id : getGuardKey(session),
    );
    assert.ok(
        before.sessions.every(({ id }) => ids.includes(id) || world.deletedIds.has(id)),
        'A saved session was lost',
    );
    assert.equal(new Set(guardKeys).size, guardKeys.length, 'A session was doubled');
}

function checkNoLengthIsNegative({ after }: Observation) {
    for (const { actualStart, end, pauses, unlocks, pausedTotalSec } of after.sessions) {
        const intervals = [{ start: actualStart + pausedTotalSec * SECOND_MS, end }, ...pauses, ...unlocks];
        assert.ok(
            intervals.every(interval => interval.end === null || interval.end >= interval.start),
            'A length is negative',
        );
    }
}

export const INVARIANT_CHECKS = [
    checkChipIsTruthful,
    checkShieldHasSession,
    checkTagWasScanned,
    checkNoSessionIsLostOrDoubled,
    checkNoLengthIsNegative,
    checkOneSessionIsLive,
];
