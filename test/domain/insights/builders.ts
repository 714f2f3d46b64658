import type { HealthDaily } from '../../../src/domain/health/healthDaily';
import { createFinishedSession, type FinishedSession } from '../../../src/domain/sessions/session';
import type { LocalDate } from '../../../src/domain/time/calendar';
import { type LocalDateTime, resolveLocalDateTime } from '../../../src/domain/time/zone';
import { createNamedZone } from '../../doubles/namedZone';

/** Returns builders that read local times in `zoneId`. */
export function createBuilders(zoneId = 'America/New_York') {
    const zone = createNamedZone(zoneId);
    const toInstant = (time: LocalDateTime) => resolveLocalDateTime(time, zone);
    const buildInterval = (start: LocalDateTime, end: LocalDateTime) => ({
        start: toInstant(start),
        end: toInstant(end),
    });
    const buildSession = (
        localStart: LocalDateTime,
        localEnd: LocalDateTime,
        fields: Partial<FinishedSession> = {},
    ) => {
        const { start, end } = buildInterval(localStart, localEnd);
        return createFinishedSession({
            id: `${localStart}/${localEnd}`,
            name: 'Night',
            type: 'night',
            origin: 'manual',
            actualStart: start,
            startOffsetMin: zone(start),
            end,
            endOffsetMin: zone(end),
            ...fields,
        });
    };
    return { zone, toInstant, buildInterval, buildSession };
}

export function buildHealthDay(date: LocalDate, measures: Partial<HealthDaily>): HealthDaily {
    return {
        date,
        asleepMin: null,
        inBedMin: null,
        restingHr: null,
        hrvSdnnMs: null,
        hrvRmssdMs: null,
        spo2Pct: null,
        respRate: null,
        ...measures,
    };
}
