import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const SOUND_DIRECTORY = path.join(REPOSITORY_ROOT, 'src/assets/sounds');
export const PUBLIC_KEY_PATH = path.join(REPOSITORY_ROOT, 'src/assets/publisherKey.json');
