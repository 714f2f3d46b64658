import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import * as v from 'valibot';
import { sessionRulesSchema, type SessionType } from '../src/domain/routines/routine';
import { createDefaultRoutine } from '../src/domain/routines/templates';
import { createFinishedSession, type FinishedSession, type GuardLogEntry } from '../src/domain/sessions/session';
import { type LocalDate, shiftDate } from '../src/domain/time/calendar';
import { type Instant, MINUTE_MS, SECOND_MS } from '../src/domain/time/units';
import { resolveLocalDateTime, type TimeOfDay, type TimeZone, toLocalDate } from '../src/domain/time/zone';

const NOTES = [
    'Read for half an hour, then slept straight through.',
    'Coffee after four. Not again.',
    'Woke once, left the phone where it was.',
    'Finished the draft, at last.',
    'Window open, rain outside.',
];

const SAMPLE_RULES = v.parse(sessionRulesSchema, {
    ...createDefaultRoutine('sample', 0, 'none'),
    selectionToken: 'sample',
});

interface DailySlot {
    name: string;
    type: SessionType;
    time: TimeOfDay;
    lengthMin: number;
    /** The chance that a day has this session. */
    frequency: number;
}

/** Latest first. Together they give 2.74 sessions a day, which is 10,000 in ten years. */
const DAILY_SLOTS: DailySlot[] = [
    { name: 'Night', type: 'night', time: '22:35', lengthMin: 450, frequency: 0.94 },
    { name: 'Deep work', type: 'focus', time: '15:30', lengthMin: 50, frequency: 0.7 },
    { name: 'Nap', type: 'nap', time: '13:00', lengthMin: 30, frequency: 0.25 },
    { name: 'Deep work', type: 'focus', time: '10:00', lengthMin: 90, frequency: 0.85 },
];

export interface SampleOptions {
    count: number;
    now: Instant;
    zone: TimeZone;
    seed?: number;
}

function createSampleSession(
    { name, type, time, lengthMin }: DailySlot,
    date: LocalDate,
    zone: TimeZone,
    getRandom: () => number,
): FinishedSession {
    const id = `sample-${date}-${time}`;
    const start = resolveLocalDateTime(`${date}T${time}`, zone, Math.round(getRandom() * 90));
    const end = start + Math.round(lengthMin * (0.85 + getRandom() * 0.3)) * MINUTE_MS;
    const pauseStart = start + 10 * MINUTE_MS;
    const pauseEnd = pauseStart + 5 * MINUTE_MS;
    const interruptionCount = getRandom() < 0.25 ? 1 : 0;
    const interruptionLog: GuardLogEntry[] = [
        { type: 'unlockPressed', at: pauseStart - MINUTE_MS },
        { type: 'lifted', at: pauseStart },
        { type: 'entered', at: pauseEnd },
    ];
    return createFinishedSession({
        id,
        name,
        type,
        origin: 'manual',
        rules: SAMPLE_RULES,
        actualStart: start,
        startOffsetMin: zone(start),
        end,
        endOffsetMin: zone(end),
        endReason: 'elapsed',
        attended: true,
        authStateAtStart: 'authorized',
        hadSelection: true,
        shieldApplied: true,
        guardLog: [
            { type: 'entered', at: start },
            ...(interruptionCount ? interruptionLog : []),
            { type: 'lifted', at: end },
        ],
        pauses: interruptionCount
            ? [{ id: `${id}-pause`, sessionId: id, start: pauseStart, end: pauseEnd, viaTag: false }]
            : [],
        pauseCount: interruptionCount,
        pausedTotalSec: (interruptionCount * (pauseEnd - pauseStart)) / SECOND_MS,
        unlockAttempts: interruptionCount,
        moodRating: getRandom() < 0.6 ? 2 + Math.floor(getRandom() * 4) : null,
        note: NOTES[Math.floor(getRandom() * NOTES.length * 4)] ?? '',
    });
}

/** Returns `count` made-up sessions that ended before `now`, newest first. */
export function createSampleSessions({ count, now, zone, seed = 20270111 }: SampleOptions): FinishedSession[] {
    const generator = mersenne(seed);
    const getRandom = (): number => uniformFloat64(generator);
    const sessions: FinishedSession[] = [];
    for (let date = toLocalDate(now, zone(now)); sessions.length < count; date = shiftDate(date, -1)) {
        const slots = DAILY_SLOTS.filter(({ frequency }) => getRandom() < frequency);
        sessions.push(
            ...slots.map(slot => createSampleSession(slot, date, zone, getRandom)).filter(({ end }) => end <= now),
        );
    }
    return sessions.slice(0, count);
}
