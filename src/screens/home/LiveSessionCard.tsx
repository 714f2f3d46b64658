import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import Column from '../../components/Column';
import LineIcon from '../../components/LineIcon';
import Row from '../../components/Row';
import ShieldChip from '../../components/ShieldChip';
import TouchTarget from '../../components/TouchTarget';
import { COUNTDOWN_CAPTIONS, PHASE_LABELS } from '../../constants/sessionText';
import type { LiveSession } from '../../domain/sessions/session';
import { getCountdown } from '../../domain/sessions/timing';
import { formatCountdown } from '../../domain/time/format';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTickingNow } from '../../hooks/useTime';

interface LiveSessionCardProps {
    session: LiveSession;
}

const RemainingTime: React.FC<LiveSessionCardProps> = ({ session }) => (
    <AppText variant="title" style={styles.time}>
        {formatCountdown(getCountdown(session, useTickingNow()).remainingMs)}{' '}
        <AppText variant="caption" color="secondary">
            {COUNTDOWN_CAPTIONS[session.state]}
        </AppText>
    </AppText>
);

const LiveSessionCard: React.FC<LiveSessionCardProps> = ({ session }) => {
    const navigation = useRootNavigation();
    return (
        <TouchTarget onPress={() => navigation.navigate('ActiveSession')}>
            <BorderedCard borderColor="accent">
                <Row spread>
                    <AppText variant="captionStrong" color="accent">
                        Current session · {PHASE_LABELS[session.state]}
                    </AppText>
                    <LineIcon name="forward" color="accent" size={20} />
                </Row>
                <Row wrap spread>
                    <AppText variant="heading">{session.name}</AppText>
                    <RemainingTime session={session} />
                </Row>
                <Column style={styles.chip}>
                    <ShieldChip />
                </Column>
            </BorderedCard>
        </TouchTarget>
    );
};

const styles = StyleSheet.create({
    time: { fontVariant: ['tabular-nums'] },
    chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});

export default LiveSessionCard;
