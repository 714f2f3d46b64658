import { type FinishedSession, getSessionMonth } from '../sessions/session';
import { getSleep } from '../sessions/sleep';
import type { Month } from '../time/calendar';
import { hasOverlap, type Interval } from '../time/interval';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { MAX_SLEEP_HOURS } from './problems';

/** A month is one stored value, and Android cannot read back a value of 2 MB. */
const MAX_MONTH_BYTES = 1_800_000;
const ESTIMATED_RECORD_BYTES = 1000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** To the minute, because spreadsheets drop the seconds. */
function getTimeKey({ type, actualStart, end }: FinishedSession): string {
    return `${type === 'focus'}:${Math.floor(actualStart / MINUTE_MS)}:${Math.floor(end / MINUTE_MS)}`;
}

function listEpochDays({ start, end }: Interval): number[] {
    const firstDay = Math.floor(start / DAY_MS);
    const laterDayCount = Math.min(Math.floor(end / DAY_MS) - firstDay, MAX_SLEEP_HOURS / 24);
    return Array.from({ length: laterDayCount + 1 }, (_value, index) => firstDay + index);
}

/** Answers, in constant time, how an imported session relates to the history on the phone. */
export class HistoryIndex {
    private readonly ids: Set<string>;
    private readonly timeKeys = new Set<string>();
    private readonly sleepsByEpochDay = new Map<number, Interval[]>();
    private readonly bytesByMonth = new Map<Month, number>();

    constructor(liveSessionId: string | null) {
        this.ids = new Set(liveSessionId === null ? [] : [liveSessionId]);
    }

    addStored(session: FinishedSession): void {
        this.addImported(session);
        this.timeKeys.add(getTimeKey(session));
        const sleep = getSleep(session);
        if (!sleep) {
            return;
        }
        for (const day of listEpochDays(sleep)) {
            const sleeps = this.sleepsByEpochDay.get(day) ?? [];
            sleeps.push(sleep);
            this.sleepsByEpochDay.set(day, sleeps);
        }
    }

    /** Rows of one file are compared by id only: the app that wrote them held them as separate records. */
    addImported(session: FinishedSession): void {
        const month = getSessionMonth(session);
        const bytes = ESTIMATED_RECORD_BYTES + (session.id.length + session.note.length) * MAX_BYTES_PER_CODE_UNIT;
        this.ids.add(session.id);
        this.bytesByMonth.set(month, (this.bytesByMonth.get(month) ?? 0) + bytes);
    }

    hasSession(session: FinishedSession): boolean {
        return this.ids.has(session.id) || this.timeKeys.has(getTimeKey(session));
    }

    overlapsStoredSleep(session: FinishedSession): boolean {
        const sleep = getSleep(session);
        return (
            sleep !== null &&
            listEpochDays(sleep).some(day => this.sleepsByEpochDay.get(day)?.some(other => hasOverlap(other, sleep)))
        );
    }

    isMonthFull(session: FinishedSession): boolean {
        return (this.bytesByMonth.get(getSessionMonth(session)) ?? 0) >= MAX_MONTH_BYTES;
    }
}
