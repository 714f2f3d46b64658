import type { NfcState, TagReader } from '../../src/device/TagReader';
import type { Platform } from './PhoneContext';
import { StateHolder } from './StateHolder';

/** A tag's text, '' for a blank tag, null for a cancel or timeout, or an error for an unreadable tag. */
export type ScanResult = string | null | Error;

export class TagReaderStandIn extends StateHolder<{ nfcState: NfcState }> implements TagReader {
    readonly hasSystemSheet: boolean;
    scanCount = 0;
    private readonly queue: ScanResult[] = [];
    private resolveScan: ((result: ScanResult) => void) | null = null;

    constructor(platform: Platform) {
        super({ nfcState: 'ready' });
        this.hasSystemSheet = platform === 'ios';
    }

    get isScanning(): boolean {
        return this.resolveScan !== null;
    }

    async getState() {
        return this.state.nfcState;
    }

    /** With nothing queued, stays open until `finishScan` or `cancelScan`. */
    async scan() {
        if (this.state.nfcState !== 'ready') {
            throw new Error(`Cannot scan while nfcState is "${this.state.nfcState}"`);
        }
        if (this.isScanning) {
            throw new Error('Cannot scan while another scan is open');
        }
        this.scanCount += 1;
        const queued = this.queue.shift();
        const result =
            queued === undefined ? await new Promise<ScanResult>(resolve => this.setOpenScan(resolve)) : queued;
        if (result instanceof Error) {
            throw result;
        }
        return result;
    }

    async cancelScan() {
        this.finishScan(null);
    }

    queueScan(...results: ScanResult[]): void {
        this.queue.push(...results);
    }

    /** Ends the open scan, if there is one. */
    finishScan(result: ScanResult): void {
        this.resolveScan?.(result);
        this.abandonScan();
    }

    /** Closes the open scan and leaves its promise pending, as the death of the app's process does. */
    abandonScan(): void {
        this.setOpenScan(null);
    }

    private setOpenScan(resolveScan: ((result: ScanResult) => void) | null): void {
        this.resolveScan = resolveScan;
        this.changes.emit();
    }
}
