import { BlurView } from '@react-native-community/blur';
import React from 'react';
import type { BackdropProps } from '../../device/DeviceViews';

const Backdrop: React.FC<BackdropProps> = ({ colorScheme, style }) => (
    <BlurView blurType={colorScheme} pointerEvents="none" style={style} />
);

export default Backdrop;
