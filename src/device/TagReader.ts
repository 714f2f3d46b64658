export type NfcState = 'ready' | 'off' | 'unsupported';

export interface TagReader {
    /** False where the app must draw its own scan sheet. */
    readonly hasSystemSheet: boolean;

    getState(): Promise<NfcState>;
    /**
     * Resolves with the raw NDEF text, with '' for a tag that has no text record, and with null on cancel or
     * timeout. Rejects when the tag cannot be read.
     */
    scan(): Promise<string | null>;
    cancelScan(): Promise<void>;
}
