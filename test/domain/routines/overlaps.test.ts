import { findOverlappingRoutines } from '../../../src/domain/routines/overlaps';
import { buildRoutine, buildScheduleFields } from '../../support/routines';

test.each([
    ['06:00', '08:00', true],
    ['22:35', '22:55', true],
    ['07:00', '09:00', false],
    ['21:00', '23:00', false],
])('%s–%s conflicts with a 23:00–07:00 night that winds down from 22:30: %s', (startTime, endTime, expected) => {
    const routine = buildRoutine(buildScheduleFields('other', startTime, endTime));
    const overlapping = findOverlappingRoutines(routine, [buildRoutine(), routine], Date.UTC(2027, 0, 11), () => 0);
    expect(overlapping.map(({ id }) => id)).toEqual(expected ? ['night'] : []);
});
