import { sumValues } from '../../utils/statistics';
import { averageSleep, summarizeBedtimes } from './sleepAverages';
import type { SleepDay } from './sleepDays';

export const MAX_SCORE = 100;
export const FULL_NIGHT_MIN = 480;
export const TERM_NAMES = ['duration', 'consistency', 'efficiency'] as const;

export type TermName = (typeof TERM_NAMES)[number];

export const TERM_WEIGHTS_PCT: Record<TermName, number> = { duration: 50, consistency: 30, efficiency: 20 };

export interface Term {
    /** 0 to 100. */
    value: number;
    weightPct: number;
    /** What the term adds to the score. */
    points: number;
    nightCount: number;
}

/** A term is null when its data is missing. */
export interface SleepIndex {
    /** The only rounded figure. */
    score: number;
    duration: Term & { asleepMin: number };
    consistency: (Term & { deviationMin: number }) | null;
    efficiency: (Term & { asleepMin: number; inBedMin: number }) | null;
    unattendedNightCount: number;
}

function createTerm(uncappedValue: number, weightPct: number, nightCount: number): Term {
    const value = Math.min(MAX_SCORE, Math.max(0, uncappedValue));
    return { value, weightPct, points: (value * weightPct) / 100, nightCount };
}

function scoreConsistency(days: readonly SleepDay[]): SleepIndex['consistency'] {
    const bedtimes = summarizeBedtimes(days);
    if (bedtimes === null || bedtimes.deviationMin === null) {
        return null;
    }
    const { deviationMin, nightCount } = bedtimes;
    return { ...createTerm(MAX_SCORE - deviationMin, TERM_WEIGHTS_PCT.consistency, nightCount), deviationMin };
}

function scoreEfficiency(days: readonly SleepDay[]): SleepIndex['efficiency'] {
    const nights = days.flatMap(({ health }) =>
        health?.inBedMin ? [{ asleepMin: health.asleepMin, inBedMin: health.inBedMin }] : [],
    );
    if (nights.length === 0) {
        return null;
    }
    const asleepMin = sumValues(nights.map(night => night.asleepMin)) / nights.length;
    const inBedMin = sumValues(nights.map(night => night.inBedMin)) / nights.length;
    const term = createTerm((asleepMin * MAX_SCORE) / inBedMin, TERM_WEIGHTS_PCT.efficiency, nights.length);
    return { ...term, asleepMin, inBedMin };
}

/** Scores the days of one week. Duration takes the weight of a missing term. Returns null when there is no sleep. */
export function computeSleepIndex(days: readonly SleepDay[]): SleepIndex | null {
    const sleep = averageSleep(days);
    if (sleep === null) {
        return null;
    }
    const consistency = scoreConsistency(days);
    const efficiency = scoreEfficiency(days);
    const durationWeightPct = 100 - (consistency?.weightPct ?? 0) - (efficiency?.weightPct ?? 0);
    const duration = createTerm((sleep.mean * MAX_SCORE) / FULL_NIGHT_MIN, durationWeightPct, sleep.count);
    return {
        score: Math.round(duration.points + (consistency?.points ?? 0) + (efficiency?.points ?? 0)),
        duration: { ...duration, asleepMin: sleep.mean },
        consistency,
        efficiency,
        unattendedNightCount: days.filter(day => day.isUnattended).length,
    };
}
