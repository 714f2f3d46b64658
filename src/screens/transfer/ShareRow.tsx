import React from 'react';
import SettingRow, { type RowText } from '../../components/SettingRow';
import { MIN_TOUCH_TARGET } from '../../theme';
import ProgressTrack from './ProgressTrack';
import { type ShareAction, useShareFile } from './useShareFile';

interface ShareRowProps extends RowText {
    action: ShareAction;
}

/** A settings row that writes a file, and shows its progress in place of the chevron. */
const ShareRow: React.FC<ShareRowProps> = ({ action, ...rowText }) => {
    const { fraction, shareFile } = useShareFile(action);
    const progress = fraction ? (
        <ProgressTrack label={rowText.label} fraction={fraction} minWidth={MIN_TOUCH_TARGET} />
    ) : null;
    return <SettingRow {...rowText} trailing={progress} onPress={shareFile} />;
};

export default ShareRow;
