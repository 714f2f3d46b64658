import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useDevice } from '../context/DeviceContext';
import { countDaysBetween, type LocalDate } from '../domain/time/calendar';
import type { Formatter } from '../domain/time/format';
import { type Instant, SECOND_MS } from '../domain/time/units';
import { type TimeZone, toLocalDate } from '../domain/time/zone';
import { selectFormatter } from '../store/selectors';
import { useAppSelector } from './storeHooks';

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function useFormatter(): Formatter {
    return useAppSelector(selectFormatter);
}

/** The zone is re-read whenever the store updates, which it does on every foreground. */
export function useZone(): TimeZone {
    const { clock } = useDevice();
    return useAppSelector(() => clock.getZone());
}

export function useToday(): LocalDate {
    const zone = useZone();
    return useAppSelector(({ device }) => toLocalDate(device.syncedAt, zone(device.syncedAt)));
}

export interface InstantFormatter {
    /** "23:00". */
    formatClockTime(instant: Instant): string;
    /** "Tomorrow, 07:00" or "Sat 16 Jan, 07:00". */
    formatDayAndTime(instant: Instant): string;
}

/** Formats instants in the phone's current zone. */
export function useInstantFormatter(): InstantFormatter {
    const formatter = useFormatter();
    const zone = useZone();
    const today = useToday();
    const formatClockTime = (instant: Instant): string => formatter.formatTime(instant, zone(instant));
    return {
        formatClockTime,
        formatDayAndTime: instant => {
            const date = toLocalDate(instant, zone(instant));
            const day = RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatter.formatDate(date);
            return `${day}, ${formatClockTime(instant)}`;
        },
    };
}

/** Returns the current time, and re-renders every second while the screen is focused. Use it in leaf components. */
export function useTickingNow(): Instant {
    const { clock } = useDevice();
    const isFocused = useIsFocused();
    const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
    useEffect(
        () => (isFocused ? clock.setTimer(SECOND_MS - (clock.getReading().wallMs % SECOND_MS), addTick) : undefined),
        [clock, isFocused, tickCount],
    );
    return clock.getReading().wallMs;
}
