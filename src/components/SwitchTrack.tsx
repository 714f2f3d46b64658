import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePalette } from '../context/PaletteContext';
import { radius } from '../theme';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface SwitchTrackProps {
    isOn: boolean;
}

/** The drawing of a switch. Its parent is the control, so that a whole row can be the touch target. */
const SwitchTrack: React.FC<SwitchTrackProps> = ({ isOn }) => {
    const { colors } = usePalette();
    const thumbStyle = { backgroundColor: colors.onFill, transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] };
    return (
        <View style={[styles.track, { backgroundColor: isOn ? colors.positiveFill : colors.outline }]}>
            <Animated.View style={[styles.thumb, thumbStyle, THUMB_TRANSITION]} />
        </View>
    );
};

const styles = StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: radius.pill },
    thumb: { width: 24, height: 24, borderRadius: radius.pill },
});

export default React.memo(SwitchTrack);
