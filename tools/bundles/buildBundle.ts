import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';
import { ENTRY_FILE, type ReleaseBundle } from './checks';

/** hermes-compiler publishes no binary for other hosts, such as Linux on Arm. */
const HERMESC_BINARIES: Record<string, string> = {
    'darwin-arm64': 'osx-bin/hermesc',
    'darwin-x64': 'osx-bin/hermesc',
    'linux-x64': 'linux64-bin/hermesc',
    'win32-x64': 'win64-bin/hermesc.exe',
};

/** Bundles and compiles into build/<platform>, with the options of Gradle's release build. */
export function buildBundle(platform: string): ReleaseBundle {
    const outputDirectory = path.join(REPOSITORY_ROOT, 'build', platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    mkdirSync(outputDirectory, { recursive: true });

    runProcess(process.execPath, [
        resolvePackageFile('react-native', 'cli.js'),
        'bundle',
        `--platform=${platform}`,
        `--entry-file=${ENTRY_FILE}`,
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
        '--dev=false',
        '--minify=false',
    ]);

    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return {
        code: readFileSync(bundlePath, 'utf8'),
        sourcePaths: sourceMap.sources.map(source => path.relative(REPOSITORY_ROOT, source)),
        bytecodeBytes: compileBytecode(bundlePath),
    };
}

/** Returns the size of the bytecode, or null on a host that has no compiler. */
function compileBytecode(bundlePath: string): number | null {
    const binary = HERMESC_BINARIES[`${process.platform}-${process.arch}`];
    if (!binary) {
        return null;
    }
    const hermescPath = resolvePackageFile('hermes-compiler', `hermesc/${binary}`);
    const bytecodePath = `${bundlePath}.hbc`;
    // With -output-source-map, the debug information is left out of the bytecode.
    runProcess(hermescPath, ['-emit-binary', '-O', '-w', '-output-source-map', `-out=${bytecodePath}`, bundlePath]);
    return statSync(bytecodePath).size;
}

function resolvePackageFile(packageName: string, relativePath: string): string {
    return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function runProcess(executable: string, args: string[]): void {
    execFileSync(executable, args, { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
}
