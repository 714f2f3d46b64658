import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../components/AppText';
import { COUNTDOWN_CAPTIONS, PHASE_LABELS } from '../../constants/sessionText';
import { usePalette } from '../../context/PaletteContext';
import type { LiveSession } from '../../domain/sessions/session';
import { getCountdown } from '../../domain/sessions/timing';
import { formatCountdown } from '../../domain/time/format';
import { useTickingNow } from '../../hooks/useTime';

const SIZE = 256;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** The ring has a fixed size, and the time is already three times the size of body text. */
const MAX_TIME_SCALE = 1.1;

interface CountdownRingProps {
    session: LiveSession;
}

/** The only part of Active Session that renders every second. */
const CountdownRing: React.FC<CountdownRingProps> = ({ session }) => {
    const { colors } = usePalette();
    const { remainingMs, elapsedFraction } = getCountdown(session, useTickingNow());
    return (
        <View accessible role="timer" style={styles.ring}>
            <View aria-hidden style={styles.drawing}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...CIRCLE} stroke={colors.border} />
                    <Circle
                        {...CIRCLE}
                        stroke={session.state === 'active' ? colors.accent : colors.outline}
                        strokeLinecap="round"
                        strokeDasharray={[CIRCUMFERENCE * elapsedFraction, CIRCUMFERENCE]}
                    />
                </Svg>
            </View>
            <AppText variant="bodyStrong" color="secondary">
                {PHASE_LABELS[session.state]}
            </AppText>
            <AppText variant="display" maxFontSizeMultiplier={MAX_TIME_SCALE}>
                {formatCountdown(remainingMs)}
            </AppText>
            <AppText variant="caption" color="secondary">
                {COUNTDOWN_CAPTIONS[session.state]}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default CountdownRing;
