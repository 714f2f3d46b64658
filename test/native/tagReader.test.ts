import type * as Nfc from 'react-native-nfc-manager';
import type { System } from '../../src/device/System';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { createTagReader } from '../../src/native/tagReader';
import { createFakeTimerClock, createModuleStub } from './support';

// The library's entry point needs its native module. Its NDEF codec does not.
const Ndef = jest.requireActual<typeof Nfc.Ndef>('react-native-nfc-manager/dist/ndef-lib');

const NfcError = {
    UserCancel: class extends Error {},
    Timeout: class extends Error {},
    ZeroLengthMessage: class extends Error {},
};

const RELEASE_MS = SECOND_MS;
const URI_RECORD = { tnf: 1, type: [0x55], payload: [4, ...Buffer.from('example.com')] };

function createTextRecord(text: string | number[], language = 'en') {
    return { tnf: 1, type: [0x54], payload: [language.length, ...Buffer.from(language), ...Buffer.from(text)] };
}

function createFixture(platform: System['platform'] = 'android') {
    const readTag = jest.fn().mockResolvedValue({ ndefMessage: [createTextRecord('hello')] });
    const nfcManager = {
        start: jest.fn(),
        isSupported: jest.fn().mockResolvedValue(true),
        isEnabled: jest.fn().mockResolvedValue(true),
        requestTechnology: jest.fn(),
        cancelTechnologyRequest: jest.fn(() => new Promise(resolve => setTimeout(resolve, RELEASE_MS))),
        ...(platform === 'android' ? { getTag: readTag } : { ndefHandler: { getNdefMessage: readTag } }),
    };
    const library = createModuleStub<typeof Nfc>({
        default: nfcManager,
        Ndef,
        NfcError,
        NfcTech: { Ndef: 'Ndef' },
        NfcAdapter: { FLAG_READER_NFC_A: 1, FLAG_READER_NFC_B: 2, FLAG_READER_NFC_V: 8 },
    });
    return { reader: createTagReader(library, { clock: createFakeTimerClock(), platform }), nfcManager, readTag };
}

/** Starts a scan to which no tag is presented. */
async function startPendingScan() {
    const { reader, nfcManager } = createFixture();
    nfcManager.requestTechnology.mockReturnValueOnce(new Promise(() => {}));
    const scanning = reader.scan();
    await jest.advanceTimersByTimeAsync(0);
    return { reader, nfcManager, scanning };
}

describe('getState', () => {
    it.each([
        [true, true, 'ready'],
        [true, false, 'off'],
        [false, false, 'unsupported'],
    ])('with isSupported %s and isEnabled %s is %s', async (isSupported, isEnabled, expectedState) => {
        const { reader, nfcManager } = createFixture();
        nfcManager.isSupported.mockResolvedValue(isSupported);
        nfcManager.isEnabled.mockResolvedValue(isEnabled);

        expect(await reader.getState()).toBe(expectedState);
    });

    it('does not read a missing answer as unsupported, which would waive the tag', async () => {
        const { reader, nfcManager } = createFixture();
        nfcManager.isSupported.mockResolvedValue(undefined);

        await expect(reader.getState()).rejects.toThrow('Expected boolean');
    });
});

describe.each(['ios', 'android'] as const)('the text of a scan on %s', platform => {
    it.each([
        ['a text record', [createTextRecord('küche')], 'küche'],
        ['a long language code', [createTextRecord('hello', 'en-GB')], 'hello'],
        ['a text record after a URI record', [URI_RECORD, createTextRecord('hello')], 'hello'],
        ['a URI record only', [URI_RECORD], ''],
        ['a media record of type T', [{ ...createTextRecord('hello'), tnf: 2 }], ''],
        ['invalid UTF-8', [createTextRecord([0xff, 0xfe])], ''],
        ['no message', undefined, ''],
    ])('is decoded from %s', async (_, ndefMessage, expectedText) => {
        const { reader, readTag } = createFixture(platform);
        readTag.mockResolvedValue({ ndefMessage });

        expect(await reader.scan()).toBe(expectedText);
    });
});

describe('scan', () => {
    it.each([
        ['UserCancel', null],
        ['Timeout', null],
        ['ZeroLengthMessage', ''],
    ] as const)('resolves the error %s to %j', async (errorName, expectedResult) => {
        const { reader, readTag } = createFixture('ios');
        readTag.mockRejectedValue(new NfcError[errorName]());

        expect(await reader.scan()).toBe(expectedResult);
    });

    it('rejects an unreadable tag and still releases the reader', async () => {
        const { reader, nfcManager, readTag } = createFixture('ios');
        readTag.mockRejectedValue(new Error('Tag connection lost'));

        await expect(reader.scan()).rejects.toThrow('Tag connection lost');
        await jest.advanceTimersByTimeAsync(0);

        expect(nfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
    });

    it('resolves to null on cancelScan', async () => {
        const { reader, scanning } = await startPendingScan();

        await reader.cancelScan();

        expect(await scanning).toBeNull();
    });

    it('times out after a minute and releases the reader', async () => {
        const { nfcManager, scanning } = await startPendingScan();

        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(await scanning).toBeNull();
        expect(nfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
    });

    it('rejects while another scan is open', async () => {
        const { reader } = await startPendingScan();

        await expect(reader.scan()).rejects.toThrow('another scan is open');
    });

    it('waits for the previous scan to be released', async () => {
        const { reader, nfcManager } = createFixture();
        await reader.scan();

        const scanning = reader.scan();
        await jest.advanceTimersByTimeAsync(RELEASE_MS - 1);
        expect(nfcManager.requestTechnology).toHaveBeenCalledTimes(1);

        await jest.advanceTimersByTimeAsync(1);
        expect(await scanning).toBe('hello');
    });

    it('makes no request when it was cancelled while waiting', async () => {
        const { reader, nfcManager } = createFixture();
        await reader.scan();

        const scanning = reader.scan();
        await reader.cancelScan();
        await jest.advanceTimersByTimeAsync(RELEASE_MS);

        expect(await scanning).toBeNull();
        expect(nfcManager.requestTechnology).toHaveBeenCalledTimes(1);
    });
});
