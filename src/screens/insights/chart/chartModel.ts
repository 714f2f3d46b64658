import type { DateRange } from '../../../domain/insights/period';
import { formatMinutes } from '../../../domain/time/format';
import type { SeriesName } from './series';

/** A bar between two axis values. */
export interface ChartMark {
    series: SeriesName;
    from: number;
    to: number;
}

export interface ChartColumn {
    range: DateRange;
    /** Empty for a gap. */
    marks: ChartMark[];
    /** The text equivalent of `marks`. */
    description: string;
    /** How many nights the column covers, where it is an average. */
    nightCount?: number;
}

export interface ChartAxis {
    topValue: number;
    bottomValue: number;
    /** Evenly spaced, from the top to the bottom. */
    tickLabels: string[];
}

/** Every value is in minutes. */
export interface ChartModel {
    columns: ChartColumn[];
    axis: ChartAxis;
}

const MAX_STEP_COUNT = 5;
const HOUR_STEPS_MIN = [1, 2, 3, 4, 6, 12, 20, 50, 100].map(hours => hours * 60);
const LARGEST_STEP_MIN = 200 * 60;
const QUARTER_HOUR_MIN = 15;

/** Lists round values in ascending order, from at most `minValue` to at least `maxValue`. */
function listTicks(minValue: number, maxValue: number, stepMin: number): number[] {
    const firstIndex = Math.floor(minValue / stepMin);
    const stepCount = Math.max(1, Math.ceil(maxValue / stepMin) - firstIndex);
    return Array.from({ length: stepCount + 1 }, (_value, index) => (firstIndex + index) * stepMin);
}

function chooseHourStep(spanMin: number): number {
    return HOUR_STEPS_MIN.find(stepMin => spanMin <= stepMin * MAX_STEP_COUNT) ?? LARGEST_STEP_MIN;
}

function createAxis(ticksFromTop: readonly number[], formatTick: (value: number) => string): ChartAxis {
    return {
        topValue: ticksFromTop[0] ?? 0,
        bottomValue: ticksFromTop[ticksFromTop.length - 1] ?? 0,
        tickLabels: ticksFromTop.map(formatTick),
    };
}

function listValues(columns: readonly ChartColumn[]): number[] {
    const values = columns.flatMap(({ marks }) => marks.flatMap(({ from, to }) => [from, to]));
    return values.length === 0 ? [0] : values;
}

/** Lengths, rising from zero. */
export function createDurationAxis(columns: readonly ChartColumn[]): ChartAxis {
    const maxValue = Math.max(...listValues(columns));
    const stepMin = maxValue <= 60 ? QUARTER_HOUR_MIN : chooseHourStep(maxValue);
    return createAxis(listTicks(0, maxValue, stepMin).reverse(), value => (value === 0 ? '0' : formatMinutes(value)));
}

/** Times of day, running downwards as in a calendar. */
export function createClockAxis(columns: readonly ChartColumn[], formatTick: (minute: number) => string): ChartAxis {
    const values = listValues(columns);
    const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
    return createAxis(listTicks(minValue, maxValue, chooseHourStep(maxValue - minValue)), formatTick);
}
