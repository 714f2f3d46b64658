import { generateKeyPairSync } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { verifyTagText } from '../../src/domain/tags/verifyTag';
import { REPOSITORY_ROOT } from '../../tools/paths';
import { initializeKeyPair, type KeyPaths, loadSigningKey } from '../../tools/tags/keyPair';
import { signTagId } from '../../tools/tags/signTag';

let directory: string;
let keyPaths: KeyPaths;

beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'dusklatch-tags-'));
    keyPaths = {
        privateKeyPath: path.join(directory, 'keys', 'publisher-key.pem'),
        publicKeyPath: path.join(directory, 'publisherKey.json'),
    };
    writeFileSync(keyPaths.publicKeyPath, 'null');
});

afterEach(() => rmSync(directory, { recursive: true }));

function readPublicKey(): string {
    return JSON.parse(readFileSync(keyPaths.publicKeyPath, 'utf8'));
}

describe('initializeKeyPair', () => {
    it('creates a private key that only its owner can read', () => {
        initializeKeyPair(keyPaths);

        expect(statSync(keyPaths.privateKeyPath).mode.toString(8)).toMatch(/600$/);
    });

    it('keeps an existing private key and bundles its public key again', () => {
        initializeKeyPair(keyPaths);
        const expectedPublicKey = readPublicKey();
        writeFileSync(keyPaths.publicKeyPath, 'null');

        expect(initializeKeyPair(keyPaths)).toBe(false);
        expect(readPublicKey()).toBe(expectedPublicKey);
    });

    it('refuses to replace the public key of another private key', () => {
        initializeKeyPair(keyPaths);
        const privateKeyPath = path.join(directory, 'second-key.pem');

        expect(() => initializeKeyPair({ ...keyPaths, privateKeyPath })).toThrow('another private key');
        expect(existsSync(privateKeyPath)).toBe(false);
    });

    it('refuses a private key path inside the repository', () => {
        const privateKeyPath = path.join(REPOSITORY_ROOT, 'build', 'publisher-key.pem');

        expect(() => initializeKeyPair({ ...keyPaths, privateKeyPath })).toThrow('inside the repository');
    });

    it('refuses a private key of another algorithm', () => {
        const privateKeyPath = path.join(directory, 'ed448.pem');
        writeFileSync(privateKeyPath, generateKeyPairSync('ed448').privateKey.export({ type: 'pkcs8', format: 'pem' }));

        expect(() => initializeKeyPair({ ...keyPaths, privateKeyPath })).toThrow('expected ed25519');
    });
});

describe('loadSigningKey', () => {
    it('reports a missing private key', () => {
        expect(() => loadSigningKey(keyPaths)).toThrow('no private key');
    });

    it('refuses a private key whose public key is not bundled', () => {
        initializeKeyPair(keyPaths);
        writeFileSync(keyPaths.publicKeyPath, 'null');

        expect(() => loadSigningKey(keyPaths)).toThrow('does not match');
    });
});

describe('signTagId', () => {
    beforeEach(() => {
        initializeKeyPair(keyPaths);
    });

    it('returns a text that the app verifies with the bundled key', () => {
        expect(verifyTagText(signTagId('bedroom', loadSigningKey(keyPaths)), readPublicKey())).toBe('bedroom');
    });

    it('fits the longest id in the 144 bytes of an NTAG213, with 15 bytes of framing', () => {
        expect(signTagId('x'.repeat(31), loadSigningKey(keyPaths))).toHaveLength(144 - 15);
    });

    it.each(['', 'x'.repeat(32), 'bed:room', 'küche'])('refuses the id %j', tagId => {
        expect(() => signTagId(tagId, loadSigningKey(keyPaths))).toThrow('must be 1 to 31 characters');
    });
});
