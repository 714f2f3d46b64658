import { NOTE_LENGTH } from '../domain/sessions/session';
import {
    type FileError,
    type FileProblem,
    MAX_FILE_MB,
    MAX_ROW_COUNT,
    MAX_SLEEP_HOURS,
    type RowProblem,
    type SkipReason,
} from '../domain/transfer/problems';
import type { RestorePlan } from '../domain/transfer/restorePlan';

export interface TitledMessage {
    title: string;
    message: string;
}

const MAX_QUOTED_LENGTH = 40;

/** Groups thousands as the rest of the English text does. */
export function formatTotal(total: number): string {
    return total.toLocaleString('en');
}

/** "1 session" or "3,650 sessions". */
export function formatTotalOf(total: number, noun: string): string {
    return `${formatTotal(total)} ${noun}${total === 1 ? '' : 's'}`;
}

export const IMPORT_SOURCES = [
    { icon: 'night', name: 'Sleep as Android', description: 'The backup ZIP, or sleep-export.csv' },
    { icon: 'night', name: 'Sleep Cycle', description: 'The sleepdata.csv export' },
    { icon: 'night', name: 'Plees Tracker', description: 'Its CSV export' },
    { icon: 'focus', name: 'Foqos', description: 'Its CSV export of sessions' },
    { icon: 'history', name: 'Dusklatch', description: 'A file from Export CSV' },
] as const;

export const BACKUP_CONTENTS = [
    { icon: 'clock', name: 'Routines', description: 'All but their blocked apps' },
    { icon: 'history', name: 'Sessions', description: 'With their pauses, moods and notes' },
    { icon: 'tag', name: 'Tags', description: 'Linked as they were' },
    { icon: 'settings', name: 'Settings', description: 'Theme, noise, motion and week start' },
] as const;

const FILE_PROBLEM_TEXT: Record<FileProblem, TitledMessage> = {
    unreadable: {
        title: "Couldn't open this file",
        message: 'If it is in cloud storage, download it to this phone and try again.',
    },
    empty: { title: 'This file is empty', message: 'The export may have failed. Export it again.' },
    tooLarge: {
        title: 'This file is too large',
        message: `The limit is ${MAX_FILE_MB} MB, unzipped. Split it into smaller CSV files.`,
    },
    tooManyRows: {
        title: 'This file is too long',
        message: `The limit is ${formatTotal(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
    },
    notText: {
        title: "This file isn't readable text",
        message: 'Choose a CSV file or a backup. If it came from a spreadsheet, save it again as "CSV UTF-8".',
    },
    damagedArchive: { title: 'This ZIP is damaged', message: 'It may have been cut off. Copy or export it again.' },
    unknownArchive: {
        title: 'No history in this file',
        message: 'A ZIP needs to hold sleep-export.csv. If this is a spreadsheet, save it as "CSV UTF-8".',
    },
    unknownFormat: {
        title: "This file isn't recognised",
        message:
            'Choose a Dusklatch backup, or a CSV from Dusklatch, Sleep as Android, Sleep Cycle, Plees Tracker or Foqos with its column names.',
    },
    noRows: { title: 'No sessions in this file', message: 'It has column names, and no rows below them.' },
    brokenQuotes: {
        title: 'This file is cut off or damaged',
        message: "A quoted cell doesn't close properly. Copy or export the file again.",
    },
    damagedBackup: {
        title: 'This backup is cut off or damaged',
        message: 'Copy it to this phone again, or choose another backup.',
    },
    newerBackup: {
        title: 'This backup is from a newer version',
        message: 'Update Dusklatch, then restore it.',
    },
    backupTooLarge: {
        title: 'Too much for one backup',
        message: `A backup can hold ${MAX_FILE_MB} MB. Use Export CSV to keep a copy of your sessions.`,
    },
};

/** A reason that is about one cell continues that cell's column name and text. */
const SKIP_REASON_TEXT: Record<SkipReason, string> = {
    emptyCell: 'is empty',
    invalidTime: "isn't a date and time",
    roundedTime: 'was rounded by a spreadsheet. Import the original export.',
    invalidNumber: "isn't a number",
    outOfRange: 'is out of range',
    unknownValue: "isn't a known value",
    missingCells: 'The file stops in the middle of this row. Copy or export it again.',
    extraCells: 'Has more cells than there are columns',
    noteTooLong: `Its note is over ${formatTotal(NOTE_LENGTH.max)} characters`,
    idTooLong: 'Its id is too long',
    endsBeforeStart: 'Ends before it starts',
    pauseTooLong: 'Is paused for longer than it lasts',
    sleepTooLong: `A sleep of over ${MAX_SLEEP_HOURS} hours`,
    inFuture: 'Ends in the future',
    overlapsSleep: 'Overlaps a sleep that is already in History',
    monthFull: 'Its month has no room for more sessions',
};

export function describeFileError({ problem, line }: FileError): TitledMessage {
    const { title, message } = FILE_PROBLEM_TEXT[problem];
    return { title, message: line === null ? message : `Line ${formatTotal(line)}: ${message}` };
}

function quoteCell(text: string): string {
    const excerpt = Array.from(text).slice(0, MAX_QUOTED_LENGTH).join('');
    return excerpt === text ? `"${text}"` : `"${excerpt}…"`;
}

export function describeRowProblem({ reason, cell }: RowProblem): string {
    if (!cell) {
        return SKIP_REASON_TEXT[reason];
    }
    const subject = cell.text === '' ? `Column ${cell.column}` : `${quoteCell(cell.text)} in column ${cell.column}`;
    return `${subject} ${SKIP_REASON_TEXT[reason]}`;
}

/** "Added 1 routine and 12 sessions." */
export function describeRestoredItems({ routines, sessions, tags }: RestorePlan): string {
    const totals = Object.entries({ routine: routines, session: sessions, tag: tags })
        .filter(([, items]) => items.length > 0)
        .map(([noun, items]) => formatTotalOf(items.length, noun));
    const lastTotal = totals.pop();
    if (lastTotal === undefined) {
        return 'Your settings are back.';
    }
    return totals.length > 0 ? `Added ${totals.join(', ')} and ${lastTotal}.` : `Added ${lastTotal}.`;
}
