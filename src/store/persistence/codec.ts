import * as v from 'valibot';
import { encodeRoutine } from '../../domain/routines/routine';
import { encodeSchedulerState } from '../../domain/scheduler/schedulerState';
import { encodeTag } from '../../domain/tags/tag';
import type { Changes } from './changes';

/** Raise this with any change that an earlier release would misread or drop, and add a migration. */
export const FORMAT_VERSION = 1;

/** An element of a stored list, before validation. */
export type RawRecord = { id?: string; type?: unknown; note?: unknown } | null;

export interface Decoded<Value> {
    value: Value;
    /** Set when something failed validation. */
    repair: {
        /** The stored text without the invalid records. */
        validText: string;
        invalidText: string;
        invalidCount: number;
    } | null;
}

/** Returns undefined for text that is not JSON. */
function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/** Returns null when `text` is not a JSON array. */
export function parseRawList(text: string | null): RawRecord[] | null {
    const parsed = parseJson(text ?? '[]');
    return Array.isArray(parsed) ? parsed : null;
}

export function decodeRecord<Value>(
    text: string | null,
    schema: v.GenericSchema<unknown, Value>,
): Decoded<Value | null> {
    const storedText = text ?? 'null';
    const result = v.safeParse(v.nullable(schema), parseJson(storedText));
    return result.success
        ? { value: result.output, repair: null }
        : { value: null, repair: { validText: 'null', invalidText: storedText, invalidCount: 1 } };
}

export function decodeList<Item>(text: string | null, schema: v.GenericSchema<unknown, Item>): Decoded<Item[]> {
    const records = parseRawList(text);
    if (records === null) {
        return { value: [], repair: { validText: '[]', invalidText: text ?? '', invalidCount: 1 } };
    }
    const value: Item[] = [];
    const validRecords: RawRecord[] = [];
    const invalidRecords: RawRecord[] = [];
    for (const record of records) {
        const result = v.safeParse(schema, record);
        if (result.success) {
            value.push(result.output);
            validRecords.push(record);
        } else {
            invalidRecords.push(record);
        }
    }
    if (invalidRecords.length === 0) {
        return { value, repair: null };
    }
    const invalidCount = invalidRecords.length;
    return {
        value,
        repair: { validText: JSON.stringify(validRecords), invalidText: JSON.stringify(invalidRecords), invalidCount },
    };
}

/** Returns the storage entries of everything in `changes` but its sessions. */
export function encodeWholeRecords({ settings, routines, tags, scheduler, health }: Changes): Record<string, string> {
    const records = {
        format: FORMAT_VERSION,
        settings,
        routines: routines?.map(encodeRoutine),
        tags: tags?.map(encodeTag),
        scheduler: scheduler && encodeSchedulerState(scheduler),
        health,
    };
    return Object.fromEntries(
        Object.entries(records).flatMap(([key, record]) =>
            record === undefined ? [] : [[key, JSON.stringify(record)]],
        ),
    );
}
