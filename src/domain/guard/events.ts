import * as v from 'valibot';
import { clockReadingSchema, idSchema, utcOffsetSchema } from '../fieldSchemas';

export const GUARD_EVENT_TYPES = [
    /** The guard raised the shield. */
    'entered',
    /** The guard lowered a shield that had been up until then. */
    'lifted',
    'unlockPressed',
    /** The guard had stopped at an unknown time since its previous event. */
    'restarted',
    /** The shield had come down at an unknown time since the previous event. */
    'accessLost',
    /** The guard took a new anchor, after a clock jump or a reboot. The app measures later jumps against it too. */
    'clockChanged',
] as const;

export const guardEventSchema = v.object({
    id: idSchema,
    type: v.picklist(GUARD_EVENT_TYPES),
    /** The key of the window that the event is about. */
    key: idSchema,
    clock: clockReadingSchema,
    utcOffsetMin: utcOffsetSchema,
    /** The end of the window, while it is pinned. */
    until: v.nullish(v.number()),
});

export type GuardEventType = (typeof GUARD_EVENT_TYPES)[number];
export type GuardEvent = v.InferOutput<typeof guardEventSchema>;
