import React from 'react';
import AppText from '../../components/AppText';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import { formatPeriod, PERIOD_LABELS } from '../../constants/insightsText';
import { getPeriod, type PeriodKind } from '../../domain/insights/period';
import { useFormatter, useToday } from '../../hooks/useTime';

export interface PeriodChoice {
    kind: PeriodKind;
    /** 0 is the current period, and -1 the one before. */
    offset: number;
}

interface PeriodPickerProps {
    choice: PeriodChoice;
    onChange: (choice: PeriodChoice) => void;
}

const PeriodPicker: React.FC<PeriodPickerProps> = ({ choice: { kind, offset }, onChange }) => {
    const formatter = useFormatter();
    const today = useToday();
    return (
        <Column>
            <ChoiceGroup
                label="Period"
                options={PERIOD_LABELS}
                value={kind}
                onChange={nextKind => onChange({ kind: nextKind, offset: 0 })}
            />
            <Row spread gap="xs">
                <RoundButton
                    icon="back"
                    label={`Previous ${kind}`}
                    onPress={() => onChange({ kind, offset: offset - 1 })}
                />
                <AppText variant="heading" role="heading" aria-live="polite" centered>
                    {formatPeriod(getPeriod(kind, today, offset), today, formatter)}
                </AppText>
                <RoundButton
                    icon="forward"
                    label={`Next ${kind}`}
                    disabled={offset === 0}
                    onPress={() => onChange({ kind, offset: offset + 1 })}
                />
            </Row>
        </Column>
    );
};

export default React.memo(PeriodPicker);
