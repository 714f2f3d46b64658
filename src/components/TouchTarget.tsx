import React from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useGuardedHandler } from '../hooks/useGuardedHandler';
import { MIN_TOUCH_TARGET } from '../theme';

/** While a returned promise is pending, further presses are ignored. A rejection is shown as a toast. */
export type PressHandler = () => unknown;

interface TouchTargetProps extends Omit<PressableProps, 'onPress' | 'style'> {
    onPress: PressHandler;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
const TouchTarget: React.FC<TouchTargetProps> = ({ onPress, style, disabled, ...pressableProps }) => {
    const handlePress = useGuardedHandler(() => onPress());
    return (
        <Pressable
            role="button"
            {...pressableProps}
            disabled={disabled}
            onPress={handlePress}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
};

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});

export default TouchTarget;
