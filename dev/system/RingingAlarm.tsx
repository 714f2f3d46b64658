import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import React from 'react';
import type { PreviewProps } from '../phone/preview';
import SystemDialog from './SystemDialog';

const RingingAlarm: React.FC<PreviewProps> = ({ preview }) => {
    const { alarms } = preview.phone;
    const alarm = alarms.state.ringing.at(-1);
    if (!alarm) {
        return null;
    }
    return (
        <SystemDialog name="Alarm" variant="page">
            <div className="message">
                <div className="emblem">
                    <AlarmClock size={44} aria-hidden />
                </div>
                <h2>{alarm.title}</h2>
                <div className="large-time">{preview.formatTime(alarm.fireAt)}</div>
            </div>
            <div className="stacked-actions">
                <button className="primary" onClick={() => alarms.dismissRinging()}>
                    Stop alarm
                </button>
            </div>
        </SystemDialog>
    );
};

export default RingingAlarm;
