import { utf8 } from '@scure/base';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { assertFileSize, FileError, runOrRefuse } from './problems';
import type { ReportProgress } from './progress';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const ARCHIVED_EXPORT_PATH = /(^|\/)sleep-export\.csv$/i;
const SLICE_BYTES = 128 * 1024;
const LINE_FEED = 0x0a;

function extractExport(archive: Uint8Array): Uint8Array {
    let unzippedBytes = 0;
    const filter = ({ name, originalSize }: UnzipFileInfo): boolean => {
        const isExport = ARCHIVED_EXPORT_PATH.test(name);
        unzippedBytes += isExport ? originalSize : 0;
        assertFileSize(unzippedBytes);
        return isExport;
    };
    const [entry] = Object.values(runOrRefuse('damagedArchive', () => unzipSync(archive, { filter })));
    if (!entry) {
        throw new FileError('unknownArchive');
    }
    return entry;
}

/** Returns the text of a UTF-8 file, or of the Sleep as Android export inside a ZIP. */
export async function readFileText(fileBytes: Uint8Array, onProgress: ReportProgress): Promise<string> {
    assertFileSize(fileBytes.length);
    const isArchive = ZIP_SIGNATURE.every((byte, index) => fileBytes[index] === byte);
    const bytes = isArchive ? extractExport(fileBytes) : fileBytes;

    // Hermes decodes in JavaScript, so a large file would block the screen. No character spans a line feed.
    const parts: string[] = [];
    for (let start = 0; start < bytes.length;) {
        await onProgress(start / bytes.length);
        const slice = bytes.subarray(start, bytes.indexOf(LINE_FEED, start + SLICE_BYTES) + 1 || bytes.length);
        parts.push(runOrRefuse('notText', () => utf8.encode(slice)));
        start += slice.length;
    }
    const text = parts.join('');
    if (!/\S/.test(text)) {
        throw new FileError('empty');
    }
    return text;
}
