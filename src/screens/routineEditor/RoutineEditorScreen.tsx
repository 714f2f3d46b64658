import React from 'react';
import { FormProvider } from 'react-hook-form';
import Column from '../../components/Column';
import DeferredMount from '../../components/DeferredMount';
import InlineNotice from '../../components/InlineNotice';
import PillButton from '../../components/PillButton';
import ScreenShell from '../../components/ScreenShell';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectLiveSession } from '../../store/selectors';
import type { RootScreenProps } from '../../types/navigation';
import DiscardPrompt from './DiscardPrompt';
import IdentityFields from './IdentityFields';
import LockScreenSection from './LockScreenSection';
import PauseSection from './PauseSection';
import ProtectionSection from './ProtectionSection';
import SoundSection from './SoundSection';
import TagSection from './TagSection';
import TimingSection from './TimingSection';
import { useRoutineEditor } from './useRoutineEditor';
import WakeSection from './WakeSection';
import WindDownSection from './WindDownSection';

const RoutineEditorScreen: React.FC<RootScreenProps<'RoutineEditor'>> = ({ navigation, route }) => {
    const { form, original, isNew, allowLeavingRef, submitForm, confirmDelete } = useRoutineEditor(route.params);
    const isRunning = useAppSelector(state => selectLiveSession(state)?.routineId === original.id);
    return (
        <FormProvider {...form}>
            <DiscardPrompt ref={allowLeavingRef} />
            <ScreenShell
                title={isNew ? 'New routine' : 'Edit routine'}
                onBack={navigation.goBack}
                footer={<PillButton variant="primary" label="Save" onPress={submitForm} />}>
                {isRunning && !isNew && (
                    <InlineNotice text="The running session keeps the rules that it started with. Changes apply from the next one." />
                )}
                <IdentityFields isNew={isNew} />
                <Column>
                    <TimingSection original={original} />
                    <DeferredMount>
                        <ProtectionSection />
                        <WindDownSection />
                        <WakeSection />
                        <SoundSection />
                        <PauseSection />
                        <TagSection />
                        <LockScreenSection />
                        {!isNew && (
                            <PillButton
                                variant="dangerLink"
                                icon="delete"
                                label="Delete routine"
                                onPress={confirmDelete}
                            />
                        )}
                    </DeferredMount>
                </Column>
            </ScreenShell>
        </FormProvider>
    );
};

export default RoutineEditorScreen;
