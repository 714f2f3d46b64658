import type * as Nfc from 'react-native-nfc-manager';
import * as v from 'valibot';
import type { DeviceServices } from '../device/Device';
import type { System } from '../device/System';
import type { TagReader } from '../device/TagReader';
import { MINUTE_MS } from '../domain/time/units';
import { createTaskQueue, ignoreError } from '../utils/taskQueue';
import { parseValidItems } from './validation';

type Dependencies = Pick<DeviceServices, 'clock'> & Pick<System, 'platform'>;

const SCAN_PROMPT = 'Hold the top of your iPhone near your tag.';

/** Android has no timeout of its own. This matches the one on iOS. */
const SCAN_TIMEOUT_MS = MINUTE_MS;

const TNF_WELL_KNOWN = 1;

const textRecordSchema = v.object({
    tnf: v.literal(TNF_WELL_KNOWN),
    type: v.strictTuple([v.literal('T'.charCodeAt(0))]),
    payload: v.array(v.number()),
});

export function createTagReader(library: typeof Nfc, { clock, platform }: Dependencies): TagReader {
    const { default: nfcManager, Ndef, NfcAdapter, NfcError, NfcTech } = library;
    // The library allows one request at a time, and Android takes a second to release one.
    const enqueue = createTaskQueue();
    let cancelOpenScan: (() => void) | undefined;

    async function readTagText(): Promise<string> {
        await nfcManager.start();
        await nfcManager.requestTechnology(NfcTech.Ndef, {
            alertMessage: SCAN_PROMPT,
            // Reader mode keeps Android's own tag screen from opening over the app.
            isReaderModeEnabled: true,
            readerModeFlags: NfcAdapter.FLAG_READER_NFC_A + NfcAdapter.FLAG_READER_NFC_B + NfcAdapter.FLAG_READER_NFC_V,
        });
        // Android has already read the message. On iOS, getTag would report a failed read as a blank tag.
        const tag = await (platform === 'android' ? nfcManager.getTag() : nfcManager.ndefHandler.getNdefMessage());
        const [record] = parseValidItems(textRecordSchema, tag?.ndefMessage ?? []);
        // Contrary to its type, decodePayload returns null for invalid UTF-8.
        return record ? (Ndef.text.decodePayload(Uint8Array.from(record.payload)) ?? '') : '';
    }

    function handleReadError(error: unknown): string | null {
        if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) {
            return null;
        }
        if (error instanceof NfcError.ZeroLengthMessage) {
            return '';
        }
        throw error;
    }

    return {
        hasSystemSheet: platform === 'ios',

        async getState() {
            if (!v.parse(v.boolean(), await nfcManager.isSupported())) {
                return 'unsupported';
            }
            return (await nfcManager.isEnabled()) ? 'ready' : 'off';
        },

        async scan() {
            if (cancelOpenScan) {
                throw new Error('Cannot scan while another scan is open');
            }
            let isCancelled = false;
            const cancellation = new Promise<null>(resolve => {
                cancelOpenScan = () => {
                    isCancelled = true;
                    resolve(null);
                };
            });
            const cancelTimeout = clock.setTimer(SCAN_TIMEOUT_MS, () => cancelOpenScan?.());
            const reading = enqueue(async () => (isCancelled ? null : Promise.race([readTagText(), cancellation])));
            try {
                return await reading;
            } catch (error) {
                return handleReadError(error);
            } finally {
                cancelOpenScan = undefined;
                cancelTimeout();
                enqueue(() => nfcManager.cancelTechnologyRequest()).catch(ignoreError);
            }
        },

        cancelScan: async () => cancelOpenScan?.(),
    };
}
