import React from 'react';
import type { AuthorizationState } from '../../src/domain/guard/authorization';
import type { PermissionName } from '../phone/permissions';
import SystemDialog from './SystemDialog';

interface PermissionAlertProps {
    name: PermissionName;
    onAnswer: (answer: AuthorizationState) => void;
}

const REQUESTS: Record<PermissionName, string> = {
    'Screen time': 'access Screen Time',
    'Usage access': 'see how you use other apps',
    Notifications: 'send you notifications',
    Alarms: 'schedule alarms',
    Calendar: 'add events to your calendar',
    Health: 'read your sleep, heart and breathing data',
    Motion: 'access your motion activity',
};

const PermissionAlert: React.FC<PermissionAlertProps> = ({ name, onAnswer }) => (
    <SystemDialog name={`${name} permission`} variant="alert">
        <h2>Allow Dusklatch to {REQUESTS[name]}?</h2>
        <p>You can change this later in system settings.</p>
        <div className="alert-actions">
            <button onClick={() => onAnswer('denied')}>Don't allow</button>
            <button onClick={() => onAnswer('authorized')}>Allow</button>
        </div>
    </SystemDialog>
);

export default PermissionAlert;
