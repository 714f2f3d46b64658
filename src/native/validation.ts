import * as v from 'valibot';

/** Parses an array and drops the items that fail `schema`, so that one malformed item cannot block the rest. */
export function parseValidItems<Schema extends v.GenericSchema>(
    schema: Schema,
    items: unknown,
): v.InferOutput<Schema>[] {
    return v.parse(v.array(v.unknown()), items).flatMap(item => {
        const result = v.safeParse(schema, item);
        return result.success ? [result.output] : [];
    });
}

/** On iOS, a promise that native code resolves with nil yields undefined. */
export function parseNullable<Schema extends v.GenericSchema>(
    schema: Schema,
    value: unknown,
): v.InferOutput<Schema> | null {
    return value === null || value === undefined ? null : v.parse(schema, value);
}
