import type { KeyValueStorage } from '../../src/device/KeyValueStorage';
import { StateHolder } from './StateHolder';

/** Receives the entries of `setMany`, or none for `clear`. To simulate a kill, throw or never resolve. */
export type WriteHook = (entries: Record<string, string>) => void | Promise<void>;

/** Adds failures, hooks and a write count to another storage. */
export class StorageStandIn
    extends StateHolder<{ failReads: boolean; failWrites: boolean }>
    implements KeyValueStorage
{
    /** The number of writes that reached `backend`. */
    writeCount = 0;
    beforeWrite: WriteHook | null = null;
    afterWrite: WriteHook | null = null;

    /** Use `backend` to seed or inspect entries without failures, hooks or counting. */
    constructor(readonly backend: KeyValueStorage) {
        super({ failReads: false, failWrites: false });
    }

    async getMany(keys: string[]) {
        this.assertReadable();
        return this.backend.getMany(keys);
    }

    async getAllKeys() {
        this.assertReadable();
        return this.backend.getAllKeys();
    }

    setMany(entries: Record<string, string>) {
        return this.runWrite(entries, () => this.backend.setMany(entries));
    }

    clear() {
        return this.runWrite({}, () => this.backend.clear());
    }

    private assertReadable(): void {
        if (this.state.failReads) {
            throw new Error('Simulated storage read failure');
        }
    }

    private async runWrite(entries: Record<string, string>, write: () => Promise<void>): Promise<void> {
        await this.beforeWrite?.(entries);
        if (this.state.failWrites) {
            throw new Error('Simulated storage write failure');
        }
        await write();
        this.writeCount += 1;
        await this.afterWrite?.(entries);
    }
}
