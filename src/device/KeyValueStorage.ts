/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    /** Atomic: writes every entry or none. */
    setMany(entries: Record<string, string>): Promise<void>;
    getAllKeys(): Promise<string[]>;
    clear(): Promise<void>;
}
