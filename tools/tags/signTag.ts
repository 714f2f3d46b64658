import { type KeyObject, sign } from 'node:crypto';
import { TAG_ID_PATTERN } from '../../src/domain/tags/tag';
import { TAG_TEXT_PREFIX } from '../../src/domain/tags/verifyTag';

/** Returns the text to write to a tag. */
export function signTagId(tagId: string, privateKey: KeyObject): string {
    if (!TAG_ID_PATTERN.test(tagId)) {
        throw new Error(`The tag id "${tagId}" must be 1 to 31 characters from A-Z, a-z, 0-9, _ and -.`);
    }
    return `${TAG_TEXT_PREFIX}${tagId}:${sign(null, Buffer.from(tagId), privateKey).toString('base64')}`;
}
