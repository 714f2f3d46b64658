import { SESSION_TYPES } from '../../routines/routine';
import { MOOD_RATING } from '../../sessions/session';
import { unescapeFormula } from '../csvExport';
import type { ImportFormat } from './importFormat';

const COUNT_RANGE = { min: 0, max: Number.MAX_SAFE_INTEGER };

/** The app's own CSV export. `durationMin` is not read, because the times give it. */
export const dusklatchFormat: ImportFormat = {
    appName: 'Dusklatch',
    requiredColumns: ['type', 'state', 'actualStart', 'end'],
    optionalColumns: ['id', 'pausedMin', 'pauseCount', 'unlockAttempts', 'shieldApplied', 'moodRating', 'note'],
    timeColumns: ['actualStart', 'end'],
    readRow: row => ({
        start: row.readTime('actualStart'),
        end: row.readTime('end'),
        fields: {
            id: unescapeFormula(row.readText('id')),
            type: row.readKeyword('type', SESSION_TYPES),
            state: row.readKeyword('state', ['completed', 'abandoned']),
            pausedTotalSec: Math.round((row.readNumber('pausedMin', COUNT_RANGE) ?? 0) * 60),
            pauseCount: row.readInteger('pauseCount', COUNT_RANGE) ?? 0,
            unlockAttempts: row.readInteger('unlockAttempts', COUNT_RANGE) ?? 0,
            shieldApplied:
                row.hasValue('shieldApplied') && row.readKeyword('shieldApplied', ['true', 'false']) === 'true',
            moodRating: row.readInteger('moodRating', MOOD_RATING),
            note: unescapeFormula(row.readText('note')),
        },
    }),
};
