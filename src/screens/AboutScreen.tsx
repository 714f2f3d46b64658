import React from 'react';
import { version } from '../../app.json';
import AppMark from '../components/AppMark';
import AppText from '../components/AppText';
import BorderedCard from '../components/BorderedCard';
import Column from '../components/Column';
import ScreenShell from '../components/ScreenShell';
import { LOCAL_FIRST_PROMISE, NOT_MEDICAL, SHIELD_LIMITS } from '../constants/aboutText';
import type { RootScreenProps } from '../types/navigation';

const SECTIONS = [
    { icon: 'health', ...NOT_MEDICAL },
    { icon: 'lockScreen', ...LOCAL_FIRST_PROMISE },
    { icon: 'shield', ...SHIELD_LIMITS },
] as const;

const AboutScreen: React.FC<RootScreenProps<'About'>> = ({ navigation }) => (
    <ScreenShell title="About" onBack={navigation.goBack}>
        <Column centered gap="xs">
            <AppMark size={72} />
            <AppText variant="title">Dusklatch</AppText>
            <AppText color="secondary">Version {version}</AppText>
        </Column>
        {SECTIONS.map(({ icon, title, body }) => (
            <BorderedCard key={title} icon={icon} title={title}>
                <AppText color="secondary">{body}</AppText>
            </BorderedCard>
        ))}
    </ScreenShell>
);

export default AboutScreen;
