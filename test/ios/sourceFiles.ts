import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');

/** `file` is relative to `ios/`. */
export function readSource(file: string): string {
    return readFileSync(path.join(IOS_DIRECTORY, file), 'utf8');
}

/** Returns the paths under `directory` that match `pattern`. All paths are relative to `ios/`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
    return readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
        .map(file => path.join(directory, file))
        .filter(file => pattern.test(file));
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
    return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}
