import { hashes, sign } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

// The key pair of the preview and the tests. It is public, so a release never trusts it.

const TEST_TAG_SECRET_KEY = '/sGJiXNcM4c0/wswv5U2wmkDK5DQFL6Pml4IuAMt7j0=';

export const TEST_TAG_PUBLIC_KEY = 'FTC3xpsAERbL1FKbBTvhwRq8w82HrAvMm+s7YBT0H/s=';

export const TEST_TAG_IDS = { a: 'test-tag-a', b: 'test-tag-b' } as const;

/** Literals, because signing at import would slow down every test file. */
export const TEST_TAG_TEXTS = {
    a: 'oasis:v1:test-tag-a:6MkhEUg+BDDMX8q9odX4t1w5O8eM0fOTQitiWJy/YbpcPob7x7ipy+ozT4FETfFBZvXp9IlEd1bJmQgADwNGDg==',
    b: 'oasis:v1:test-tag-b:i1HTccWPaRlYZO3fccrNm6qAqj6NjoIempKGLAi/GoMRm8qJ2sE2iw2hy30XbOZYD09ZmJhug+H9j5J687zQAQ==',
    /** Tag A's id, signed with another key. */
    forged: 'oasis:v1:test-tag-a:KVdBUwDTWmQXjOQP1lyoplkCP4d/1E5lHXeO1171DwLI6Res0byFaMStU/jlbyCnag+Vl1ir4mgaNc3fljuRDg==',
    blank: '',
} as const;

/** Returns the text of a tag that verifies against `TEST_TAG_PUBLIC_KEY`. */
export function signTestTag(id: string): string {
    hashes.sha512 = sha512;
    return `oasis:v1:${id}:${base64.encode(sign(utf8ToBytes(id), base64.decode(TEST_TAG_SECRET_KEY)))}`;
}
