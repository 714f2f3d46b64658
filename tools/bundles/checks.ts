import path from 'node:path';
import { TEST_TAG_PUBLIC_KEY } from '../../dev/testTags';

export interface ReleaseBundle {
    code: string;
    /** The source map's sources, relative to the repository root. */
    sourcePaths: string[];
    /** Null on a host that cannot compile bytecode. */
    bytecodeBytes: number | null;
}

export const MAX_BYTECODE_BYTES = 4_500_000;

export const ENTRY_FILE = 'index.js';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'tools'];

export function listBundleProblems({ code, sourcePaths, bytecodeBytes }: ReleaseBundle): string[] {
    const problems = sourcePaths.filter(isDevelopmentPath).map(sourcePath => `the bundle contains ${sourcePath}`);
    if (!sourcePaths.includes(ENTRY_FILE)) {
        problems.push(`the source map does not list ${ENTRY_FILE}, so its paths cannot be checked`);
    }
    if (code.includes(TEST_TAG_PUBLIC_KEY)) {
        problems.push('the bundle contains the test tag key');
    }
    if (bytecodeBytes !== null && bytecodeBytes > MAX_BYTECODE_BYTES) {
        problems.push(`the bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
    }
    return problems;
}

export function listPublisherKeyProblems(publisherKey: string | null): string[] {
    return publisherKey === TEST_TAG_PUBLIC_KEY ? ['publisherKey.json holds the test tag key'] : [];
}

function isDevelopmentPath(sourcePath: string): boolean {
    return DEVELOPMENT_DIRECTORIES.some(directory => sourcePath.startsWith(directory + path.sep));
}
