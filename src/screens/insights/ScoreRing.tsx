import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../components/AppText';
import { usePalette } from '../../context/PaletteContext';
import { MAX_SCORE, type SleepIndex, TERM_NAMES } from '../../domain/insights/sleepIndex';

const SIZE = 104;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 48, strokeWidth: 8, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const ARC_GAP = 2;

/** The ring has a fixed size. */
const MAX_TEXT_SCALE = 1.2;

interface ScoreRingProps {
    index: SleepIndex | null;
}

/** One dash for each term, as long as its points, then a gap that hides the pattern's repeat. */
function buildDashPattern(index: SleepIndex): number[] {
    const arcLengths = TERM_NAMES.map(name => ((index[name]?.points ?? 0) / MAX_SCORE) * CIRCUMFERENCE);
    const dashes = arcLengths.filter(length => length > ARC_GAP).flatMap(length => [length - ARC_GAP, ARC_GAP]);
    return [...dashes, 0, CIRCUMFERENCE];
}

const ScoreRing: React.FC<ScoreRingProps> = ({ index }) => {
    const { colors } = usePalette();
    const label = index ? `Score: ${index.score} of ${MAX_SCORE}` : 'No score';
    return (
        <View accessible role="img" aria-label={label} style={styles.ring}>
            <View style={styles.arcs}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...RING} stroke={colors.border} />
                    {index && <Circle {...RING} stroke={colors.accent} strokeDasharray={buildDashPattern(index)} />}
                </Svg>
            </View>
            {index && (
                <AppText variant="title" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                    {index.score}
                </AppText>
            )}
            <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {index ? `of ${MAX_SCORE}` : label}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default ScoreRing;
