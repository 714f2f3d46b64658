export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
export const MAX_SLEEP_HOURS = 48;

export type FileProblem =
    | 'unreadable'
    | 'empty'
    | 'tooLarge'
    | 'tooManyRows'
    | 'notText'
    | 'damagedArchive'
    | 'unknownArchive'
    | 'unknownFormat'
    | 'noRows'
    | 'brokenQuotes'
    | 'damagedBackup'
    | 'newerBackup'
    | 'backupTooLarge';

/** Refuses a whole file. */
export class FileError extends Error {
    readonly problem: FileProblem;
    readonly line: number | null;

    constructor(problem: FileProblem, line: number | null = null) {
        super(`File refused with problem ${problem}`);
        this.problem = problem;
        this.line = line;
    }
}

export type SkipReason =
    | 'missingCells'
    | 'extraCells'
    | 'emptyCell'
    | 'invalidTime'
    | 'roundedTime'
    | 'invalidNumber'
    | 'outOfRange'
    | 'unknownValue'
    | 'noteTooLong'
    | 'idTooLong'
    | 'endsBeforeStart'
    | 'pauseTooLong'
    | 'sleepTooLong'
    | 'inFuture'
    | 'overlapsSleep'
    | 'monthFull';

export interface RowProblem {
    reason: SkipReason;
    /** The cell at fault, where there is one. */
    cell?: { column: string; text: string };
}

export interface SkippedRow extends RowProblem {
    /** The line of the file on which the row starts, from 1. */
    line: number;
}

/** Refuses one row. The rest of the file is still read. */
export class RowError extends Error {
    readonly problem: RowProblem;

    constructor(problem: RowProblem) {
        super(`Row skipped with reason ${problem.reason}`);
        this.problem = problem;
    }
}

export function assertFileSize(sizeBytes: number): void {
    if (sizeBytes > MAX_FILE_BYTES) {
        throw new FileError('tooLarge');
    }
}

/** Runs a library call on untrusted input, and reports whatever it throws as `problem`. */
export function runOrRefuse<Result>(problem: FileProblem, call: () => Result): Result {
    try {
        return call();
    } catch (error) {
        throw error instanceof FileError ? error : new FileError(problem);
    }
}
