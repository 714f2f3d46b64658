import * as v from 'valibot';
import { weekdaySchema } from '../fieldSchemas';
import { NOISE_SOUNDS } from '../routines/routine';

export const settingsSchema = v.object({
    onboardingDone: v.boolean(),
    theme: v.picklist(['dark', 'light']),
    /** True once access was requested. HealthKit does not reveal whether a read was refused. */
    healthConnected: v.boolean(),
    motionEnabled: v.boolean(),
    defaultNoise: v.picklist(NOISE_SOUNDS),
    /** 0 is Sunday. */
    weekStart: weekdaySchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
    onboardingDone: false,
    theme: 'dark',
    healthConnected: false,
    motionEnabled: false,
    defaultNoise: 'none',
    weekStart: 1,
};
