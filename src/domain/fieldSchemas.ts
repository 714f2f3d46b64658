import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { countCodePoints } from '../utils/text';

export interface Range {
    min: number;
    max: number;
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());

/** Decodes a stored ISO 8601 timestamp to an `Instant`. */
export const instantSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.number());

export const localDateSchema = v.pipe(
    v.string(),
    v.isoDate(),
    v.check(date => isValid(parseISO(date))),
);

export const timeOfDaySchema = v.pipe(v.string(), v.isoTime());

export const countSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const utcOffsetSchema = createIntegerSchema({ min: -18 * 60, max: 18 * 60 });

export const weekdaySchema = createIntegerSchema({ min: 0, max: 6 });

export const clockReadingSchema = v.object({ wallMs: v.number(), uptimeMs: v.number(), bootId: v.string() });

export function createIntegerSchema({ min, max }: Range, message?: string): v.GenericSchema<number> {
    return v.custom<number>(
        value => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
        message,
    );
}

/** Checks the length in code points after trimming. The text itself is left unchanged. */
export function createTextSchema({ min, max }: Range, message?: string): v.GenericSchema<string> {
    return v.pipe(
        v.string(message),
        v.check(text => {
            const length = countCodePoints(text.trim());
            return length >= min && length <= max;
        }, message),
    );
}
