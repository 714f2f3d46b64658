import Globe from 'lucide-react-native/icons/globe';
import React from 'react';
import { APPS_WITH_ICONS, DUSKLATCH_ICON_URI } from '../phone/appIcons';
import type { PreviewProps } from '../phone/preview';

interface OtherAppProps extends PreviewProps {
    /** An app's label or a website's host. */
    name: string;
}

/** Another app or a website, or the shield that covers it. */
const OtherApp: React.FC<OtherAppProps> = ({ preview, name }) => {
    const { phone, shell } = preview;
    const shield = phone.guard.isShielded(name) ? phone.guard.shield : null;
    const iconUri = shield ? DUSKLATCH_ICON_URI : APPS_WITH_ICONS.find(app => app.label === name)?.iconUri;

    const pressUnlock = () => {
        phone.guard.pressUnlock();
        shell.openDusklatch();
    };

    return (
        <section className="screen" aria-label={shield ? 'Shield' : name}>
            <div className="message">
                {iconUri ? <img src={iconUri} alt="" width={84} height={84} /> : <Globe size={72} aria-hidden />}
                <h2>{shield?.title ?? name}</h2>
                <p>
                    {shield
                        ? `${name} is shielded until ${preview.formatTime(shield.until)}.`
                        : `${name} is open. Nothing is blocking it.`}
                </p>
            </div>
            <div className="stacked-actions">
                <button className="primary" onClick={() => shell.showScreen({ kind: 'home' })}>
                    Close
                </button>
                {shield && <button onClick={pressUnlock}>Unlock in Dusklatch</button>}
            </div>
        </section>
    );
};

export default OtherApp;
