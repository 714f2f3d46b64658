import React from 'react';
import BorderedCard from '../../components/BorderedCard';
import ChoiceGroup from '../../components/ChoiceGroup';
import PillButton from '../../components/PillButton';
import VolumeSlider from '../../components/VolumeSlider';
import { NOISE_LABELS } from '../../constants/labels';
import type { NoiseSound } from '../../domain/routines/routine';
import type { LiveSession } from '../../domain/sessions/session';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { changeSessionNoise, setNoisePlaying } from '../../store/actions/noiseActions';
import { selectNoisePlayback } from '../../store/selectors';

interface NoiseControlsProps {
    session: LiveSession;
}

const NoiseControls: React.FC<NoiseControlsProps> = ({ session: { id, rules, state } }) => {
    const dispatch = useAppDispatch();
    const isPlaying = useAppSelector(rootState => selectNoisePlayback(rootState) !== null);
    const hasSound = rules.noiseSound !== 'none';

    const chooseSound = async (noiseSound: NoiseSound): Promise<void> => {
        await dispatch(changeSessionNoise(id, { noiseSound }));
        await dispatch(setNoisePlaying(id, true));
    };

    const toggle = hasSound && state === 'active' && (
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

export default NoiseControls;
