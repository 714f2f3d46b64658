import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import React, { useState, useSyncExternalStore } from 'react';
import Panel from './panel/Panel';
import type { PreviewProps } from './phone/preview';
import SystemLayer from './system/SystemLayer';

/** The breakpoint of the style sheets. */
const wideQuery = window.matchMedia('(min-width: 860px)');

function subscribeToWidth(listener: () => void): () => void {
    wideQuery.addEventListener('change', listener);
    return () => wideQuery.removeEventListener('change', listener);
}

/** Everything around the app. It renders again whenever any part of the phone changes. */
const PreviewPage: React.FC<PreviewProps> = ({ preview }) => {
    useSyncExternalStore(preview.subscribe, preview.getRevision);
    const isWide = useSyncExternalStore(subscribeToWidth, () => wideQuery.matches);
    const [isPanelOpen, setPanelOpen] = useState(false);

    return (
        <>
            <section aria-label="Phone system" data-platform={preview.phone.system.platform}>
                <div className="bezel" />
                <div className="status-bar" data-time={preview.formatTime(preview.phone.clock.now)}>
                    {!isWide && (
                        <button aria-expanded={isPanelOpen} onClick={() => setPanelOpen(!isPanelOpen)}>
                            <SlidersHorizontal size={13} aria-hidden />
                            Phone panel
                        </button>
                    )}
                </div>
                <SystemLayer preview={preview} />
            </section>
            {(isWide || isPanelOpen) && <Panel preview={preview} onRevealPhone={() => setPanelOpen(false)} />}
        </>
    );
};

export default PreviewPage;
