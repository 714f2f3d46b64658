import React from 'react';
import type { PreviewProps } from '../phone/preview';
import HomeScreen from './HomeScreen';
import LockScreen from './LockScreen';
import NotificationBanner from './NotificationBanner';
import OtherApp from './OtherApp';
import RingingAlarm from './RingingAlarm';
import ScanSheet from './ScanSheet';

/** All that the system draws over the app, from back to front. */
const SystemLayer: React.FC<PreviewProps> = ({ preview }) => {
    const { tagReader } = preview.phone;
    const { screen, dialogs } = preview.shell.state;
    const [dialog] = dialogs;

    return (
        <div className="system-layer">
            {screen.kind === 'home' && <HomeScreen preview={preview} />}
            {screen.kind === 'lock' && <LockScreen preview={preview} />}
            {screen.kind === 'otherApp' && <OtherApp preview={preview} name={screen.name} />}
            {screen.kind === 'dusklatch' && dialog && <React.Fragment key={dialog.id}>{dialog.content}</React.Fragment>}
            {tagReader.hasSystemSheet && tagReader.isScanning && <ScanSheet onCancel={() => tagReader.cancelScan()} />}
            <NotificationBanner preview={preview} />
            <RingingAlarm preview={preview} />
        </div>
    );
};

export default SystemLayer;
