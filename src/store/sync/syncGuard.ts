import type { ScreenGuard } from '../../device/ScreenGuard';
import { compilePlan } from '../../domain/guard/compilePlan';
import type { PinnedWindow } from '../../domain/guard/plan';
import { ALREADY_STARTED, type ShieldConfirmation } from '../../domain/guard/shieldStatus';
import { forecastSessions } from '../../domain/scheduler/forecast';
import type { AppThunk } from '../createStore';
import { type Outlook, sendIfChanged } from '../runtime';
import { deviceStateRead } from '../slices/deviceSlice';

function hasSucceeded(call: Promise<unknown>): Promise<boolean> {
    return call.then(
        () => true,
        () => false,
    );
}

async function raiseShield(
    guard: ScreenGuard,
    { key, token }: PinnedWindow,
    isPlanSet: boolean,
): Promise<ShieldConfirmation> {
    // Under an outdated plan, the next wake-up could lower the shield again.
    if (isPlanSet && (await hasSucceeded(guard.applyShield(token)))) {
        return { guardKey: key, result: 'on' };
    }
    const counts = await guard.countSelection(token).catch(() => undefined);
    return { guardKey: key, result: counts === null ? 'selectionLost' : 'failed' };
}

/** Writes the plan, then makes the shield match it. Never rejects: a failure is recorded in the state. */
export function syncGuard(): AppThunk<Outlook> {
    return async (dispatch, getState, runtime) => {
        const { guard, clock } = runtime.device;
        const { scheduler, routines } = getState().records;
        const { screenTime, syncedAt } = getState().device;
        const zone = clock.getZone();
        const forecast = forecastSessions(scheduler, routines, zone);
        const compiled = compilePlan(forecast, scheduler.anchor ?? clock.getReading(), syncedAt, zone);
        const { plan } = compiled;

        const isPlanSet = await hasSucceeded(sendIfChanged(runtime, 'plan', plan, () => guard.setPlan(plan)));
        if (plan.live?.from !== ALREADY_STARTED) {
            const isShieldDown = await hasSucceeded(guard.removeShield());
            const shieldConfirmation: ShieldConfirmation | null =
                plan.live && !isShieldDown ? { guardKey: plan.live.key, result: 'liftFailed' } : null;
            dispatch(deviceStateRead({ shieldConfirmation, hasGuardFailed: !isPlanSet || !isShieldDown }));
        } else {
            const shieldConfirmation =
                screenTime === 'authorized' ? await raiseShield(guard, plan.live, isPlanSet) : null;
            dispatch(
                deviceStateRead({
                    shieldConfirmation,
                    hasGuardFailed: !isPlanSet || shieldConfirmation?.result === 'failed',
                }),
            );
        }
        return { ...compiled, forecast };
    };
}
