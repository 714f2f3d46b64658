import { TEST_TAG_IDS } from '../../dev/testTags';
import type { Routine } from '../../src/domain/routines/routine';
import { createDefaultRoutine } from '../../src/domain/routines/templates';

export const ZONE_IDS = ['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kolkata'];

export const TAG_A_RULES: Partial<Routine> = { tagId: TEST_TAG_IDS.a, tagRequiredFor: ['stop', 'pause', 'unlock'] };

/** A protected 23:00–07:00 night on every day, with 30 minutes of wind-down. */
export function buildRoutine(fields: Partial<Routine> = {}): Routine {
    return {
        ...createDefaultRoutine('night', 0, 'none'),
        name: fields.id ?? 'night',
        selectionToken: 'token',
        ...fields,
    };
}

export function buildScheduleFields(id: string, startTime: string, endTime: string): Partial<Routine> {
    return { id, startTime, endTime, windDownMin: 0 };
}

export function buildTimerFields(durationMin: number): Partial<Routine> {
    const noSchedule = { startTime: null, endTime: null, repeatDays: [], windDownMin: 0, reminderOffsetMin: null };
    return { ...noSchedule, id: 'timer', mode: 'timer', durationMin };
}
