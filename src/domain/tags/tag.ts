import * as v from 'valibot';
import { createTextSchema, instantSchema } from '../fieldSchemas';
import { toIsoString } from '../time/units';

/** 31 characters is the longest id whose signed text fits an NTAG213. */
export const TAG_ID_PATTERN = /^[A-Za-z0-9_-]{1,31}$/;
export const TAG_LABEL_LENGTH = { min: 1, max: 30 };

export const tagSchema = v.object({
    id: v.pipe(v.string(), v.regex(TAG_ID_PATTERN)),
    label: createTextSchema(TAG_LABEL_LENGTH),
    linkedAt: instantSchema,
    lastSeenAt: v.nullable(instantSchema),
});

export type Tag = v.InferOutput<typeof tagSchema>;

/** The inverse of `tagSchema`. */
export function encodeTag(tag: Tag): v.InferInput<typeof tagSchema> {
    return {
        ...tag,
        linkedAt: toIsoString(tag.linkedAt),
        lastSeenAt: tag.lastSeenAt === null ? null : toIsoString(tag.lastSeenAt),
    };
}
