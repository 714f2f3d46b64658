import React from 'react';
import type { LiveActivityContent } from '../../src/device/LiveActivity';
import { formatMinutes } from '../../src/domain/time/format';
import { MINUTE_MS } from '../../src/domain/time/units';
import type { PreviewProps } from '../phone/preview';
import NotificationCard from './NotificationCard';

const PHASE_LABELS: Record<LiveActivityContent['phase'], string> = {
    windDown: 'Wind-down',
    active: 'Active',
    paused: 'Paused',
};

const MAX_NOTIFICATION_COUNT = 3;

const LockScreen: React.FC<PreviewProps> = ({ preview }) => {
    const { clock, liveActivity, reminders } = preview.phone;
    const { content } = liveActivity.state;
    const notifications = reminders.state.delivered.slice(-MAX_NOTIFICATION_COUNT).reverse();

    return (
        <section className="screen wallpaper" aria-label="Lock screen">
            <div className="lock-clock">
                {preview.formatDate(clock.now)}
                <div className="large-time">{preview.formatTime(clock.now)}</div>
            </div>
            <div className="stacked-actions">
                {content && clock.now < content.end && (
                    <div role="group" aria-label="Live activity">
                        <NotificationCard
                            title={content.title}
                            body={`${PHASE_LABELS[content.phase]} · ends at ${preview.formatTime(content.end)}`}>
                            {content.phaseEnd !== null &&
                                formatMinutes(Math.max(0, content.phaseEnd - clock.now) / MINUTE_MS)}
                        </NotificationCard>
                    </div>
                )}
                {notifications.map(({ id, title, body, fireAt }) => (
                    <NotificationCard key={`${id}@${fireAt}`} title={title} body={body}>
                        {preview.formatTime(fireAt)}
                    </NotificationCard>
                ))}
                <button onClick={() => preview.shell.showScreen({ kind: 'home' })}>Unlock phone</button>
            </div>
        </section>
    );
};

export default LockScreen;
