import type { KeyValueStorage } from '../../src/device/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
    private readonly values = new Map<string, string>();

    async getMany(keys: string[]) {
        return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
    }

    async setMany(entries: Record<string, string>) {
        Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
    }

    async getAllKeys() {
        return [...this.values.keys()];
    }

    async clear() {
        this.values.clear();
    }
}
