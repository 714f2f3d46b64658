import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SESSION_TYPES } from '../../../src/domain/routines/routine';
import { createFinishedSession, type FinishedSession } from '../../../src/domain/sessions/session';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import type { DateOrder } from '../../../src/domain/transfer/dateCells';
import { inferDateOrder } from '../../../src/domain/transfer/dateOrder';
import { readFileText } from '../../../src/domain/transfer/fileText';
import { HistoryIndex } from '../../../src/domain/transfer/HistoryIndex';
import { readHistoryTable } from '../../../src/domain/transfer/historyTable';
import { planImport } from '../../../src/domain/transfer/importPlan';
import { ignoreProgress } from '../../../src/domain/transfer/progress';
import { createNamedZone } from '../../doubles/namedZone';

export const NOW = Date.parse('2027-01-12T01:00:00.000Z');
export const FIXTURE_NAMES = ['dusklatch.csv', 'plees-tracker.csv', 'sleep-export.csv', 'sleep-cycle.csv', 'foqos.csv'];
export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46, 0x49, 0x46, 0x00);

interface PlanOptions {
    stored?: FinishedSession[];
    zoneId?: string;
    /** The user's answer, should the file need one. */
    dateOrder?: DateOrder;
}

export function readFixture(name: string): string {
    return readFileSync(path.join(__dirname, '../../fixtures/import', name), 'utf8');
}

export function toBytes(content: string | Uint8Array): Uint8Array {
    return typeof content === 'string' ? strToU8(content) : content;
}

export async function planFile(content: string | Uint8Array, options: PlanOptions = {}) {
    const { stored = [], zoneId = 'America/New_York' } = options;
    const table = await readHistoryTable(await readFileText(toBytes(content), ignoreProgress), ignoreProgress);
    const { dateOrder, ambiguousDate } = await inferDateOrder(table, ignoreProgress);
    const history = new HistoryIndex(null);
    stored.forEach(session => history.addStored(session));
    const context = {
        history,
        now: NOW,
        zone: createNamedZone(zoneId),
        dateOrder: dateOrder ?? options.dateOrder ?? 'dayFirst',
    };
    return { ...(await planImport(table, context, ignoreProgress)), ambiguousDate, rowCount: table.rows.length };
}

/** By default, 23:00 to 07:00 in New York from 4 January 2027. */
export function buildSession(fields: Partial<FinishedSession> = {}): FinishedSession {
    const { actualStart = Date.parse('2027-01-05T04:00:00.000Z') } = fields;
    return createFinishedSession({
        id: 'session',
        name: 'Night',
        type: 'night',
        origin: 'manual',
        actualStart,
        startOffsetMin: -300,
        end: actualStart + 8 * HOUR_MS,
        endOffsetMin: -300,
        ...fields,
    });
}

const NOTE_PIECES = [...'\'=+-@",;\t\r\n é😴\\', '\r\n', '007', '1/2', 'TRUE', 'slept well'];

/** The app trims a note when it saves it. */
const noteArbitrary = fc
    .oneof(fc.string({ unit: fc.constantFrom(...NOTE_PIECES) }), fc.string({ unit: 'binary' }))
    .map(note => note.trim());

const offsetArbitrary = fc.constantFrom(-600, -300, -210, 0, 60, 345, 840);

const sessionArbitrary = fc
    .record({
        id: fc.uuid(),
        type: fc.constantFrom(...SESSION_TYPES),
        state: fc.constantFrom('completed', 'abandoned'),
        actualStart: fc.integer({ min: NOW - 3650 * DAY_MS, max: NOW - DAY_MS }),
        lengthMs: fc.nat(DAY_MS),
        pausedPercent: fc.nat(100),
        startOffsetMin: offsetArbitrary,
        endOffsetMin: offsetArbitrary,
        pauseCount: fc.nat(20),
        unlockAttempts: fc.nat(2000),
        hadSelection: fc.boolean(),
        shieldApplied: fc.boolean(),
        moodRating: fc.option(fc.integer({ min: 1, max: 5 })),
        note: noteArbitrary,
    })
    .map(({ lengthMs, pausedPercent, ...fields }) => {
        const { id, actualStart } = fields;
        const pausedTotalSec = Math.floor((lengthMs * pausedPercent) / 100_000);
        const pauseEnd = actualStart + pausedTotalSec * 1000;
        const pauses = [{ id: `${id}:1`, sessionId: id, start: actualStart, end: pauseEnd, viaTag: false }];
        return buildSession({ ...fields, end: actualStart + lengthMs, pausedTotalSec, pauses });
    });

export const historyArbitrary = fc
    .uniqueArray(sessionArbitrary, {
        minLength: 1,
        comparator: (first, second) => first.id === second.id || first.actualStart === second.actualStart,
    })
    .map(sessions => sessions.sort((first, second) => first.actualStart - second.actualStart));
