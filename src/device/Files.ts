export interface OutgoingFile {
    name: string;
    mimeType: string;
    /** Written as UTF-8 with no byte order mark. */
    text: string;
}

export interface IncomingFile {
    name: string;
    sizeBytes: number;
    readBytes(): Promise<Uint8Array>;
}

export interface Files {
    /** Writes `file` to the cache and opens the share sheet. Resolves also when the user cancels. */
    shareFile(file: OutgoingFile): Promise<void>;
    /** Opens the document picker. Resolves with null on cancel. */
    pickFile(): Promise<IncomingFile | null>;
    /** Deletes the app's copies of shared and picked files. */
    deleteCachedFiles(): Promise<void>;
}
