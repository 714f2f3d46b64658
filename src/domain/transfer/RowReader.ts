import type { Range } from '../fieldSchemas';
import { parseNumber } from './numberCells';
import { RowError, type SkipReason } from './problems';
import { type CellTime, isRoundedTime, parseTime, type TimeContext } from './timeCells';

/** Trimmed text by column name. A column that the file lacks has no entry. */
export type Cells = Record<string, string>;

/** Folds full-width characters and no-break spaces. Never applied to a note. */
export function normalizeValue(text: string): string {
    return /[^ -~]/.test(text) ? text.normalize('NFKC') : text;
}

/** Reduces a column name or keyword to its lower-case letters and digits. */
export function normalizeKeyword(text: string): string {
    return normalizeValue(text)
        .toLowerCase()
        .replace(/[^a-z0-9]/g, '');
}

/** Reads the cells of one row as typed values. A bad cell throws a `RowError` that names it. */
export class RowReader {
    private readonly cells: Cells;
    private readonly context: TimeContext;

    constructor(cells: Cells, context: TimeContext) {
        this.cells = cells;
        this.context = context;
    }

    hasValue(column: string): boolean {
        return this.readText(column) !== '';
    }

    readText(column: string): string {
        return this.cells[column] ?? '';
    }

    /** Returns null for an empty cell. */
    readNumber(column: string, { min, max }: Range): number | null {
        if (!this.hasValue(column)) {
            return null;
        }
        const value = parseNumber(normalizeValue(this.readText(column))) ?? this.rejectCell(column, 'invalidNumber');
        return value >= min && value <= max ? value : this.rejectCell(column, 'outOfRange');
    }

    /** Returns null for an empty cell. */
    readInteger(column: string, range: Range): number | null {
        const value = this.readNumber(column, range);
        return value === null || Number.isInteger(value) ? value : this.rejectCell(column, 'outOfRange');
    }

    readKeyword<const Keyword extends string>(column: string, keywords: readonly Keyword[]): Keyword {
        const text = normalizeKeyword(this.readText(column));
        return keywords.find(keyword => keyword === text) ?? this.rejectCell(column, 'unknownValue');
    }

    /** Returns null instead of throwing. */
    findTime(column: string): CellTime | null {
        return parseTime(normalizeValue(this.readText(column)), this.context);
    }

    readTime(column: string): CellTime {
        return (
            this.findTime(column) ??
            this.rejectCell(column, isRoundedTime(this.readText(column)) ? 'roundedTime' : 'invalidTime')
        );
    }

    private rejectCell(column: string, reason: SkipReason): never {
        const text = this.readText(column);
        throw new RowError({ reason: text === '' ? 'emptyCell' : reason, cell: { column, text } });
    }
}
