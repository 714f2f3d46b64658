import React from 'react';
import { DUSKLATCH_ICON_URI } from '../phone/appIcons';

interface NotificationCardProps {
    title: string;
    body: string;
    /** Shown at the trailing edge. */
    children: React.ReactNode;
}

const NotificationCard: React.FC<NotificationCardProps> = ({ title, body, children }) => (
    <div className="notification">
        <img src={DUSKLATCH_ICON_URI} alt="" width={38} height={38} />
        <p>
            <strong>{title}</strong> {body}
        </p>
        {children}
    </div>
);

export default NotificationCard;
