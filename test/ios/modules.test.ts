import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runCodegen } from '../support/codegen';
import { findCaptures, readSource } from './sourceFiles';

const MODULE_NAMES = ['Alarms', 'Calendar', 'LiveActivity', 'Motion', 'ScreenGuard', 'SystemClock'];

/** How Swift exposes each type to Objective-C. */
const OBJC_TYPES: Record<string, string> = {
    '@escaping PromiseReject': 'RCTPromiseRejectBlock',
    '@escaping PromiseResolve': 'RCTPromiseResolveBlock',
    '[String]': 'NSArray *',
    Double: 'double',
    NSNumber: 'NSNumber *',
    String: 'NSString *',
    'String?': 'NSString * _Nullable',
    Void: 'void',
};

let outputDirectory: string;

beforeAll(() => {
    outputDirectory = runCodegen('ios');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readGenerated(file: string): string {
    return readFileSync(path.join(outputDirectory, 'build/generated/ios/ReactCodegen', file), 'utf8');
}

function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ');
}

/** Returns declarations such as `- (NSNumber *)getUtcOffsetMin:(double)epochMs`. */
function listGeneratedMethods(moduleName: string): string[] {
    const header = readGenerated('DusklatchSpecs/DusklatchSpecs.h');
    const [protocol = ''] = findCaptures(header, new RegExp(`@protocol Native${moduleName}Spec (.*?)@end`, 'gs'));
    return findCaptures(protocol, /^(- [^;]+);/gm).map(collapseWhitespace);
}

/** Returns the Objective-C declarations of the public methods in `source`, without parameter names. */
function listSwiftMethods(source: string): string[] {
    const methods = [...source.matchAll(/public func (\w+)\(([^)]*)\)(?: -> (\w+))?/g)];
    return methods.map(([, name, parameters = '', returnType = 'Void']) => {
        const parts = [...parameters.matchAll(/(\w+)(?: \w+)?: ([^,\n]+)/g)].map(
            ([, label, type = '']) => `${label === '_' ? '' : label}:(${OBJC_TYPES[type]})`,
        );
        return `- (${OBJC_TYPES[returnType]})${name}${parts.join(' ')}`;
    });
}

it('has a module for every generated protocol', () => {
    const header = readGenerated('DusklatchSpecs/DusklatchSpecs.h');

    expect(findCaptures(header, /@protocol Native(\w+)Spec /g)).toEqual(MODULE_NAMES);
});

describe.each(MODULE_NAMES)('module %s', name => {
    const wrapper = readSource(`Dusklatch/Modules/${name}/DL${name}Module.mm`);
    const implementation = readSource(`Dusklatch/Modules/${name}/${name}Module.swift`);

    it('is registered under the name that its spec requests', () => {
        const [specName] = findCaptures(readSource(`../src/native/specs/Native${name}.ts`), /<Spec>\('(\w+)'\)/g);
        const [className] = findCaptures(wrapper, new RegExp(`@interface (\\w+) : NSObject <Native${name}Spec>`, 'g'));

        expect(readGenerated('RCTModuleProviders.mm')).toContain(`@"${specName}": @"${className}"`);
    });

    it('returns the JSI class of its own spec', () => {
        expect(wrapper).toContain(`std::make_shared<Native${name}SpecJSI>(params)`);
    });

    it('forwards every generated method to Swift with its arguments unchanged', () => {
        const [swiftClass] = findCaptures(implementation, /@objc\((\w+)\)\n@objcMembers/g);
        const expected = listGeneratedMethods(name).map(method => {
            const message = `[${swiftClass}.shared ${method.replace(/^- |\([^)]*\)/g, '')}]`;
            return `${method} { ${method.startsWith('- (void)') ? message : `return ${message}`}; }`;
        });

        const definitions = findCaptures(wrapper, /^(- [^}]+})/gm).filter(text => !text.includes('getTurboModule'));

        expect(definitions.map(collapseWhitespace)).toEqual(expected);
    });

    it('implements every generated method in Swift with the same selector and types', () => {
        const expected = listGeneratedMethods(name).map(method => method.replace(/(:\([^)]*\))\w+/g, '$1'));

        expect(listSwiftMethods(implementation)).toEqual(expected);
    });
});

describe('the activity report view', () => {
    const wrapper = readSource('Dusklatch/Modules/ActivityReport/DLActivityReportComponentView.mm');

    it('is registered for its component', () => {
        const [className] = findCaptures(wrapper, /@implementation (\w+)/g);

        expect(readGenerated('RCTThirdPartyComponentsProvider.mm')).toContain(
            `@"DusklatchActivityReportView": NSClassFromString(@"${className}")`,
        );
    });

    it('forwards every generated prop', () => {
        const header = readGenerated('react/renderer/components/DusklatchSpecs/Props.h');

        expect(findCaptures(wrapper, /reportProps\.(\w+)/g)).toEqual(findCaptures(header, / (\w+){.*};/g));
    });
});
