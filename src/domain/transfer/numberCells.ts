const PLAIN_NUMBER = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

/** A single separator is a decimal mark, as in "11.000" hours, so grouping takes at least two. */
const GROUPED_NUMBER = /^\d{1,3}([,.' ])\d{3}(\1\d{3})+([.,]\d+)?$/;

/** Reads a number with either decimal mark. Returns null for anything else. */
export function parseNumber(text: string): number | null {
    const groupSeparator = GROUPED_NUMBER.exec(text)?.[1];
    const ungrouped = groupSeparator ? text.split(groupSeparator).join('') : text;
    return PLAIN_NUMBER.test(ungrouped) ? Number(ungrouped.replace(',', '.')) : null;
}
