import { MINUTE_MS } from '../../src/domain/time/units';
import { createInterruptionFilter } from '../../src/native/noise/interruptionFilter';
import { createFakeTimerClock } from './support';

describe('createInterruptionFilter', () => {
    it.each([
        ['a route change during activation', 100, { playerKey: 1, isPlaying: true }, false],
        ['a later route change', MINUTE_MS, { playerKey: 1, isPlaying: true }, true],
        ['a pause by the system', 100, { playerKey: 1, isPlaying: false }, true],
        ['the start of the next player', MINUTE_MS, { playerKey: 2, isPlaying: true }, false],
        ['a malformed event', MINUTE_MS, { playerKey: 1 }, false],
    ])('classifies %s', (_, delayMs, event, expected) => {
        const isInterruption = createInterruptionFilter(createFakeTimerClock());
        isInterruption({ playerKey: 1, isPlaying: true });

        jest.advanceTimersByTime(delayMs);

        expect(isInterruption(event)).toBe(expected);
    });
});
