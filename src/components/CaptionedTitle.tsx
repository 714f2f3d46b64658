import React from 'react';
import AppText from './AppText';
import Column from './Column';

interface CaptionedTitleProps {
    title: string;
    caption: string;
    variant?: 'heading' | 'bodyStrong';
}

/** A title over a line of secondary text. Takes the free width of the row that it is in. */
const CaptionedTitle: React.FC<CaptionedTitleProps> = ({ title, caption, variant = 'bodyStrong' }) => (
    <Column gap="none" fill>
        <AppText variant={variant}>{title}</AppText>
        <AppText variant="caption" color="secondary">
            {caption}
        </AppText>
    </Column>
);

export default CaptionedTitle;
