import * as v from 'valibot';
import { applyRoutineSettings, routineFormSchema, toFormValues } from '../../../src/domain/routines/routineForm';
import { buildRoutine, buildTimerFields } from '../../support/routines';

function parseForm(values) {
    return v.safeParse(routineFormSchema, { ...toFormValues(buildRoutine(), '2027-01-11'), ...values });
}

test.each([
    [{ name: '   ' }, 'name', '1–40 characters'],
    [{ name: 'x'.repeat(41) }, 'name', '1–40 characters'],
    [{ mode: 'timer', durationMin: '4' }, 'durationMin', '5–960 minutes'],
    [{ mode: 'timer', durationMin: '961' }, 'durationMin', '5–960 minutes'],
    [{ mode: 'timer', durationMin: '' }, 'durationMin', '5–960 minutes'],
    [{ mode: 'timer', durationMin: '1e2' }, 'durationMin', '5–960 minutes'],
    [{ mode: 'timer', durationMin: '7.5' }, 'durationMin', '5–960 minutes'],
    [{ windDownMin: '121' }, 'windDownMin', '0–120 minutes'],
    [{ reminderOffsetMin: '-1' }, 'reminderOffsetMin', '0–720 minutes'],
    [{ repeatDays: [] }, 'repeatDays', 'Choose at least one day'],
    [{ repeat: 'rota', rotaOnDays: '0' }, 'rotaOnDays', '1–28 days'],
    [{ pauseLengthMin: '0' }, 'pauseLengthMin', '1–120 minutes'],
])('%j is refused at %s with "%s"', (values, field, message) => {
    expect(v.flatten(parseForm(values).issues).nested).toEqual({ [field]: [message] });
});

test('a name is measured in code points after trimming', () => {
    expect(parseForm({ name: ` ${'🌙'.repeat(40)} ` })).toMatchObject({
        success: true,
        output: { name: '🌙'.repeat(40) },
    });
});

test('a timer drops the schedule fields without validating them', () => {
    expect(parseForm({ mode: 'timer', durationMin: '5', windDownMin: '999', repeatDays: [] })).toMatchObject({
        success: true,
        output: { durationMin: 5, windDownMin: 0, startTime: null, reminderOffsetMin: null },
    });
});

test('an empty reminder offset means no reminder', () => {
    expect(parseForm({ reminderOffsetMin: ' ' }).output.reminderOffsetMin).toBeNull();
});

test.each([{}, buildTimerFields(20), { repeatDays: [], rota: { onDays: 2, offDays: 3, startDate: '2027-01-12' } }])(
    'an unedited form gives back the routine %j',
    fields => {
        const routine = buildRoutine(fields);
        expect(applyRoutineSettings(routine, v.parse(routineFormSchema, toFormValues(routine, '2027-01-11')))).toEqual(
            routine,
        );
    },
);
