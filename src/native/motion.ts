import type { Motion } from '../device/Motion';
import { countSchema } from '../domain/fieldSchemas';
import type { Interval } from '../domain/time/interval';
import { createPermission } from './permission';
import type { Spec } from './specs/NativeMotion';
import { parseNullable } from './validation';

export function createMotion(nativeMotion: Spec): Motion {
    async function countMovements(intervals: Interval[]): Promise<number | null> {
        const results = await Promise.all(intervals.map(({ start, end }) => nativeMotion.countMovements(start, end)));
        const counts = results.map(result => parseNullable(countSchema, result)).filter(count => count !== null);
        return counts.length === 0 ? null : counts.reduce((total, count) => total + count);
    }

    return {
        ...createPermission(nativeMotion),
        start: until => nativeMotion.startRecording(until),
        async stop(intervals) {
            await nativeMotion.stopRecording();
            return countMovements(intervals);
        },
        countMovements,
    };
}
