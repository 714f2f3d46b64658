import publisherKey from '../../src/assets/publisherKey.json';
import { runCommand } from '../runCommand';
import { buildBundle } from './buildBundle';
import { listBundleProblems, listPublisherKeyProblems, MAX_BYTECODE_BYTES } from './checks';

const PLATFORMS = ['ios', 'android'];

function formatMegabytes(byteCount: number): string {
    return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

runCommand(() => {
    const problems = listPublisherKeyProblems(publisherKey);
    for (const platform of PLATFORMS) {
        const bundle = buildBundle(platform);
        process.stdout.write(
            `${platform}: JavaScript ${formatMegabytes(Buffer.byteLength(bundle.code))}, ` +
                `bytecode ${formatMegabytes(bundle.bytecodeBytes)} (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})\n`,
        );
        problems.push(...listBundleProblems(bundle).map(problem => `${platform}: ${problem}`));
    }
    if (problems.length > 0) {
        throw new Error(problems.join('\n'));
    }
});
