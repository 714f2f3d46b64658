import React from 'react';
import type { LocalNotification } from '../../src/device/Reminders';
import type { Instant } from '../../src/domain/time/units';
import type { PreviewProps } from '../phone/preview';
import Section from './Section';

export type RecordListName =
    'Pending reminders' | 'Delivered notifications' | 'Pending alarms' | 'Calendar events' | 'Playing sounds';

const RecordsSection: React.FC<PreviewProps> = ({ preview }) => {
    const { alarms, calendar, noise, reminders } = preview.phone;
    const { playback } = noise.state;
    const formatInstant = (instant: Instant) => `${preview.formatDate(instant)} ${preview.formatTime(instant)}`;
    const formatNotification = ({ fireAt, title, body }: LocalNotification) =>
        `${formatInstant(fireAt)} · ${title} · ${body}`;

    const lists: Record<RecordListName, string[]> = {
        'Pending reminders': reminders.state.pending.map(formatNotification),
        'Delivered notifications': reminders.state.delivered.map(formatNotification),
        'Pending alarms': alarms.state.pending.map(({ fireAt, title }) => `${formatInstant(fireAt)} · ${title}`),
        'Calendar events': calendar.state.events.map(
            ({ actualStart, end, name }) => `${formatInstant(actualStart)}–${preview.formatTime(end)} · ${name}`,
        ),
        'Playing sounds': playback
            ? [`${playback.sound} · ${Math.round(playback.volume * 100)}% · until ${formatInstant(playback.stopAt)}`]
            : [],
    };

    return (
        <Section title="On the phone">
            {Object.entries(lists).map(([name, items]) => (
                <details key={name} aria-label={name}>
                    <summary>
                        {name} <span>{items.length}</span>
                    </summary>
                    {items.length === 0 ? (
                        <p>Nothing here yet.</p>
                    ) : (
                        <ul tabIndex={0}>
                            {items.map((item, index) => (
                                <li key={index}>{item}</li>
                            ))}
                        </ul>
                    )}
                </details>
            ))}
        </Section>
    );
};

export default RecordsSection;
