import {
    CachesDirectoryPath,
    exists,
    mkdir,
    moveFile,
    read,
    stat,
    unlink,
    writeFile,
} from '@dr.pogodin/react-native-fs';
import {
    type DocumentPickerResponse,
    errorCodes,
    isErrorWithCode,
    keepLocalCopy,
    pick,
} from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import Share from 'react-native-share';
import * as v from 'valibot';
import type { Files } from '../device/Files';
import { countSchema } from '../domain/fieldSchemas';

// On Android, the cache is the only private directory that react-native-share exposes to other apps.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const IMPORT_DIRECTORY = `${CachesDirectoryPath}/imports`;

/** Another app supplies the name of a picked file, so that name is never used in a path. */
const IMPORT_FILE_NAME = 'import';

/** Decoding base64 blocks Hermes for about 0.2 s per megabyte, so a file is read in pieces. */
const READ_CHUNK_BYTES = 128 * 1024;

export function createFiles(): Files {
    return {
        async shareFile({ name, mimeType, text }) {
            const path = `${EXPORT_DIRECTORY}/${name}`;
            await recreateDirectory(EXPORT_DIRECTORY);
            await writeFile(path, text, 'utf8');
            await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
        },

        async pickFile() {
            const document = await pickDocument();
            if (document === null) {
                return null;
            }
            const path = await copyToImportDirectory(document.uri);
            const sizeBytes = v.parse(countSchema, (await stat(path)).size);
            return { name: document.name ?? IMPORT_FILE_NAME, sizeBytes, readBytes: () => readBytes(path, sizeBytes) };
        },

        async deleteCachedFiles() {
            await Promise.all([deleteDirectory(EXPORT_DIRECTORY), deleteDirectory(IMPORT_DIRECTORY)]);
        },
    };
}

async function readBytes(path: string, sizeBytes: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(sizeBytes);
    for (let offset = 0; offset < sizeBytes; offset += READ_CHUNK_BYTES) {
        bytes.set(
            base64.decode(await read(path, Math.min(READ_CHUNK_BYTES, sizeBytes - offset), offset, 'base64')),
            offset,
        );
    }
    return bytes;
}

async function pickDocument(): Promise<DocumentPickerResponse | null> {
    try {
        // No type filter: document providers disagree on the MIME type of a CSV file.
        const [document] = await pick();
        return document;
    } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
}

/** Returns the path of the copy. */
async function copyToImportDirectory(uri: string): Promise<string> {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: IMPORT_FILE_NAME }],
        destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
        throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
    }
    // The picker copies into a randomly named directory, which deleteCachedFiles could not find.
    const path = `${IMPORT_DIRECTORY}/${IMPORT_FILE_NAME}`;
    await recreateDirectory(IMPORT_DIRECTORY);
    await moveFile(decodeURIComponent(copy.localUri), path);
    return path;
}

async function recreateDirectory(path: string): Promise<void> {
    await deleteDirectory(path);
    await mkdir(path);
}

async function deleteDirectory(path: string): Promise<void> {
    if (await exists(path)) {
        await unlink(path);
    }
}
