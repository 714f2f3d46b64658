import Papa from 'papaparse';
import { FileError } from './problems';
import type { ReportProgress } from './progress';

export interface CsvRow {
    /** The line on which the row starts, from 1. */
    line: number;
    cells: string[];
}

const CHUNK_LENGTH = 256 * 1024;

/** CRLF is read as LF, so that a file can mix the two. The CR is left as trailing space. */
function getNewline(text: string): '\r' | '\n' {
    return /\r\n?|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
}

export function readFirstRows(text: string, delimiter: string, rowCount: number): string[][] {
    const head = text.slice(0, CHUNK_LENGTH);
    return Papa.parse<string[]>(head, { delimiter, newline: getNewline(head), preview: rowCount }).data;
}

/** Throws `brokenQuotes` for an unbalanced quote, after which rows can no longer be told apart. */
export function forEachCsvRow(
    text: string,
    delimiter: string,
    onProgress: ReportProgress,
    handleRow: (row: CsvRow) => void,
): Promise<void> {
    const newline = getNewline(text);
    let line = 1;

    const handleChunk = async ({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> => {
        data.forEach((cells, index) => {
            if (index === errors[0]?.row) {
                throw new FileError('brokenQuotes', line);
            }
            handleRow({ line, cells });
            line += cells.join('').split(newline).length;
        });
        await onProgress(meta.cursor / text.length);
    };

    return new Promise((resolve, reject) => {
        Papa.parse<string[]>(text, {
            delimiter,
            newline,
            chunkSize: CHUNK_LENGTH,
            chunk: (results: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
                parser.pause();
                handleChunk(results)
                    .then(() => parser.resume())
                    .catch(reject);
            },
            complete: () => resolve(),
        });
    });
}
