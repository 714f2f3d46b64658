import type { DateTimePickerProps } from '../../device/DeviceViews';
import { toLocalDate, toTimeOfDay } from '../../domain/time/zone';

type PickerMode = DateTimePickerProps['mode'];

/** The picker works in UTC, where every time of day exists and JavaScript and native code agree on the offset. */
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(mode: PickerMode, value: string): Date {
    return new Date(mode === 'time' ? `2000-01-01T${value}:00.000Z` : `${value}T12:00:00.000Z`);
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
    return mode === 'time' ? toTimeOfDay(date.getTime(), 0) : toLocalDate(date.getTime(), 0);
}
