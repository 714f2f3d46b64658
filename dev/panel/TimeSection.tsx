import React from 'react';
import { shiftDate } from '../../src/domain/time/calendar';
import { type Instant, MINUTE_MS } from '../../src/domain/time/units';
import {
    resolveLocalDateTime,
    type TimeOfDay,
    type TimeZone,
    toLocalDate,
    toLocalDateTime,
} from '../../src/domain/time/zone';
import { BROWSER_ZONE_ID, type PreviewProps } from '../phone/preview';
import InputForm from './InputForm';
import { TIME_STEPS } from './labels';
import Section from './Section';
import SelectRow from './SelectRow';

const ZONE_IDS = [
    BROWSER_ZONE_ID,
    'America/Los_Angeles',
    'America/New_York',
    'Europe/London',
    'Asia/Kolkata',
    'Asia/Tokyo',
    'Australia/Lord_Howe',
];

const ZONE_LABELS = Object.fromEntries(ZONE_IDS.map(id => [id, id.replace(/.*\//, '').replaceAll('_', ' ')]));

function measureDelayUntil(time: TimeOfDay, now: Instant, zone: TimeZone): number {
    const today = toLocalDate(now, zone(now));
    const delayMs = resolveLocalDateTime(`${today}T${time}`, zone) - now;
    return delayMs > 0 ? delayMs : resolveLocalDateTime(`${shiftDate(today, 1)}T${time}`, zone) - now;
}

const TimeSection: React.FC<PreviewProps> = ({ preview }) => {
    const { clock } = preview.phone;
    const { now } = clock;
    const zone = clock.getZone();

    return (
        <Section title="Time" status={`${preview.formatDate(now, 'full')}, ${preview.formatTime(now)}`}>
            <div className="buttons thirds" role="group" aria-label="Let time pass">
                {TIME_STEPS.map(({ label, minutes }) => (
                    <button key={label} onClick={() => clock.advanceBy(minutes * MINUTE_MS)}>
                        {label}
                    </button>
                ))}
            </div>
            <InputForm
                label="Let time pass until"
                type="time"
                defaultValue="23:00"
                submitLabel="Wait"
                onSubmit={time => clock.advanceBy(measureDelayUntil(time, clock.now, zone))}
            />
            <InputForm
                label="Change the phone's clock"
                type="datetime-local"
                defaultValue={toLocalDateTime(now, zone(now))}
                submitLabel="Change"
                onSubmit={time => preview.shell.changeSystemSetting(() => clock.setWallClock(time))}
            />
            <SelectRow label="Travel to" value={clock.state.zoneId} options={ZONE_LABELS} onChange={preview.travelTo} />
        </Section>
    );
};

export default TimeSection;
