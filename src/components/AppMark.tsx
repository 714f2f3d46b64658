import React from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_LATCH_PATH, MARK_MOON_PATH, MARK_VIEW_BOX } from '../assets/mark';
import { usePalette } from '../context/PaletteContext';

interface AppMarkProps {
    size: number;
}

const AppMark: React.FC<AppMarkProps> = ({ size }) => {
    const { colors } = usePalette();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox={MARK_VIEW_BOX}>
                <Path d={MARK_MOON_PATH} fill={colors.accent} />
                <Path d={MARK_LATCH_PATH} fill={colors.text} />
            </Svg>
        </View>
    );
};

export default AppMark;
