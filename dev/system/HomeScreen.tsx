import React from 'react';
import { APPS_WITH_ICONS, DUSKLATCH_ICON_URI } from '../phone/appIcons';
import type { PreviewProps } from '../phone/preview';

const HomeScreen: React.FC<PreviewProps> = ({ preview: { shell } }) => (
    <section className="screen wallpaper" aria-label="Home screen">
        <div className="app-grid">
            <button onClick={() => shell.openDusklatch()}>
                <img src={DUSKLATCH_ICON_URI} alt="" />
                Dusklatch
            </button>
            {APPS_WITH_ICONS.map(({ label, iconUri }) => (
                <button key={label} onClick={() => shell.openOtherApp(label)}>
                    <img src={iconUri} alt="" />
                    {label}
                </button>
            ))}
        </div>
    </section>
);

export default HomeScreen;
