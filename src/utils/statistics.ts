export interface Average {
    mean: number;
    /** How many values `mean` covers. */
    count: number;
}

export function sumValues(values: readonly number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

/** A null is a missing value, not a zero. Returns null when every value is missing. */
export function averageValues(values: readonly (number | null)[]): Average | null {
    const present = values.filter(value => value !== null);
    return present.length === 0 ? null : { mean: sumValues(present) / present.length, count: present.length };
}
