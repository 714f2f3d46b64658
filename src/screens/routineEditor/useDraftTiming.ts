import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import type { Routine } from '../../domain/routines/routine';
import {
    applyRoutineSettings,
    routineFormSchema,
    type RoutineFormValues,
    toFormValues,
} from '../../domain/routines/routineForm';
import { useToday } from '../../hooks/useTime';

const TIMING_FIELDS = [
    'mode',
    'durationMin',
    'startTime',
    'endTime',
    'windDownMin',
    'repeat',
    'repeatDays',
    'rotaOnDays',
    'rotaOffDays',
    'rotaStartDate',
] as const;

/** Returns `original` with the timing that the form now holds, or null while that timing is invalid. */
export function useDraftTiming(original: Routine): Routine | null {
    const values = useWatch<RoutineFormValues, typeof TIMING_FIELDS>({ name: TIMING_FIELDS });
    const today = useToday();
    return useMemo(() => {
        const timing = Object.fromEntries(TIMING_FIELDS.map((name, index) => [name, values[index]]));
        // A new routine has no name yet, which must not hide its preview.
        const result = v.safeParse(routineFormSchema, { ...toFormValues(original, today), ...timing, name: 'Draft' });
        return result.success ? applyRoutineSettings(original, result.output) : null;
    }, [values, original, today]);
}
