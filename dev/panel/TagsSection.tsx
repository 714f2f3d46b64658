import React from 'react';
import type { ScanResult } from '../../test/doubles/TagReaderStandIn';
import { TEST_TAG_TEXTS } from '../testTags';
import { TAG_LABELS, type TagName } from './labels';
import type { PanelProps } from './Panel';
import Section from './Section';
import SelectRow from './SelectRow';

const SCAN_RESULTS: Record<TagName, ScanResult> = {
    ...TEST_TAG_TEXTS,
    unreadable: new Error('Simulated loss of the tag connection'),
};

const TagsSection: React.FC<PanelProps> = ({ preview: { phone, shell }, onRevealPhone }) => {
    const { tagReader } = phone;
    return (
        <Section title="Hold up a tag" status={tagReader.isScanning ? 'Scanning now' : 'Start a scan in the app first'}>
            <div className="buttons">
                {(Object.keys(TAG_LABELS) as TagName[]).map(name => (
                    <button
                        key={name}
                        disabled={!tagReader.isScanning}
                        onClick={() => {
                            tagReader.finishScan(SCAN_RESULTS[name]);
                            onRevealPhone();
                        }}>
                        {TAG_LABELS[name]}
                    </button>
                ))}
            </div>
            <SelectRow
                label="NFC"
                value={tagReader.state.nfcState}
                options={{ ready: 'On', off: 'Switched off', unsupported: 'Not on this phone' }}
                onChange={nfcState => shell.changeSystemSetting(() => tagReader.setState({ nfcState }))}
            />
        </Section>
    );
};

export default TagsSection;
