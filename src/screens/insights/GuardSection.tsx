import React from 'react';
import Column from '../../components/Column';
import FoldingSection from '../../components/FoldingSection';
import InlineNotice from '../../components/InlineNotice';
import { NO_DATA } from '../../constants/insightsText';
import type { GuardSummary } from '../../domain/insights/guardSummary';
import { formatMinutes } from '../../domain/time/format';
import { MINUTE_MS } from '../../domain/time/units';
import { formatCount } from '../../utils/text';
import Caption from './parts/Caption';
import FigureGrid from './parts/FigureGrid';
import MeterList from './parts/MeterList';

interface GuardSectionProps {
    guard: GuardSummary;
}

function formatDuration(durationMs: number): string {
    return formatMinutes(durationMs / MINUTE_MS);
}

function hasUnconfirmedTime({ unconfirmedMs }: GuardSummary): boolean {
    return unconfirmedMs >= MINUTE_MS;
}

/** The share leaves unconfirmed time out, so it is never shown without that time. */
function formatSummary(guard: GuardSummary): string {
    const protection = [
        guard.protectedPct !== null && `${guard.protectedPct}% protected`,
        hasUnconfirmedTime(guard) && `${formatDuration(guard.unconfirmedMs)} unconfirmed`,
    ].filter(Boolean);
    const counts = `${formatCount(guard.unlockAttempts, 'unlock attempt')} · ${formatCount(guard.pauseCount, 'pause')}`;
    return protection.length === 0 ? counts : `${protection.join(' · ')}\n${counts}`;
}

const GuardSection: React.FC<GuardSectionProps> = ({ guard }) => {
    const { protectedPct, shieldedMs, knownMs, unconfirmedMs, unlockAttempts, pauseCount } = guard;
    const hasShare = protectedPct !== null;
    const share = {
        label: 'Planned time protected',
        value: hasShare ? `${protectedPct}%` : NO_DATA,
        fraction: (protectedPct ?? 0) / 100,
    };
    const counts = [
        { label: 'Unlock attempts', value: String(unlockAttempts) },
        { label: 'Pauses', value: String(pauseCount) },
    ];
    return (
        <FoldingSection icon="shield" title="Guard" summary={formatSummary(guard)}>
            <Column>
                <MeterList label="Protection" meters={[share]} color="positive" />
                <Caption>
                    {hasShare
                        ? `Shield confirmed for ${formatDuration(shieldedMs)} of ${formatDuration(knownMs)}`
                        : 'This appears once your phone has reported on a protected session.'}
                </Caption>
            </Column>
            {hasUnconfirmedTime(guard) && (
                <InlineNotice
                    text={`${formatDuration(unconfirmedMs)} is left out, because your phone didn't report whether the shield was up.`}
                />
            )}
            <FigureGrid label="Interruptions" figures={counts} />
        </FoldingSection>
    );
};

export default GuardSection;
