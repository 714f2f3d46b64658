import fc from 'fast-check';
import { zipSync } from 'fflate';
import * as v from 'valibot';
import { encodeRoutine, routineSchema, sessionRulesSchema } from '../../../src/domain/routines/routine';
import { type FinishedSession, getSessionMonth } from '../../../src/domain/sessions/session';
import { encodeSession, finishedSessionSchema } from '../../../src/domain/sessions/sessionSchema';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { encodeTag, tagSchema } from '../../../src/domain/tags/tag';
import { parseBackup, writeBackup } from '../../../src/domain/transfer/backup';
import { readFileText } from '../../../src/domain/transfer/fileText';
import { FileError } from '../../../src/domain/transfer/problems';
import { ignoreProgress } from '../../../src/domain/transfer/progress';
import { buildRoutine } from '../../support/routines';
import { buildSession, FIXTURE_NAMES, NOW, planFile, readFixture, toBytes } from './support';

const FUZZ_PARAMETERS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 500) };

jest.setTimeout(30_000 + FUZZ_PARAMETERS.numRuns * 20);

const TOKENS = [...'",;\t\r\n-+:./ {}[]\\0123456789', '', '\uFEFF', '9999', '1e999', 'null', 'true', '__proto__'];

const editArbitrary = fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.oneof({ weight: 9, arbitrary: fc.nat(4) }, { weight: 1, arbitrary: fc.nat(2000) }),
    insertion: fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...TOKENS).map(toBytes) },
        { weight: 1, arbitrary: fc.uint8Array({ maxLength: 4 }) },
    ),
});

/** Damages a valid file, which reaches far deeper into a parser than random bytes do. */
function createDamagedFileArbitrary(files: Uint8Array[]) {
    const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 3 });
    return fc.tuple(fc.constantFrom(...files), editsArbitrary).map(([file, edits]) => {
        const bytes = [...file];
        edits.forEach(edit => bytes.splice(edit.position % file.length, edit.deleteCount, ...edit.insertion));
        return Uint8Array.from(bytes);
    });
}

/** Resolves with null when the file is refused. Any other rejection fails the test. */
function allowRefusal<Result>(result: Promise<Result>): Promise<Result | null> {
    return result.catch(error => (error instanceof FileError ? null : Promise.reject(error)));
}

function isStorable(session: FinishedSession): boolean {
    const stored = JSON.parse(JSON.stringify(encodeSession(session)));
    return v.is(finishedSessionSchema, stored) && /^\d{4}-\d\d$/.test(getSessionMonth(session));
}

test('a damaged history file is refused, or accounts for every row with valid sessions', async () => {
    const files = FIXTURE_NAMES.map(name => toBytes(readFixture(name)));
    const archive = zipSync({ 'sleep-export.csv': toBytes(readFixture('sleep-export.csv')) }, { mtime: NOW });
    const property = fc.asyncProperty(createDamagedFileArbitrary([...files, archive]), async bytes => {
        const plan = await allowRefusal(planFile(bytes));
        if (plan) {
            expect(plan.added.length + plan.existingCount + plan.skipped.length).toBe(plan.rowCount);
            expect(plan.added.every(isStorable)).toBe(true);
        }
    });
    await fc.assert(property, FUZZ_PARAMETERS);
});

test('a damaged backup is refused, or gives only valid records', async () => {
    const routine = buildRoutine();
    const contents = {
        createdAt: NOW,
        settings: DEFAULT_SETTINGS,
        tags: [{ id: 'tag', label: 'Kitchen', linkedAt: NOW, lastSeenAt: null }],
        routines: [routine],
        sessions: [buildSession({ rules: v.parse(sessionRulesSchema, routine), note: 'Slept well' })],
    };
    const file = toBytes(await writeBackup(contents, ignoreProgress));
    const property = fc.asyncProperty(createDamagedFileArbitrary([file]), async bytes => {
        const backup = await allowRefusal(
            readFileText(bytes, ignoreProgress).then(text => parseBackup(text, ignoreProgress)),
        );
        if (backup) {
            expect(backup.sessions.every(isStorable)).toBe(true);
            expect(v.is(v.array(routineSchema), backup.routines.map(encodeRoutine))).toBe(true);
            expect(v.is(v.array(tagSchema), backup.tags.map(encodeTag))).toBe(true);
        }
    });
    await fc.assert(property, FUZZ_PARAMETERS);
});
