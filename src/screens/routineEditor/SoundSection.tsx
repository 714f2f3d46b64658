import React from 'react';
import ChoiceGroup from '../../components/ChoiceGroup';
import FieldFrame from '../../components/FieldFrame';
import FoldingSection from '../../components/FoldingSection';
import VolumeSlider from '../../components/VolumeSlider';
import { NOISE_LABELS } from '../../constants/labels';
import { useFieldError, useFormField } from './formHooks';
import FormInput from './FormInput';
import NoisePreviewButton from './NoisePreviewButton';

const SoundSection: React.FC = () => {
    const [sound, setSound] = useFormField('noiseSound');
    const [volume, setVolume] = useFormField('noiseVolume');
    const [fadeMin] = useFormField('noiseFadeMin');
    const error = useFieldError('noiseFadeMin');
    const details =
        sound === 'none' ? [] : [`${Math.round(volume * 100)}%`, fadeMin.trim() && `Fades after ${fadeMin} min`];
    return (
        <FoldingSection
            icon="sound"
            title="White noise"
            summary={[NOISE_LABELS[sound], ...details].filter(Boolean).join(' · ')}
            hasError={error !== undefined}>
            <ChoiceGroup label="Sound" options={NOISE_LABELS} value={sound} onChange={setSound} />
            {sound !== 'none' && (
                <>
                    <FieldFrame label="Volume">
                        <VolumeSlider volume={volume} onChange={setVolume} />
                    </FieldFrame>
                    <NoisePreviewButton sound={sound} volume={volume} />
                </>
            )}
            {(sound !== 'none' || error !== undefined) && (
                <FormInput
                    name="noiseFadeMin"
                    label="Fade out after"
                    hint="In minutes. Noise starts only while Dusklatch is open."
                    placeholder="Plays to the end"
                />
            )}
        </FoldingSection>
    );
};

export default SoundSection;
