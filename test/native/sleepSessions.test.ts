import { HOUR_MS, toIsoString } from '../../src/domain/time/units';
import { parseSleepSessions } from '../../src/native/health/sleepSessions';

type StageInHours = [code: number, startHour: number, endHour: number];

function createSpan(startHour: number, endHour: number) {
    return { startTime: toIsoString(startHour * HOUR_MS), endTime: toIsoString(endHour * HOUR_MS) };
}

/** Parses one session from hour 0 to hour 8, and formats each sample as "stage start-end". */
function parseNight(...stages: StageInHours[]) {
    const record = {
        ...createSpan(0, 8),
        stages: stages.map(([stage, start, end]) => ({ stage, ...createSpan(start, end) })),
    };
    return parseSleepSessions([record]).map(({ stage, start, end }) => `${stage} ${start / HOUR_MS}-${end / HOUR_MS}`);
}

describe('parseSleepSessions', () => {
    it.each([
        [1, 'awake'],
        [2, 'asleep'],
        [4, 'core'],
        [5, 'deep'],
        [6, 'rem'],
        [7, 'awake'],
    ])('maps the stage code %d to %s', (code, stage) => {
        expect(parseNight([5, 0, 7], [code, 7, 8])).toEqual(['inBed 0-8', 'deep 0-7', `${stage} 7-8`]);
    });

    it.each([0, 99])('ignores the stage code %d', code => {
        expect(parseNight([5, 0, 7], [code, 7, 8])).toEqual(['inBed 0-8', 'deep 0-7']);
    });

    it('leaves out-of-bed stages out of the time in bed', () => {
        expect(parseNight([3, 7, 8], [5, 0, 3], [3, 3, 4])).toEqual(['inBed 0-3', 'inBed 4-7', 'deep 0-3']);
    });

    it('counts a session without stages as sleep with no time in bed', () => {
        expect(parseNight()).toEqual(['asleep 0-8']);
    });

    it('counts the rest of a session that records only awake stages as sleep', () => {
        expect(parseNight([1, 3, 4])).toEqual(['asleep 0-3', 'asleep 4-8']);
    });

    it('drops a malformed session and keeps the others', () => {
        const records = [{ startTime: 'yesterday' }, createSpan(0, 1)];

        expect(parseSleepSessions(records)).toEqual([{ stage: 'asleep', start: 0, end: HOUR_MS }]);
    });
});
