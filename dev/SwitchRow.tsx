import React from 'react';

export interface SwitchRowProps {
    label: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

const SwitchRow: React.FC<SwitchRowProps> = ({ label, isOn, onChange }) => (
    <label className="row">
        <span>{label}</span>
        <input type="checkbox" role="switch" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
);

export default SwitchRow;
