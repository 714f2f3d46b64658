import React from 'react';
import { useDevice } from '../context/DeviceContext';
import { useAppSelector } from '../hooks/storeHooks';
import AppText from './AppText';
import Column from './Column';
import DialogFrame from './DialogFrame';
import LineIcon from './LineIcon';
import PillButton from './PillButton';

/** The scan sheet for a system that shows none of its own. */
const ScanDialog: React.FC = () => {
    const { tagReader } = useDevice();
    const isScanning = useAppSelector(state => state.app.isScanning);
    if (!isScanning || tagReader.hasSystemSheet) {
        return null;
    }
    const cancelScan = (): Promise<void> => tagReader.cancelScan();
    return (
        <DialogFrame title="Ready to scan" isVisible onRequestClose={cancelScan}>
            <Column centered gap="md">
                <LineIcon name="tag" color="accent" size={56} />
                <AppText centered>Hold your tag against the back of the phone.</AppText>
            </Column>
            <PillButton label="Cancel" onPress={cancelScan} />
        </DialogFrame>
    );
};

export default ScanDialog;
