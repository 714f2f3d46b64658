import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { radius, space } from '../theme';
import AppText from './AppText';
import Column from './Column';
import LineIcon, { type LineIconName } from './LineIcon';

interface CenteredMessageProps extends PropsWithChildren {
    icon: LineIconName;
    title: string;
    /** Says what to do next. */
    message: string;
}

/** An empty or error state. Its children are the buttons below it. */
const CenteredMessage: React.FC<CenteredMessageProps> = ({ icon, title, message, children }) => {
    const { colors } = usePalette();
    return (
        <Column centered gap="md" style={styles.container}>
            <View style={[styles.badge, { backgroundColor: colors.card, borderColor: colors.border }]}>
                <LineIcon name={icon} color="accent" size={32} />
            </View>
            <Column centered gap="xs" style={styles.text}>
                <AppText variant="heading" role="heading" centered>
                    {title}
                </AppText>
                <AppText color="secondary" centered>
                    {message}
                </AppText>
            </Column>
            {children}
        </Column>
    );
};

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl, paddingHorizontal: space.sm },
    badge: { padding: space.lg, borderWidth: 1, borderRadius: radius.pill },
    text: { alignSelf: 'stretch' },
});

export default CenteredMessage;
