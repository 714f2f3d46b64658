import React from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import ChoiceGroup from '../../components/ChoiceGroup';
import { formatTotal } from '../../constants/transferText';
import type { DateOrder } from '../../domain/transfer/dateCells';
import type { AmbiguousDate } from '../../domain/transfer/dateOrder';
import { useFormatter } from '../../hooks/useTime';

interface DateOrderCardProps {
    date: AmbiguousDate;
    value: DateOrder | null;
    onChange: (dateOrder: DateOrder) => unknown;
}

const DateOrderCard: React.FC<DateOrderCardProps> = ({ date: { line, text, readings }, value, onChange }) => {
    const { formatDate } = useFormatter();
    const options = {
        dayFirst: formatDate(readings.dayFirst, 'dayMonth'),
        monthFirst: formatDate(readings.monthFirst, 'dayMonth'),
    };
    return (
        <BorderedCard icon="calendar" title="Day or month first?" borderColor={value === null ? 'accent' : 'border'}>
            <AppText color="secondary">
                The dates in this file read both ways. Which day is <AppText variant="bodyStrong">{text}</AppText>, on
                line {formatTotal(line)}?
            </AppText>
            <ChoiceGroup label={`The date ${text}`} options={options} value={value} onChange={onChange} />
        </BorderedCard>
    );
};

export default DateOrderCard;
