import type { Instant } from '../time/units';
import type { NoiseSound, Routine } from './routine';

export const ROUTINE_TEMPLATES = {
    night: { name: 'Night', type: 'night', mode: 'schedule', durationMin: null, endAlert: 'none' },
    nap: { name: 'Nap', type: 'nap', mode: 'timer', durationMin: 20, endAlert: 'alarm' },
    focus: { name: 'Focus', type: 'focus', mode: 'timer', durationMin: 50, endAlert: 'notification' },
} satisfies Record<string, Partial<Routine>>;

export type TemplateName = keyof typeof ROUTINE_TEMPLATES;

/** Returns an unnamed, protected night routine for every day. */
export function createDefaultRoutine(id: string, now: Instant, noiseSound: NoiseSound): Routine {
    return {
        ...ROUTINE_TEMPLATES.night,
        id,
        name: '',
        startTime: '23:00',
        endTime: '07:00',
        windDownMin: 30,
        repeatDays: [0, 1, 2, 3, 4, 5, 6],
        rota: null,
        reminderOffsetMin: 0,
        enabled: true,
        skipDate: null,
        override: null,
        awayUntil: null,
        protectionOn: true,
        selectionToken: null,
        shieldInWindDown: false,
        tagId: null,
        spareTagIds: [],
        tagRequiredFor: [],
        emergencyExit: false,
        pauseLengthMin: null,
        pauseLimit: null,
        noiseSound,
        noiseVolume: 0.5,
        noiseFadeMin: null,
        liveActivity: false,
        createdAt: now,
        updatedAt: now,
    };
}
