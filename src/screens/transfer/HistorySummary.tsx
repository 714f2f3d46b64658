import React from 'react';
import AppText from '../../components/AppText';
import BorderedCard from '../../components/BorderedCard';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import InlineNotice from '../../components/InlineNotice';
import { formatTotal, formatTotalOf } from '../../constants/transferText';
import type { DateOrder } from '../../domain/transfer/dateCells';
import type { HistoryPreview } from '../../store/actions/importActions';
import DateOrderCard from './DateOrderCard';
import NewSessionsCard from './NewSessionsCard';
import SkippedRowsSection from './SkippedRowsSection';

interface HistorySummaryProps {
    preview: HistoryPreview;
    onDateOrderChange: (dateOrder: DateOrder) => unknown;
}

const HistorySummary: React.FC<HistorySummaryProps> = ({ preview, onDateOrderChange }) => {
    const { fileName, table, ambiguousDate, reading } = preview;
    const plan = reading?.plan;
    return (
        <>
            <BorderedCard icon="import" title={table.format.appName}>
                <AppText variant="caption" color="secondary">
                    {fileName} · {formatTotalOf(table.rows.length, 'row')}
                </AppText>
                {plan && (
                    <>
                        <Divider />
                        <FactRow label="To add" value={formatTotal(plan.added.length)} />
                        <FactRow label="Already there" value={formatTotal(plan.existingCount)} />
                        <FactRow label="Skipped" value={formatTotal(plan.skipped.length)} />
                    </>
                )}
            </BorderedCard>
            {ambiguousDate && (
                <DateOrderCard date={ambiguousDate} value={reading?.dateOrder ?? null} onChange={onDateOrderChange} />
            )}
            {plan && (
                <>
                    {plan.added.length === 0 && <InlineNotice text="This file has nothing new to add." />}
                    <SkippedRowsSection key={plan.skipped.length} rows={plan.skipped} />
                    <NewSessionsCard sessions={plan.added} />
                </>
            )}
        </>
    );
};

export default HistorySummary;
