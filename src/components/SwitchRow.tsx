import React from 'react';
import SettingRow, { type RowText } from './SettingRow';
import SwitchTrack from './SwitchTrack';

interface SwitchRowProps extends RowText {
    isOn: boolean;
    onChange: (isOn: boolean) => unknown;
}

const SwitchRow: React.FC<SwitchRowProps> = ({ isOn, onChange, ...rowText }) => (
    <SettingRow
        {...rowText}
        role="switch"
        isChecked={isOn}
        onPress={() => onChange(!isOn)}
        trailing={<SwitchTrack isOn={isOn} />}
    />
);

export default SwitchRow;
