import React, { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { usePalette } from '../context/PaletteContext';
import { useGuardedHandler } from '../hooks/useGuardedHandler';
import { MIN_TOUCH_TARGET, radius, space } from '../theme';
import RoundButton from './RoundButton';
import Row from './Row';

const STEP_PERCENT = 5;
const THUMB_SIZE = 20;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VolumeSliderProps {
    /** 0 to 1. */
    volume: number;
    /** Called when a drag ends, not during it. */
    onChange: (volume: number) => unknown;
}

function snapPercent(percent: number): number {
    return Math.min(100, Math.max(0, Math.round(percent / STEP_PERCENT) * STEP_PERCENT));
}

const VolumeSlider: React.FC<VolumeSliderProps> = ({ volume, onChange }) => {
    const { colors } = usePalette();
    const [width, setWidth] = useState(1);
    const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
    const percent = draggedPercent ?? Math.round(volume * 100);
    const commitPercent = useGuardedHandler((next: number) => onChange(snapPercent(next) / 100));

    const pan = usePanGesture({
        runOnJS: true,
        activeOffsetX: [-space.xs, space.xs],
        onUpdate: ({ x }) => setDraggedPercent(snapPercent((x / width) * 100)),
        onDeactivate: ({ x }) => {
            commitPercent((x / width) * 100).then(() => setDraggedPercent(null));
        },
    });
    const handleScreenReaderAction = ({ nativeEvent }: AccessibilityActionEvent): Promise<void> =>
        commitPercent(percent + (nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT));

    return (
        <Row>
            <RoundButton
                icon="minus"
                label="Quieter"
                color="secondary"
                onPress={() => commitPercent(percent - STEP_PERCENT)}
            />
            <GestureDetector gesture={pan}>
                <View
                    accessible
                    role="slider"
                    aria-label="Volume"
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    accessibilityActions={SCREEN_READER_ACTIONS}
                    onAccessibilityAction={handleScreenReaderAction}
                    onLayout={event => setWidth(event.nativeEvent.layout.width)}
                    style={styles.slider}>
                    <View style={[styles.track, { flex: percent, backgroundColor: colors.accent }]} />
                    <View style={[styles.thumb, { backgroundColor: colors.accent }]} />
                    <View style={[styles.track, { flex: 100 - percent, backgroundColor: colors.outline }]} />
                </View>
            </GestureDetector>
            <RoundButton
                icon="add"
                label="Louder"
                color="secondary"
                onPress={() => commitPercent(percent + STEP_PERCENT)}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    slider: { flex: 1, flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_TARGET },
    track: { height: space.xs, borderRadius: radius.pill },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        marginHorizontal: -THUMB_SIZE / 2,
        borderRadius: radius.pill,
        zIndex: 1,
    },
});

export default VolumeSlider;
