import React, { type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { type PaletteColor, radius, space } from '../theme';
import AppText from './AppText';
import LineIcon, { type LineIconName } from './LineIcon';
import Row from './Row';

interface BorderedCardProps extends PropsWithChildren {
    title?: string;
    icon?: LineIconName;
    /** Shown to the right of the title. */
    action?: ReactNode;
    borderColor?: PaletteColor;
    style?: StyleProp<ViewStyle>;
}

const BorderedCard: React.FC<BorderedCardProps> = ({
    title,
    icon,
    action,
    borderColor = 'border',
    style,
    children,
}) => {
    const { colors } = usePalette();
    return (
        <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors[borderColor] }, style]}>
            {title !== undefined && (
                <Row wrap spread>
                    <Row>
                        {icon && <LineIcon name={icon} color="accent" />}
                        <AppText variant="heading" role="heading">
                            {title}
                        </AppText>
                    </Row>
                    {action}
                </Row>
            )}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: radius.md, padding: space.md, gap: space.sm },
});

export default BorderedCard;
