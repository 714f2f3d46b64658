import { generateKeyPairSync, sign } from 'node:crypto';
import { verify } from '@noble/ed25519';
import fc from 'fast-check';
import { verifyTagText } from '../../../src/domain/tags/verifyTag';
import { encodePublicKey } from '../../../tools/tags/keyPair';

const FUZZ_PARAMETERS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 100) };

// Node signs, so that the verifier is checked against an independent implementation.
const { privateKey } = generateKeyPairSync('ed25519');
const PUBLIC_KEY = encodePublicKey(privateKey);
const SIGNATURE = signMessage('bedroom');
const VALID_TEXT = `oasis:v1:bedroom:${SIGNATURE}`;

function signMessage(message: string) {
    return sign(null, Buffer.from(message), privateKey).toString('base64');
}

describe('verifyTagText', () => {
    it.each(['a', 'Bed_room-2', 'x'.repeat(31)])('returns the signed id %j', tagId => {
        expect(verifyTagText(`oasis:v1:${tagId}:${signMessage(tagId)}`, PUBLIC_KEY)).toBe(tagId);
    });

    it.each(['', 'x'.repeat(32), 'bed room', 'küche', 'bedroom\n'])('refuses the signed but invalid id %j', tagId => {
        expect(verifyTagText(`oasis:v1:${tagId}:${signMessage(tagId)}`, PUBLIC_KEY)).toBeNull();
    });

    it.each([
        ['a blank tag', ''],
        ['unrelated text', 'https://example.com'],
        ['another scheme', `other:v1:bedroom:${SIGNATURE}`],
        ['another version', `oasis:v2:bedroom:${SIGNATURE}`],
        ['a changed id', `oasis:v1:kitchen:${SIGNATURE}`],
        ['a missing signature', 'oasis:v1:bedroom'],
        ['a fifth part', `${VALID_TEXT}:`],
        ['a trailing line break', `${VALID_TEXT}\n`],
        ['a signature that is not base64', `oasis:v1:bedroom:${'!'.repeat(88)}`],
        ['a signature without padding', VALID_TEXT.slice(0, -2)],
        ['a 63-byte signature', VALID_TEXT.slice(0, -4)],
    ])('refuses %s', (_, text) => {
        expect(verifyTagText(text, PUBLIC_KEY)).toBeNull();
    });

    it("refuses a tag under another publisher's key", () => {
        expect(verifyTagText(VALID_TEXT, encodePublicKey(generateKeyPairSync('ed25519').privateKey))).toBeNull();
    });

    it.each(['', 'not base64', 'AAAA'])('refuses a tag under the malformed key %j', publicKey => {
        expect(verifyTagText(VALID_TEXT, publicKey)).toBeNull();
    });

    it('refuses a forgery that ZIP 215 accepts under a small-order key', () => {
        const zeroKey = Buffer.alloc(32);
        const zeroSignature = Buffer.alloc(64);
        const forgedText = `oasis:v1:bedroom:${zeroSignature.toString('base64')}`;

        expect(verify(zeroSignature, Buffer.from('bedroom'), zeroKey, { zip215: true })).toBe(true);
        expect(verifyTagText(forgedText, zeroKey.toString('base64'))).toBeNull();
    });
});

describe('verifyTagText without WebCrypto and TextDecoder', () => {
    const { crypto, TextDecoder } = Object.getOwnPropertyDescriptors(globalThis);

    beforeEach(() => {
        const absent = { value: undefined, configurable: true };
        Object.defineProperties(globalThis, { crypto: absent, TextDecoder: absent });
        jest.resetModules();
    });

    afterEach(() => {
        Object.defineProperties(globalThis, { crypto, TextDecoder });
    });

    it('loads and verifies a tag', () => {
        const reloaded: { verifyTagText: typeof verifyTagText } = require('../../../src/domain/tags/verifyTag');

        expect(globalThis.crypto).toBeUndefined();
        expect(reloaded.verifyTagText(VALID_TEXT, PUBLIC_KEY)).toBe('bedroom');
    });
});

describe('verifyTagText under fuzzing', () => {
    const anyText = fc.string({ unit: 'binary' });

    function generateBase64(byteCount: number) {
        return fc
            .uint8Array({ minLength: byteCount, maxLength: byteCount })
            .map(bytes => Buffer.from(bytes).toString('base64'));
    }

    function expectAllRefused(texts: fc.Arbitrary<string>, publicKeys: fc.Arbitrary<string>) {
        const property = fc.property(texts, publicKeys, (text, publicKey) => {
            expect(verifyTagText(text, publicKey)).toBeNull();
        });
        fc.assert(property, FUZZ_PARAMETERS);
    }

    it('refuses arbitrary parts after a valid prefix', () => {
        const texts = fc.array(anyText, { maxLength: 3 }).map(parts => `oasis:v1:${parts.join(':')}`);

        expectAllRefused(texts, fc.constant(PUBLIC_KEY));
    });

    it('refuses every edit of a valid text', () => {
        const texts = fc
            .tuple(fc.nat(VALID_TEXT.length), fc.nat(2), fc.string({ maxLength: 2 }))
            .map(
                ([index, deleteCount, inserted]) =>
                    VALID_TEXT.slice(0, index) + inserted + VALID_TEXT.slice(index + deleteCount),
            )
            .filter(text => text !== VALID_TEXT);

        expectAllRefused(texts, fc.constant(PUBLIC_KEY));
    });

    it('refuses random signatures under any key', () => {
        const texts = generateBase64(64).map(signature => `oasis:v1:bedroom:${signature}`);

        expectAllRefused(texts, fc.oneof(fc.constant(PUBLIC_KEY), generateBase64(32), anyText));
    });
});
