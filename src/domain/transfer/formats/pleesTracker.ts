import { type ImportFormat, readStarRating } from './importFormat';

export const pleesTrackerFormat: ImportFormat = {
    appName: 'Plees Tracker',
    requiredColumns: ['sid', 'start', 'stop'],
    optionalColumns: ['rating', 'comment'],
    timeColumns: ['start', 'stop'],
    readRow: row => ({
        start: row.readTime('start'),
        end: row.readTime('stop'),
        fields: { moodRating: readStarRating(row, 'rating'), note: row.readText('comment') },
    }),
};
