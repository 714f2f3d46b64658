import React from 'react';
import { StyleSheet } from 'react-native';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import SearchField from '../../components/SearchField';
import { SESSION_TYPE_LABELS } from '../../constants/labels';
import type { HistoryFilter } from '../../domain/sessions/historyFilter';
import { space } from '../../theme';

const TYPE_FILTER_LABELS = { all: 'All', ...SESSION_TYPE_LABELS };

interface HistoryFiltersProps extends HistoryFilter {
    onChangeType: (type: HistoryFilter['type']) => void;
    onChangeQuery: (query: string) => void;
}

const HistoryFilters: React.FC<HistoryFiltersProps> = ({ type, query, onChangeType, onChangeQuery }) => (
    <Column style={styles.filters}>
        <SearchField label="Search notes" value={query} onChange={onChangeQuery} />
        <ChoiceGroup label="Filter by type" options={TYPE_FILTER_LABELS} value={type} onChange={onChangeType} />
    </Column>
);

const styles = StyleSheet.create({
    filters: { marginBottom: space.sm },
});

export default React.memo(HistoryFilters);
