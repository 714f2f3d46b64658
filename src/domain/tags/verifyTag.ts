import { hashes, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { base64, utf8 } from '@scure/base';
import { TAG_ID_PATTERN } from './tag';

/** A tag's text is `oasis:v1:<tagId>:<signatureBase64>`. */
export const TAG_TEXT_PREFIX = 'oasis:v1:';

// The synchronous API needs a SHA-512 implementation. The asynchronous one needs WebCrypto, which Hermes lacks.
hashes.sha512 = sha512;

/** Returns the tag id if `text` carries a valid Ed25519 signature of it, and null for any other input. */
export function verifyTagText(text: string, publicKeyBase64: string): string | null {
    if (!text.startsWith(TAG_TEXT_PREFIX)) {
        return null;
    }
    const [tagId, signatureBase64, ...extraParts] = text.slice(TAG_TEXT_PREFIX.length).split(':');
    if (!tagId || !signatureBase64 || extraParts.length > 0 || !TAG_ID_PATTERN.test(tagId)) {
        return null;
    }
    return isSignatureValid(tagId, signatureBase64, publicKeyBase64) ? tagId : null;
}

function isSignatureValid(message: string, signatureBase64: string, publicKeyBase64: string): boolean {
    try {
        // The default ZIP 215 rules accept small-order public keys, for which anyone can forge a signature.
        return verify(base64.decode(signatureBase64), utf8.decode(message), base64.decode(publicKeyBase64), {
            zip215: false,
        });
    } catch {
        // The signature or the key is not base64, or has the wrong length.
        return false;
    }
}
