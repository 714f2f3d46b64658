import { TEST_TAG_PUBLIC_KEY } from '../../dev/testTags';
import {
    listBundleProblems,
    listPublisherKeyProblems,
    MAX_BYTECODE_BYTES,
    type ReleaseBundle,
} from '../../tools/bundles/checks';

const CLEAN_BUNDLE: ReleaseBundle = {
    code: 'run();',
    sourcePaths: ['index.js', 'src/device/Device.ts', 'node_modules/library/test/helper.js'],
    bytecodeBytes: MAX_BYTECODE_BYTES,
};

describe('listBundleProblems', () => {
    it('accepts a bundle of app and library code at the size limit', () => {
        expect(listBundleProblems(CLEAN_BUNDLE)).toEqual([]);
    });

    it('reports bytecode over the size limit', () => {
        const problems = listBundleProblems({ ...CLEAN_BUNDLE, bytecodeBytes: MAX_BYTECODE_BYTES + 1 });

        expect(problems).toEqual(['the bytecode is 4500001 bytes; the limit is 4500000']);
    });

    it.each(['dev/testTags.ts', 'test/doubles/testPhone.ts', 'tools/paths.ts'])('reports the source %s', sourcePath => {
        const problems = listBundleProblems({ ...CLEAN_BUNDLE, sourcePaths: ['index.js', sourcePath] });

        expect(problems).toEqual([`the bundle contains ${sourcePath}`]);
    });

    it('reports a source map whose paths have another root', () => {
        const problems = listBundleProblems({ ...CLEAN_BUNDLE, sourcePaths: ['../index.js'] });

        expect(problems).toEqual([expect.stringContaining('does not list index.js')]);
    });

    it('reports a copy of the test tag key', () => {
        const problems = listBundleProblems({ ...CLEAN_BUNDLE, code: `var key = "${TEST_TAG_PUBLIC_KEY}";` });

        expect(problems).toEqual(['the bundle contains the test tag key']);
    });
});

describe('listPublisherKeyProblems', () => {
    it('accepts a build with no key', () => {
        expect(listPublisherKeyProblems(null)).toEqual([]);
    });

    it('reports the test tag key', () => {
        expect(listPublisherKeyProblems(TEST_TAG_PUBLIC_KEY)).toEqual(['publisherKey.json holds the test tag key']);
    });
});
