import { readdirSync } from 'node:fs';
import path from 'node:path';
import { NOISE_SOUNDS } from '../../src/domain/routines/routine';
import {
    appCode,
    findElements,
    listMatches,
    parseXml,
    PROJECT_ROOT,
    readProjectFile,
    readSourceFiles,
    type SourceFile,
} from './androidProject';

/** Returns names such as `string/app_name`. */
function listDefinitions({ relativePath, name, text }: SourceFile): string[] {
    const document = parseXml(text);
    const [resourceType] = relativePath.split(/\W/);
    if (resourceType === 'values') {
        const values = findElements(document, 'resources').flatMap(resources => resources.children);
        return values.map(value => `${value.tag}/${value.attributes.name}`);
    }
    return [`${resourceType}/${name}`, ...listMatches(text, /@\+(id\/\w+)/g)];
}

const definitions = readSourceFiles('android/app/src/main/res', '.xml').flatMap(listDefinitions);

const references = [
    ...listMatches(appCode, /\bR\.(\w+\.\w+)/g).map(reference => reference.replace('.', '/')),
    // AppCompat defines the resources that start with abc_.
    ...readSourceFiles('android/app/src', '.xml').flatMap(file => listMatches(file.text, /@(\w+\/(?!abc_)\w+)/g)),
];

test('every referenced resource is defined', () => {
    expect(references.filter(name => !definitions.includes(name))).toEqual([]);
});

test('every defined resource is referenced', () => {
    expect(definitions.filter(name => !references.includes(name))).toEqual([]);
});

test('the directory that Gradle copies to res/raw holds a loop for each sound', () => {
    const [soundsDirectory = ''] = listMatches(
        readProjectFile('android/app/build.gradle'),
        /soundsDirectory\.set\(project\.rootProject\.file\("(.+)"\)\)/g,
    );
    const expected = NOISE_SOUNDS.filter(sound => sound !== 'none').map(sound => `noise_${sound}.wav`);

    expect(readdirSync(path.join(PROJECT_ROOT, 'android', soundsDirectory))).toEqual(expect.arrayContaining(expected));
});
