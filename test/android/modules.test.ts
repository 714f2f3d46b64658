import { rmSync } from 'node:fs';
import { APP_CATEGORIES } from '../../src/device/AppCatalog';
import { ACCESS_PROBLEMS, AUTHORIZATION_STATES } from '../../src/domain/guard/authorization';
import { GUARD_EVENT_TYPES } from '../../src/domain/guard/events';
import { USAGE_EVENT_TYPES } from '../../src/domain/usage/usageEvents';
import { runCodegen } from '../support/codegen';
import {
    appCode,
    appSources,
    coreSources,
    getKotlinSource,
    listMatches,
    readProjectFile,
    readSourceFiles,
} from './androidProject';

const CODEGEN_TIMEOUT_MS = 120_000;

const KOTLIN_TYPES: Record<string, string> = { void: 'Unit', double: 'Double', boolean: 'Boolean' };

const specFiles = readSourceFiles('src/native/specs', '.ts').filter(file => file.name.startsWith('Native'));

function toKotlinType(javaType: string): string {
    const type = javaType.replace('@Nullable ', '');
    return `${KOTLIN_TYPES[type] ?? type}${type === javaType ? '' : '?'}`;
}

/** Returns the abstract methods of a generated spec as Kotlin signatures. */
function listAbstractMethods(java: string): string[] {
    return [...java.matchAll(/public abstract ([@\w ]+) (\w+)\((.*)\);/g)].map(
        ([, type = '', name, parameters = '']) => {
            const kotlinParameters = [...parameters.matchAll(/((?:@Nullable )?\w+) (\w+)(?:, |$)/g)].map(
                ([, parameterType = '', parameterName]) => `${parameterName}: ${toKotlinType(parameterType)}`,
            );
            return `${name}(${kotlinParameters.join(', ')}): ${toKotlinType(type)}`;
        },
    );
}

/** Omits `invalidate`, which comes from the base class of every module. */
function listOverrides(kotlin: string): string[] {
    return [...kotlin.matchAll(/override fun (?!invalidate)(\w+\([^)]*\))(?:: ([\w?]+))?/g)].map(
        ([, signature, type = 'Unit']) => `${signature}: ${type}`,
    );
}

describe('generated specs', () => {
    let javaByClassName: Map<string, string>;

    beforeAll(() => {
        const outputDirectory = runCodegen('android');
        javaByClassName = new Map(readSourceFiles(outputDirectory, '.java').map(file => [file.name, file.text]));
        rmSync(outputDirectory, { recursive: true });
    }, CODEGEN_TIMEOUT_MS);

    describe.each(specFiles.map(file => file.name))('%s', specName => {
        const specClass = `${specName}Spec`;
        const moduleClass = `${specName.replace(/^Native|Android$/g, '')}Module`;

        test('is the superclass of its Kotlin module', () => {
            const { javaPackageName } = JSON.parse(readProjectFile('package.json')).codegenConfig.android;

            expect(getKotlinSource(moduleClass)).toContain(`import ${javaPackageName}.${specClass}\n`);
            expect(getKotlinSource(moduleClass)).toContain(`: ${specClass}(context) {`);
        });

        test('has the same methods as its Kotlin module', () => {
            const expected = listAbstractMethods(javaByClassName.get(specClass) ?? '');

            expect(listOverrides(getKotlinSource(moduleClass))).toEqual(expected);
        });

        test('is registered in the package', () => {
            expect(getKotlinSource('DusklatchPackage')).toContain(`${specClass}.NAME to ::${moduleClass},`);
        });
    });
});

describe('strings that cross the bridge', () => {
    test.each([
        ['AuthorizationState', /\("(\w+)"\)/g, AUTHORIZATION_STATES],
        ['GuardEvent', /@SerializedName\("(\w+)"\)/g, GUARD_EVENT_TYPES],
        ['PackageQueries', /(?: to|\?:) "(\w+)"/g, APP_CATEGORIES],
        ['UsageModule', / to "(\w+)"/g, USAGE_EVENT_TYPES],
    ])('are the same in %s.kt and TypeScript', (fileName, pattern, expected) => {
        expect(listMatches(getKotlinSource(fileName), pattern)).toEqual([...expected].sort());
    });

    test.each(listMatches(getKotlinSource('GuardAccess'), /\("(\w+)"\)/g))('include the problem %s', problem => {
        expect(ACCESS_PROBLEMS).toContain(problem);
    });

    test('include the key of the headless timer task', () => {
        const [taskKey] = listMatches(getKotlinSource('NoiseService'), /TIMER_TASK_KEY = "(\w+)"/g);

        expect(readProjectFile('src/native/android/noiseService.ts')).toContain(`TIMER_TASK_KEY = '${taskKey}'`);
    });
});

test("every import of the app's own code names a public declaration", () => {
    const declarationPattern =
        /^(?!private|internal)(?:[a-z]+ )*?(?:class|interface|object|fun|val) (?:<.*> )?(?:\w+\.)?(\w+)/gm;
    const declarations = [...appSources, ...coreSources].flatMap(({ text }) => {
        const [packageName] = listMatches(text, /^package (.+)$/gm);
        return listMatches(text, declarationPattern).map(name => `${packageName}.${name}`);
    });
    // The build generates R and the specs.
    const imports = listMatches(appCode, /^import (app\.dusklatch\.(?!R$|specs\.).+)$/gm);

    expect(imports.filter(name => !declarations.includes(name))).toEqual([]);
});
