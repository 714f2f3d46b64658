import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';
import { ENTRY_FILE, type ReleaseBundle } from './checks';

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

/** Bundles and compiles into build/<platform>, with the options of the Xcode and Gradle release builds. */
export function buildBundle(platform: string): ReleaseBundle {
    const outputDirectory = path.join(REPOSITORY_ROOT, 'build', platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = `${bundlePath}.hbc`;
    mkdirSync(outputDirectory, { recursive: true });

    runProcess(process.execPath, [
        resolvePackageFile('react-native', 'cli.js'),
        'bundle',
        `--platform=${platform}`,
        `--entry-file=${ENTRY_FILE}`,
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        '--dev=false',
        '--minify=false',
    ]);
    // With -output-source-map, the debug information is left out of the bytecode.
    runProcess(getHermescPath(), [
        '-emit-binary',
        '-O',
        '-w',
        '-output-source-map',
        `-out=${bytecodePath}`,
        bundlePath,
    ]);

    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return {
        code: readFileSync(bundlePath, 'utf8'),
        sourcePaths: sourceMap.sources.map(source => path.relative(REPOSITORY_ROOT, source)),
        bytecodeBytes: statSync(bytecodePath).size,
    };
}

function getHermescPath(): string {
    const binary = HERMESC_BINARIES[process.platform];
    if (!binary) {
        throw new Error(`hermes-compiler has no binary for the platform ${process.platform}`);
    }
    return resolvePackageFile('hermes-compiler', `hermesc/${binary}`);
}

function resolvePackageFile(packageName: string, relativePath: string): string {
    return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function runProcess(executable: string, args: string[]): void {
    execFileSync(executable, args, { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
}
