import React from 'react';
import BorderedCard from '../../components/BorderedCard';
import CenteredMessage from '../../components/CenteredMessage';
import CaptionedTitle from '../../components/CaptionedTitle';
import LineIcon from '../../components/LineIcon';
import Row from '../../components/Row';
import { BACKUP_CONTENTS, IMPORT_SOURCES } from '../../constants/transferText';

const INTROS = {
    history: {
        icon: 'import',
        title: 'Bring your history along',
        message: "Choose a file from one of these apps. You'll see what it holds before anything is added.",
        items: IMPORT_SOURCES,
    },
    backup: {
        icon: 'restore',
        title: 'Pick up where you left off',
        message: 'Choose a Dusklatch backup. It adds what is missing from this phone, and deletes nothing.',
        items: BACKUP_CONTENTS,
    },
} as const;

interface ImportIntroProps {
    kind: keyof typeof INTROS;
}

const ImportIntro: React.FC<ImportIntroProps> = ({ kind }) => {
    const { items, ...heading } = INTROS[kind];
    return (
        <>
            <CenteredMessage {...heading} />
            <BorderedCard>
                {items.map(({ icon, name, description }) => (
                    <Row key={name} accessible gap="md">
                        <LineIcon name={icon} color="secondary" />
                        <CaptionedTitle title={name} caption={description} />
                    </Row>
                ))}
            </BorderedCard>
        </>
    );
};

export default ImportIntro;
