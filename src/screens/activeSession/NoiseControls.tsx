import React from 'react';
import BorderedCard from '../../components/BorderedCard';
import ChoiceGroup from '../../components/ChoiceGroup';
import PillButton from '../../components/PillButton';
import VolumeSlider from '../../components/VolumeSlider';
import { NOISE_LABELS } from '../../constants/labels';
import type { NoiseSound, SessionRules } from '../../domain/routines/routine';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { changeSessionNoise, setNoisePlaying } from '../../store/actions/noiseActions';
import { selectNoisePlayback } from '../../store/selectors';

interface NoiseControlsProps {
    sessionId: string;
    rules: SessionRules;
    canPlay: boolean;
}

const NoiseControls: React.FC<NoiseControlsProps> = ({ sessionId: id, rules, canPlay }) => {
    const dispatch = useAppDispatch();
    const isPlaying = useAppSelector(state => selectNoisePlayback(state) !== null);
    const hasSound = rules.noiseSound !== 'none';

    const chooseSound = async (noiseSound: NoiseSound): Promise<void> => {
        await dispatch(changeSessionNoise(id, { noiseSound }));
        await dispatch(setNoisePlaying(id, true));
    };

    const toggle = hasSound && canPlay && (
        <PillButton
            variant="link"
            label={isPlaying ? 'Mute noise' : 'Play noise'}
            onPress={() => dispatch(setNoisePlaying(id, !isPlaying))}
        />
    );
    return (
        <BorderedCard icon="sound" title="Noise" action={toggle}>
            <ChoiceGroup
                isSubdued
                label="Sound"
                options={NOISE_LABELS}
                value={rules.noiseSound}
                onChange={chooseSound}
            />
            {hasSound && (
                <VolumeSlider
                    volume={rules.noiseVolume}
                    onChange={noiseVolume => dispatch(changeSessionNoise(id, { noiseVolume }))}
                />
            )}
        </BorderedCard>
    );
};

export default React.memo(NoiseControls);
