import { type CsvRow, forEachCsvRow, readFirstRows } from './csvRows';
import { dusklatchFormat } from './formats/dusklatch';
import { foqosFormat } from './formats/foqos';
import type { ImportFormat } from './formats/importFormat';
import { pleesTrackerFormat } from './formats/pleesTracker';
import { sleepAsAndroidFormat } from './formats/sleepAsAndroid';
import { sleepCycleFormat } from './formats/sleepCycle';
import { FileError, MAX_ROW_COUNT } from './problems';
import type { ReportProgress } from './progress';
import { type Cells, normalizeKeyword } from './RowReader';

export interface TableRow {
    line: number;
    cells: Cells;
    /** Set when the row does not line up with its header. */
    shapeProblem: 'missingCells' | 'extraCells' | null;
}

/** The data rows of a CSV file, reduced to the columns that its format reads. */
export interface HistoryTable {
    format: ImportFormat;
    rows: TableRow[];
}

interface Header {
    columns: { name: string; index: number }[];
    /** Up to the last named column. */
    width: number;
    cellCount: number;
}

const FORMATS = [dusklatchFormat, pleesTrackerFormat, sleepAsAndroidFormat, sleepCycleFormat, foqosFormat];

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;

function parseHeader(cells: string[], { requiredColumns, optionalColumns }: ImportFormat): Header | null {
    const names = cells.map(normalizeKeyword);
    const columns = [...requiredColumns, ...optionalColumns]
        .map(name => ({ name, index: names.indexOf(normalizeKeyword(name)) }))
        .filter(({ index }) => index >= 0);
    const isHeader = requiredColumns.every(name => columns.some(column => column.name === name));
    return isHeader ? { columns, width: measureWidth(cells), cellCount: cells.length } : null;
}

/** Counts the cells up to the last one that has text. */
function measureWidth(cells: string[]): number {
    let width = cells.length;
    while (cells[width - 1]?.trim() === '') {
        width -= 1;
    }
    return width;
}

function recognizeFormat(text: string): { format: ImportFormat; delimiter: string } {
    for (const delimiter of DELIMITERS) {
        for (const cells of readFirstRows(text, delimiter, HEADER_SEARCH_ROW_COUNT)) {
            const format = FORMATS.find(candidate => parseHeader(cells, candidate));
            if (format) {
                return { format, delimiter };
            }
        }
    }
    throw new FileError('unknownFormat');
}

function createTableRow({ line, cells }: CsvRow, header: Header): TableRow {
    const namedCells: Cells = {};
    for (const { name, index } of header.columns) {
        namedCells[name] = cells[index]?.trim() ?? '';
    }
    return { line, cells: namedCells, shapeProblem: measureWidth(cells) > header.cellCount ? 'extraCells' : null };
}

/** Ignores empty rows and whatever stands above the header. A repeated header replaces the one before it. */
export async function readHistoryTable(text: string, onProgress: ReportProgress): Promise<HistoryTable> {
    const { format, delimiter } = recognizeFormat(text);
    const rows: TableRow[] = [];
    let header: Header | null = null;
    let isLastRowShort = false;

    await forEachCsvRow(text, delimiter, onProgress, csvRow => {
        if (measureWidth(csvRow.cells) === 0) {
            return;
        }
        const row = header && createTableRow(csvRow, header);
        // Most rows hold a year or a Unix time, which rules out a header at far less cost than parsing one.
        const hasTimes = format.timeColumns.every(column => /\d{4}/.test(row?.cells[column] ?? ''));
        const nextHeader = hasTimes ? null : parseHeader(csvRow.cells, format);
        if (nextHeader) {
            header = nextHeader;
        } else if (header && row && !format.isContinuation?.(row.cells)) {
            isLastRowShort = csvRow.cells.length < header.width;
            if (rows.push(row) > MAX_ROW_COUNT) {
                throw new FileError('tooManyRows');
            }
        }
    });

    const lastRow = rows[rows.length - 1];
    if (!lastRow) {
        throw new FileError('noRows');
    }
    // Spreadsheets drop trailing empty cells, so a short row is suspect only where the file stops in mid-line.
    if (isLastRowShort && !/[\r\n]/.test(text.slice(-1))) {
        lastRow.shapeProblem = 'missingCells';
    }
    return { format, rows };
}
