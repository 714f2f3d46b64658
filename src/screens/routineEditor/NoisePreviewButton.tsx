import React, { useEffect, useState } from 'react';
import PillButton from '../../components/PillButton';
import { useDevice } from '../../context/DeviceContext';
import type { NoisePlayback } from '../../device/NoisePlayer';
import { useAppDispatch } from '../../hooks/storeHooks';
import { NOISE_PREVIEW_MS, startNoisePreview, stopNoisePreview } from '../../store/actions/noiseActions';

const NoisePreviewButton: React.FC<Omit<NoisePlayback, 'stopAt'>> = ({ sound, volume }) => {
    const dispatch = useAppDispatch();
    const { clock } = useDevice();
    const [isPlaying, setIsPlaying] = useState(false);

    useEffect(() => {
        if (!isPlaying) {
            return undefined;
        }
        dispatch(startNoisePreview({ sound, volume }));
        return clock.setTimer(NOISE_PREVIEW_MS, () => setIsPlaying(false));
    }, [dispatch, clock, isPlaying, sound, volume]);

    useEffect(() => (isPlaying ? () => dispatch(stopNoisePreview()) : undefined), [dispatch, isPlaying]);

    return (
        <PillButton
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? 'Stop preview' : 'Preview'}
            onPress={() => setIsPlaying(!isPlaying)}
        />
    );
};

export default NoisePreviewButton;
