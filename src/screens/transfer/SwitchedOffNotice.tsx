import React from 'react';
import InlineNotice from '../../components/InlineNotice';

interface SwitchedOffNoticeProps {
    routineNames: string[];
}

const SwitchedOffNotice: React.FC<SwitchedOffNoticeProps> = ({ routineNames }) =>
    routineNames.length > 0 && (
        <InlineNotice
            isWarning
            text={`Added switched off, so that your running session isn't cut short: ${routineNames.join(', ')}.`}
        />
    );

export default SwitchedOffNotice;
