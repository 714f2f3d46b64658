import X from 'lucide-react-native/icons/x';
import React, { useEffect } from 'react';
import type { PreviewProps } from '../phone/preview';
import NotificationCard from './NotificationCard';

const BANNER_TIMEOUT_MS = 8000;

const NotificationBanner: React.FC<PreviewProps> = ({ preview: { shell } }) => {
    const { banner, screen } = shell.state;

    useEffect(() => {
        if (!banner) {
            return;
        }
        const timer = setTimeout(() => shell.setState({ banner: null }), BANNER_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [shell, banner]);

    if (!banner || screen.kind === 'lock') {
        return null;
    }
    return (
        <div className="banner" role="status" aria-label="Notification">
            <NotificationCard title={banner.title} body={banner.body}>
                <button aria-label="Dismiss notification" onClick={() => shell.setState({ banner: null })}>
                    <X size={18} aria-hidden />
                </button>
            </NotificationCard>
        </div>
    );
};

export default NotificationBanner;
