import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import SessionHeadline from '../../components/SessionHeadline';
import TouchTarget from '../../components/TouchTarget';
import { formatMood, listSessionMarks } from '../../constants/sessionText';
import { type FinishedSession, getSessionRef } from '../../domain/sessions/session';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { space } from '../../theme';

interface SessionRowProps {
    session: FinishedSession;
}

const SessionRow: React.FC<SessionRowProps> = ({ session }) => {
    const navigation = useRootNavigation();
    const marks = [
        ...(session.moodRating === null ? [] : [formatMood(session.moodRating)]),
        ...listSessionMarks(session),
    ];
    return (
        <TouchTarget onPress={() => navigation.navigate('SessionDetail', getSessionRef(session))} style={styles.row}>
            <BorderedCard style={styles.card}>
                <SessionHeadline session={session}>
                    {marks.length > 0 && (
                        <AppText variant="captionStrong" color="secondary">
                            {marks.join(' · ')}
                        </AppText>
                    )}
                    {session.note !== '' && (
                        <AppText numberOfLines={2} style={styles.note}>
                            {session.note}
                        </AppText>
                    )}
                </SessionHeadline>
            </BorderedCard>
        </TouchTarget>
    );
};

const styles = StyleSheet.create({
    row: { marginBottom: space.sm },
    card: { paddingVertical: space.sm },
    note: { marginTop: space.xs },
});

export default React.memo(SessionRow);
