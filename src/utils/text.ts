const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
    return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Formats "1 night" or "3 nights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** Ignores letter case, punctuation and spacing, which phone keyboards change unasked. */
export function hasSameWords(first: string, second: string): boolean {
    const normalize = (text: string): string =>
        text
            .toLowerCase()
            .replace(/[\s.,!]+/g, ' ')
            .trim();
    return normalize(first) === normalize(second);
}
