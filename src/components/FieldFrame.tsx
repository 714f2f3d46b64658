import React, { type PropsWithChildren } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Column from './Column';

export interface FieldText {
    label: string;
    hint?: string;
    /** Replaces the hint. */
    error?: string;
}

/** A label above a control, and its hint or error below. */
const FieldFrame: React.FC<PropsWithChildren<FieldText>> = ({ label, hint, error, children }) => {
    useAnnouncement(error && `${label}: ${error}`);
    return (
        <Column gap="xs">
            <AppText variant="captionStrong" color="secondary">
                {label}
            </AppText>
            {children}
            {error !== undefined && (
                <AppText role="alert" variant="captionStrong" color="caution">
                    {error}
                </AppText>
            )}
            {error === undefined && hint !== undefined && (
                <AppText variant="caption" color="secondary">
                    {hint}
                </AppText>
            )}
        </Column>
    );
};

export default FieldFrame;
