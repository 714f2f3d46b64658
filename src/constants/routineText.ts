import type { SelectionCounts } from '../domain/guard/selection';
import type { Routine } from '../domain/routines/routine';
import { listWeekdays } from '../domain/time/calendar';
import { formatMinutes, type Formatter } from '../domain/time/format';
import { formatCount } from '../utils/text';

const DAY_SET_LABELS: Record<string, string> = { '0123456': 'Every day', '12345': 'Weekdays', '06': 'Weekends' };

export const NO_NFC_WARNING = 'This phone has no NFC, so the on-screen buttons work without the tag.';

export function formatTimeRange(startTime: string, endTime: string, formatter: Formatter): string {
    return `${formatter.formatTimeOfDay(startTime)}–${formatter.formatTimeOfDay(endTime)}`;
}

function formatRepeat({ rota, repeatDays }: Routine, weekStart: number, formatter: Formatter): string {
    if (rota) {
        return `${rota.onDays} on, ${rota.offDays} off`;
    }
    const days = listWeekdays(weekStart).filter(day => repeatDays.includes(day));
    return DAY_SET_LABELS[[...days].sort().join('')] ?? days.map(day => formatter.formatWeekday(day)).join(', ');
}

/** "23:00–07:00 · Weekdays" or "20 min timer". */
export function formatTiming(routine: Routine, weekStart: number, formatter: Formatter): string {
    const { mode, startTime, endTime, durationMin } = routine;
    return mode === 'schedule' && startTime && endTime
        ? `${formatTimeRange(startTime, endTime, formatter)} · ${formatRepeat(routine, weekStart, formatter)}`
        : `${formatMinutes(durationMin ?? 0)} timer`;
}

/** "2 apps, 1 website". */
export function formatSelection({ apps, categories, websites }: SelectionCounts): string {
    const parts = [
        apps > 0 && formatCount(apps, 'app'),
        categories > 0 && formatCount(categories, 'category', 'categories'),
        websites > 0 && formatCount(websites, 'website'),
    ];
    return parts.filter(Boolean).join(', ') || 'Nothing chosen';
}
