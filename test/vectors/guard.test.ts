import { EMPTY_PLAN, type GuardPlan } from '../../src/domain/guard/plan';
import type { ClockReading } from '../../src/domain/time/clockReading';
import { createNamedZone } from '../doubles/namedZone';
import {
    evaluatePlan,
    type GuardDecision,
    type GuardTrigger,
    INITIAL_GUARD_STATE,
    installPlan,
} from '../doubles/planFollower';
import vectors from './guard.json';

/** The Swift and Kotlin tests decode the same shape. */
interface VectorStep {
    /** Installed before the step is evaluated. The first step of a case always has one. */
    plan?: GuardPlan;
    trigger: GuardTrigger;
    clock: ClockReading;
    /** An IANA zone id. */
    zone: string;
    hasAccess: boolean;
    missingTokens: string[];
    /** `clock.wallMs` as a local time, for the reader. */
    note: string;
    expected: Pick<GuardDecision, 'events' | 'nextBoundary'> & { shieldedKey: string | null };
}

const cases = vectors.cases as { name: string; steps: VectorStep[] }[];

test.each(cases)('$name', ({ steps }) => {
    let plan = EMPTY_PLAN;
    let state = INITIAL_GUARD_STATE;

    for (const { plan: newPlan, zone, missingTokens, note, expected, ...input } of steps) {
        if (newPlan) {
            plan = newPlan;
            state = installPlan(plan, state);
        }
        const decision = evaluatePlan(plan, state, {
            ...input,
            zone: createNamedZone(zone),
            hasSelection: token => !missingTokens.includes(token),
        });
        state = decision.state;

        const { events, nextBoundary } = decision;
        expect({ note, shieldedKey: state.shieldedKey, events, nextBoundary }).toEqual({ note, ...expected });
    }
});
