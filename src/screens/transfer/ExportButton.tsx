import React from 'react';
import RoundButton from '../../components/RoundButton';
import { exportCsv } from '../../store/actions/exportActions';
import { MIN_TOUCH_TARGET } from '../../theme';
import ProgressTrack from './ProgressTrack';
import { useShareFile } from './useShareFile';

const ExportButton: React.FC = () => {
    const { fraction, shareFile } = useShareFile(exportCsv);
    // A short export never gets past 0, so its button stays in place.
    return fraction ? (
        <ProgressTrack label="Export CSV" fraction={fraction} minWidth={MIN_TOUCH_TARGET} />
    ) : (
        <RoundButton icon="export" label="Export CSV" color="accent" onPress={shareFile} />
    );
};

export default ExportButton;
