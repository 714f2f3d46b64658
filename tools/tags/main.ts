import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PUBLIC_KEY_PATH } from '../paths';
import { runCommand } from '../runCommand';
import { initializeKeyPair, type KeyPaths, loadSigningKey } from './keyPair';
import { signTagId } from './signTag';

const DEFAULT_PRIVATE_KEY_PATH = path.join(homedir(), '.dusklatch', 'publisher-key.pem');

const USAGE = `Usage:
  npm run tags -- init              Create the publisher's key pair and bundle its public key
  npm run tags -- sign <tagId>...   Print the text to write to each tag

Options:
  --key <path>   The private key (default: ${DEFAULT_PRIVATE_KEY_PATH})`;

function runInit(keyPaths: KeyPaths): string[] {
    const isNew = initializeKeyPair(keyPaths);
    return [
        `${isNew ? 'Created the' : 'Kept the existing'} private key ${keyPaths.privateKeyPath}. Back it up.`,
        `Wrote the public key to ${keyPaths.publicKeyPath}. Rebuild the app to bundle it.`,
    ];
}

function runSign(keyPaths: KeyPaths, tagIds: string[]): string[] {
    const privateKey = loadSigningKey(keyPaths);
    return tagIds.map(tagId => signTagId(tagId, privateKey));
}

function runSubcommand(): string[] {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { key: { type: 'string', default: DEFAULT_PRIVATE_KEY_PATH }, help: { type: 'boolean' } },
    });
    const keyPaths = { privateKeyPath: values.key, publicKeyPath: PUBLIC_KEY_PATH };
    const [subcommand, ...tagIds] = positionals;

    if (values.help || subcommand === undefined) {
        return [USAGE];
    }
    if (subcommand === 'init' && tagIds.length === 0) {
        return runInit(keyPaths);
    }
    if (subcommand === 'sign' && tagIds.length > 0) {
        return runSign(keyPaths, tagIds);
    }
    throw new Error(`Invalid arguments: ${positionals.join(' ')}\n\n${USAGE}`);
}

runCommand(() => {
    process.stdout.write(`${runSubcommand().join('\n')}\n`);
});
