import React from 'react';
import type { PreviewProps } from '../phone/preview';
import AppsSection from './AppsSection';
import DataSection from './DataSection';
import FaultsSection from './FaultsSection';
import { PLATFORM_LABELS } from './labels';
import PermissionsSection from './PermissionsSection';
import RecordsSection from './RecordsSection';
import TagsSection from './TagsSection';
import TimeSection from './TimeSection';

export interface PanelProps extends PreviewProps {
    /** Called after an action whose result is on the phone's screen, which the panel covers in a narrow window. */
    onRevealPhone: () => void;
}

const Panel: React.FC<PanelProps> = ({ preview, onRevealPhone }) => (
    <aside className="panel" aria-label="Phone panel">
        <header>
            <div>
                <h2>Phone panel</h2>
                <p>A simulated phone. Nothing on this computer is blocked.</p>
            </div>
            <div className="segments" role="group" aria-label="Kind of phone">
                {(['ios', 'android'] as const).map(platform => (
                    <button
                        key={platform}
                        aria-pressed={platform === preview.phone.system.platform}
                        onClick={() => preview.switchPlatform(platform)}>
                        {PLATFORM_LABELS[platform]}
                    </button>
                ))}
            </div>
        </header>
        <div className="panel-sections">
            <AppsSection preview={preview} onRevealPhone={onRevealPhone} />
            <TagsSection preview={preview} onRevealPhone={onRevealPhone} />
            <TimeSection preview={preview} />
            <DataSection preview={preview} />
            <PermissionsSection preview={preview} />
            <RecordsSection preview={preview} />
            <FaultsSection preview={preview} />
        </div>
    </aside>
);

export default Panel;
