import type { DeviceServices } from '../device/Device';
import type { CompiledPlan } from '../domain/guard/compilePlan';
import type { Forecast } from '../domain/scheduler/forecast';
import type { FinishedSession } from '../domain/sessions/session';
import { createTaskQueue, type TaskQueue } from '../utils/taskQueue';
import type { Repository } from './persistence/Repository';

export type DeviceOutput = 'plan' | 'notifications' | 'alarms' | 'noise' | 'liveActivity' | 'motion';

export interface Outlook extends CompiledPlan {
    forecast: Forecast;
}

/** The thunks' extra argument: the services, and the bookkeeping that no screen shows. */
export interface Runtime {
    device: DeviceServices;
    repository: Repository;
    /** Serialises everything that changes a record or the shield. */
    enqueueAction: TaskQueue;
    /** Serialises the slower device updates, which no action waits for. */
    enqueueEffect: TaskQueue;
    /** The JSON that each output last accepted. */
    sentOutputs: Partial<Record<DeviceOutput, string>>;
    /** Selections that an open editor holds but has not saved. */
    draftTokens: Set<string>;
    /** Finished sessions whose movements have yet to be counted. */
    unmeasuredSessions: FinishedSession[];
    cancelBoundaryTimer: (() => void) | null;
}

export function createRuntime(device: DeviceServices, repository: Repository): Runtime {
    return {
        device,
        repository,
        enqueueAction: createTaskQueue(),
        enqueueEffect: createTaskQueue(),
        sentOutputs: {},
        draftTokens: new Set(),
        unmeasuredSessions: [],
        cancelBoundaryTimer: null,
    };
}

/** Calls `send` unless `output` has already accepted an equal `value`. A failed call is repeated the next time. */
export async function sendIfChanged(
    runtime: Runtime,
    output: DeviceOutput,
    value: unknown,
    send: () => Promise<unknown>,
): Promise<void> {
    const json = JSON.stringify(value);
    if (runtime.sentOutputs[output] !== json) {
        delete runtime.sentOutputs[output];
        await send();
        runtime.sentOutputs[output] = json;
    }
}

/** Makes the next `sendIfChanged` send again, for each of `outputs` that has been sent. */
export function invalidateOutputs({ sentOutputs }: Runtime, outputs: DeviceOutput[]): void {
    for (const output of outputs) {
        sentOutputs[output] &&= '';
    }
}
