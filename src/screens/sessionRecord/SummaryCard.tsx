import React from 'react';
import BorderedCard from '../../components/BorderedCard';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Row from '../../components/Row';
import SessionHeadline from '../../components/SessionHeadline';
import StatusChip from '../../components/StatusChip';
import { SESSION_TYPE_LABELS } from '../../constants/labels';
import { END_REASON_LABELS, listSessionMarks } from '../../constants/sessionText';
import type { FinishedSession } from '../../domain/sessions/session';
import { formatMinutes } from '../../domain/time/format';
import { MINUTE_MS } from '../../domain/time/units';

interface SummaryCardProps {
    session: FinishedSession;
}

function formatClockJump({ deltaMs }: FinishedSession['clockJumps'][number]): string {
    return `${formatMinutes(Math.abs(deltaMs) / MINUTE_MS)} ${deltaMs > 0 ? 'forward' : 'back'}`;
}

function formatShieldOutcome({
    shieldApplied,
    hadSelection,
    rules,
    authStateAtStart,
    origin,
    state,
}: FinishedSession): string {
    const wasLeftToGuard = origin === 'schedule' && state === 'completed' && authStateAtStart === 'authorized';
    if (shieldApplied) {
        return 'Applied';
    }
    return wasLeftToGuard && rules?.protectionOn && hadSelection ? 'Not confirmed' : 'Not applied';
}

const SummaryCard: React.FC<SummaryCardProps> = ({ session }) => {
    const { endReason, pauseCount, pausedTotalSec, motionRestlessCount, clockJumps } = session;
    const marks = listSessionMarks(session);
    const hasGuardFacts = session.rules !== null || session.shieldApplied;
    return (
        <BorderedCard>
            <SessionHeadline session={session} />
            {marks.length > 0 && (
                <Row wrap gap="xs">
                    {marks.map(mark => (
                        <StatusChip key={mark} label={mark} />
                    ))}
                </Row>
            )}
            <Divider />
            <FactRow label="Type" value={SESSION_TYPE_LABELS[session.type]} />
            {endReason && <FactRow label="Ended" value={END_REASON_LABELS[endReason]} />}
            {hasGuardFacts && <FactRow label="Shield" value={formatShieldOutcome(session)} />}
            {hasGuardFacts && <FactRow label="Unlock attempts" value={String(session.unlockAttempts)} />}
            {pauseCount > 0 && (
                <FactRow label="Pauses" value={`${pauseCount} · ${formatMinutes(pausedTotalSec / 60)}`} />
            )}
            {motionRestlessCount !== null && <FactRow label="Phone movements" value={String(motionRestlessCount)} />}
            {clockJumps.length > 0 && (
                <FactRow label="Clock changed" value={clockJumps.map(formatClockJump).join(', ')} />
            )}
        </BorderedCard>
    );
};

export default React.memo(SummaryCard);
