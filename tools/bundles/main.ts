import publisherKey from '../../src/assets/publisherKey.json';
import { runCommand } from '../runCommand';
import { buildBundle } from './buildBundle';
import { listBundleProblems, listPublisherKeyProblems, MAX_BYTECODE_BYTES, type ReleaseBundle } from './checks';

const PLATFORMS = ['ios', 'android'];

function formatMegabytes(byteCount: number): string {
    return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function formatSizes({ code, bytecodeBytes }: ReleaseBundle): string {
    const bytecodeText =
        bytecodeBytes === null
            ? `not checked (no hermesc for ${process.platform}-${process.arch})`
            : `${formatMegabytes(bytecodeBytes)} (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`;
    return `JavaScript ${formatMegabytes(Buffer.byteLength(code))}, bytecode ${bytecodeText}`;
}

runCommand(() => {
    const problems = listPublisherKeyProblems(publisherKey);
    for (const platform of PLATFORMS) {
        const bundle = buildBundle(platform);
        process.stdout.write(`${platform}: ${formatSizes(bundle)}\n`);
        problems.push(...listBundleProblems(bundle).map(problem => `${platform}: ${problem}`));
    }
    if (problems.length > 0) {
        throw new Error(problems.join('\n'));
    }
});
