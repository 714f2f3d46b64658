import type { ImportFormat } from './importFormat';

const MOOD_BY_SMILEY = new Map([
    [':(', 2],
    [':|', 3],
    [':)', 4],
]);

export const sleepCycleFormat: ImportFormat = {
    appName: 'Sleep Cycle',
    requiredColumns: ['Start', 'End', 'Sleep quality'],
    optionalColumns: ['Wake up', 'Sleep Notes', 'Notes'],
    timeColumns: ['Start', 'End'],
    readRow: row => ({
        start: row.readTime('Start'),
        end: row.readTime('End'),
        fields: {
            moodRating: MOOD_BY_SMILEY.get(row.readText('Wake up')) ?? null,
            note: row.readText('Sleep Notes') || row.readText('Notes'),
        },
    }),
};
