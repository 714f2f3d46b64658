import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SESSION_TYPE_LABELS } from '../constants/labels';
import { formatSessionSpan } from '../constants/sessionText';
import type { FinishedSession } from '../domain/sessions/session';
import { formatMinutes } from '../domain/time/format';
import { MINUTE_MS } from '../domain/time/units';
import { toLocalDate } from '../domain/time/zone';
import { useFormatter, useZone } from '../hooks/useTime';
import AppText from './AppText';
import Column from './Column';
import LineIcon from './LineIcon';
import Row from './Row';

interface SessionHeadlineProps extends PropsWithChildren {
    session: FinishedSession;
}

/** A session's type, name, length and times. A corrected sleep shows the corrected ones. */
const SessionHeadline: React.FC<SessionHeadlineProps> = ({ session, children }) => {
    const formatter = useFormatter();
    const zone = useZone();
    const span =
        session.sleepReport?.kind === 'corrected'
            ? session.sleepReport
            : { start: session.actualStart, end: session.end };
    return (
        <Row style={styles.headline}>
            <View accessible role="img" aria-label={SESSION_TYPE_LABELS[session.type]}>
                <LineIcon name={session.type} color={session.state === 'completed' ? 'accent' : 'secondary'} />
            </View>
            <Column gap="none" fill>
                <Row wrap spread style={styles.title}>
                    <AppText variant="heading">{session.name}</AppText>
                    <AppText variant="bodyStrong">{formatMinutes((span.end - span.start) / MINUTE_MS)}</AppText>
                </Row>
                <AppText variant="caption" color="secondary">
                    {formatter.formatDate(toLocalDate(span.start, session.startOffsetMin))} ·{' '}
                    {formatSessionSpan(session, span, zone, formatter)}
                </AppText>
                {children}
            </Column>
        </Row>
    );
};

const styles = StyleSheet.create({
    headline: { alignItems: 'flex-start' },
    title: { rowGap: 0 },
});

export default SessionHeadline;
