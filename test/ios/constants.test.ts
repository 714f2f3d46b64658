import { REPORT_DAY_COUNTS } from '../../src/device/ActivityReport';
import { ACCESS_PROBLEMS, AUTHORIZATION_STATES } from '../../src/domain/guard/authorization';
import { GUARD_EVENT_TYPES } from '../../src/domain/guard/events';
import { DARK_PALETTE } from '../../src/theme/dark';
import { LIGHT_PALETTE } from '../../src/theme/light';
import { findCaptures, readSource } from './sourceFiles';

function readEnumCases(file: string): string[] {
    const [cases = ''] = findCaptures(readSource(file), /^ {4}case (.+)/gm);
    return cases.split(', ');
}

describe('constants that Swift repeats from TypeScript', () => {
    it('has the same permission states', () => {
        expect(readEnumCases('Dusklatch/Modules/Support/PermissionState.swift')).toEqual(AUTHORIZATION_STATES);
    });

    it('has the same event types', () => {
        expect(readEnumCases('DusklatchCore/Sources/DusklatchCore/Plan/GuardEvent.swift')).toEqual(GUARD_EVENT_TYPES);
    });

    it('has only known access problems', () => {
        const problems = readEnumCases('Dusklatch/Modules/ScreenGuard/AccessProblem.swift');

        expect(ACCESS_PROBLEMS).toEqual(expect.arrayContaining(problems));
    });

    it.each(Object.entries(REPORT_DAY_COUNTS))('gives the %s report %i days', (interval, dayCount) => {
        expect(readSource('Dusklatch/Modules/ActivityReport/ActivityReportView.swift')).toContain(
            `case .${interval}: ${dayCount}\n`,
        );
    });

    it.each([DARK_PALETTE, LIGHT_PALETTE])('has the same $scheme colours', ({ scheme, colors }) => {
        const pattern = new RegExp(`let ${scheme} = Palette\\((.*?)\\n {4}\\)`, 'gs');
        const [palette = ''] = findCaptures(readSource('Shared/Palette.swift'), pattern);
        const expected = [colors.background, colors.card, colors.border, colors.text, colors.secondary, colors.accent];

        expect(findCaptures(palette, /0x(\w{6})/g).map(hex => `#${hex}`)).toEqual(expected);
    });
});
