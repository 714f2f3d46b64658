import { type Average, averageValues } from '../../utils/statistics';
import { filterByDate, getPeriod } from '../insights/period';
import type { LocalDate } from '../time/calendar';
import type { HealthDaily } from './healthDaily';

export type HealthMeasure = Exclude<keyof HealthDaily, 'date'>;

/** Averages `measure` over those of `today` and the six days before that have it. */
export function getWeeklyAverage(
    days: readonly HealthDaily[],
    measure: HealthMeasure,
    today: LocalDate,
): Average | null {
    return averageValues(filterByDate(days, getPeriod('week', today)).map(day => day[measure]));
}
