import React from 'react';
import { View } from 'react-native';
import { SHIELD_STATUS_LABELS } from '../constants/sessionText';
import type { ShieldStatus } from '../domain/guard/shieldStatus';
import { useAppSelector } from '../hooks/storeHooks';
import { selectShieldStatus } from '../store/selectors';
import type { TextColor } from '../theme';
import type { LineIconName } from './LineIcon';
import StatusChip from './StatusChip';

const OFF_BY_CHOICE = { color: 'secondary', icon: 'shieldOff' } as const;
const OFF_BY_FAULT = { color: 'caution', icon: 'warning' } as const;
const PENDING = { color: 'secondary', icon: 'shield' } as const;

const STATUS_STYLES: Record<ShieldStatus, { color: TextColor; icon: LineIconName }> = {
    on: { color: 'positive', icon: 'shieldOn' },
    checking: PENDING,
    windDown: PENDING,
    notProtected: OFF_BY_CHOICE,
    paused: OFF_BY_CHOICE,
    unlocked: OFF_BY_CHOICE,
    noAccess: OFF_BY_FAULT,
    noSelection: OFF_BY_FAULT,
    selectionLost: OFF_BY_FAULT,
    failed: OFF_BY_FAULT,
    liftFailed: OFF_BY_FAULT,
};

/** States whether the live session's shield is up, and why not. */
const ShieldChip: React.FC = () => {
    const status = useAppSelector(selectShieldStatus);
    return (
        <View role="status" aria-live="polite">
            {status && <StatusChip label={SHIELD_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />}
        </View>
    );
};

export default ShieldChip;
