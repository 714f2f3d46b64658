import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs `react-native codegen` for `platform`. Returns a new temporary directory, which the caller removes. */
export function runCodegen(platform: 'ios' | 'android'): string {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), `dusklatch-codegen-${platform}-`));
    execFileSync('npx', ['react-native', 'codegen', '--platform', platform, '--outputPath', outputDirectory], {
        cwd: PROJECT_ROOT,
        encoding: 'utf8',
    });
    return outputDirectory;
}
