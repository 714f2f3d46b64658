import { createPrivateKey, createPublicKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';

export interface KeyPaths {
    privateKeyPath: string;
    publicKeyPath: string;
}

const PUBLIC_KEY_BYTE_COUNT = 32;

/** Creates the private key unless it exists, and bundles its public key. Returns true if the private key is new. */
export function initializeKeyPair({ privateKeyPath, publicKeyPath }: KeyPaths): boolean {
    if (path.resolve(privateKeyPath).startsWith(REPOSITORY_ROOT + path.sep)) {
        throw new Error(`The private key path ${privateKeyPath} is inside the repository. Pass another with --key.`);
    }
    const isNew = !existsSync(privateKeyPath);
    const bundledKey = readBundledKey(publicKeyPath);
    if (bundledKey !== null && (isNew || bundledKey !== encodePublicKey(readPrivateKey(privateKeyPath)))) {
        throw new Error(
            `${publicKeyPath} holds the public key of another private key. Pass that key with --key, ` +
                'or set the file to null, which invalidates every tag signed so far.',
        );
    }
    if (isNew) {
        writeNewPrivateKey(privateKeyPath);
    }
    writeFileSync(publicKeyPath, `${JSON.stringify(encodePublicKey(readPrivateKey(privateKeyPath)))}\n`);
    return isNew;
}

/** Throws unless the app bundles the matching public key, since it would refuse the signed tags. */
export function loadSigningKey({ privateKeyPath, publicKeyPath }: KeyPaths): KeyObject {
    if (!existsSync(privateKeyPath)) {
        throw new Error(`There is no private key at ${privateKeyPath}. Run "npm run tags -- init" or pass --key.`);
    }
    const privateKey = readPrivateKey(privateKeyPath);
    if (readBundledKey(publicKeyPath) !== encodePublicKey(privateKey)) {
        throw new Error(`${publicKeyPath} does not match ${privateKeyPath}. Run "npm run tags -- init" or pass --key.`);
    }
    return privateKey;
}

export function encodePublicKey(privateKey: KeyObject): string {
    // The raw key is the last field of the SPKI structure.
    const spki = createPublicKey(privateKey).export({ type: 'spki', format: 'der' });
    return spki.subarray(-PUBLIC_KEY_BYTE_COUNT).toString('base64');
}

function writeNewPrivateKey(privateKeyPath: string): void {
    const pem = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });
    mkdirSync(path.dirname(privateKeyPath), { recursive: true, mode: 0o700 });
    writeFileSync(privateKeyPath, pem, { flag: 'wx', mode: 0o600 });
}

function readPrivateKey(privateKeyPath: string): KeyObject {
    const privateKey = createPrivateKey(readFileSync(privateKeyPath));
    if (privateKey.asymmetricKeyType !== 'ed25519') {
        throw new Error(`The key type of ${privateKeyPath} is ${privateKey.asymmetricKeyType}; expected ed25519.`);
    }
    return privateKey;
}

function readBundledKey(publicKeyPath: string): unknown {
    return JSON.parse(readFileSync(publicKeyPath, 'utf8'));
}
