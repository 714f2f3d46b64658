import Nfc from 'lucide-react-native/icons/nfc';
import React from 'react';
import SystemDialog from './SystemDialog';

interface ScanSheetProps {
    onCancel: () => void;
}

const ScanSheet: React.FC<ScanSheetProps> = ({ onCancel }) => (
    <SystemDialog name="Ready to scan" variant="sheet" onDismiss={onCancel}>
        <div className="message">
            <h2>Ready to scan</h2>
            <div className="emblem">
                <Nfc size={44} aria-hidden />
            </div>
            <p>Hold up a tag from the phone panel.</p>
        </div>
        <div className="stacked-actions">
            <button onClick={onCancel}>Cancel</button>
        </div>
    </SystemDialog>
);

export default ScanSheet;
