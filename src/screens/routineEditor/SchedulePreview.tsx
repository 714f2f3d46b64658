import React from 'react';
import InlineNotice from '../../components/InlineNotice';
import { useDevice } from '../../context/DeviceContext';
import { findOverlappingRoutines } from '../../domain/routines/overlaps';
import type { Routine } from '../../domain/routines/routine';
import { findNextOccurrence } from '../../domain/scheduler/cursors';
import { formatMinutes } from '../../domain/time/format';
import { MINUTE_MS } from '../../domain/time/units';
import { useAppSelector } from '../../hooks/storeHooks';
import { useInstantFormatter, useZone } from '../../hooks/useTime';

interface SchedulePreviewProps {
    draft: Routine;
}

const SchedulePreview: React.FC<SchedulePreviewProps> = ({ draft }) => {
    const routines = useAppSelector(state => state.records.routines);
    const cursors = useAppSelector(state => state.records.scheduler.cursors);
    const now = useDevice().clock.getReading().wallMs;
    const zone = useZone();
    const { formatDayAndTime } = useInstantFormatter();
    const next = findNextOccurrence(draft, cursors, now, zone);
    const overlappingNames = findOverlappingRoutines(draft, routines, now, zone).map(({ name }) => name);
    return (
        <>
            <InlineNotice
                text={
                    next
                        ? `Next: ${formatDayAndTime(next.start)}, for ${formatMinutes((next.end - next.start) / MINUTE_MS)}`
                        : 'This routine is switched off.'
                }
            />
            {overlappingNames.length > 0 && (
                <InlineNotice
                    isWarning
                    text={`Overlaps with ${overlappingNames.join(', ')}. One session runs at a time, so the later one waits, unless only it needs a tag to stop.`}
                />
            )}
        </>
    );
};

export default React.memo(SchedulePreview);
