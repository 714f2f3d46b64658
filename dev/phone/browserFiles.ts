import type { IncomingFile, OutgoingFile } from '../../src/device/Files';

export function downloadFile({ name, mimeType, text }: OutgoingFile): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
}

/** Resolves with null on cancel. */
export async function chooseFile(): Promise<IncomingFile | null> {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
    });
    const file = input.files?.[0];
    if (!file) {
        return null;
    }
    return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
