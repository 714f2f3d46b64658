import { signTestTag, TEST_TAG_IDS, TEST_TAG_PUBLIC_KEY, TEST_TAG_TEXTS } from '../../dev/testTags';
import { verifyTagText } from '../../src/domain/tags/verifyTag';

test.each([
    ['tag A', TEST_TAG_IDS.a, TEST_TAG_TEXTS.a],
    ['tag B', TEST_TAG_IDS.b, TEST_TAG_TEXTS.b],
    ['a newly signed tag', 'spare', signTestTag('spare')],
    ['the forged tag', null, TEST_TAG_TEXTS.forged],
])('verifying %s with the test key gives %s', (_name, expectedId, text) => {
    expect(verifyTagText(text, TEST_TAG_PUBLIC_KEY)).toBe(expectedId);
});
