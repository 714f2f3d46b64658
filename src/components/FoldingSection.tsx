import React, { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import BorderedCard from './BorderedCard';
import CaptionedTitle from './CaptionedTitle';
import Column from './Column';
import LineIcon, { type LineIconName } from './LineIcon';
import TouchTarget from './TouchTarget';

export interface FoldingSectionProps extends PropsWithChildren {
    icon: LineIconName;
    title: string;
    /** The section's value in one line. */
    summary: string;
    startsOpen?: boolean;
    /** Opens the section, and keeps it open until the error is fixed. */
    hasError?: boolean;
}

const FoldingSection: React.FC<FoldingSectionProps> = ({
    icon,
    title,
    summary,
    startsOpen = false,
    hasError,
    children,
}) => {
    const [isOpen, setIsOpen] = useState(startsOpen);
    if (hasError && !isOpen) {
        setIsOpen(true);
    }
    return (
        <BorderedCard borderColor={hasError ? 'caution' : 'border'} style={styles.card}>
            <TouchTarget aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
                <LineIcon name={icon} color="accent" />
                <CaptionedTitle variant="heading" title={title} caption={summary} />
                <LineIcon name={isOpen ? 'collapse' : 'expand'} color="secondary" />
            </TouchTarget>
            {isOpen && (
                <Column gap="md" style={styles.body}>
                    {children}
                </Column>
            )}
        </BorderedCard>
    );
};

const styles = StyleSheet.create({
    card: { padding: 0, gap: space.xs },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    body: { paddingHorizontal: space.md, paddingBottom: space.md },
});

export default FoldingSection;
