import React, { useDeferredValue, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import CenteredMessage from '../../components/CenteredMessage';
import PendingContent from '../../components/PendingContent';
import PillButton from '../../components/PillButton';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import ScreenShell from '../../components/ScreenShell';
import type { HistoryFilter } from '../../domain/sessions/historyFilter';
import type { FinishedSession } from '../../domain/sessions/session';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { space } from '../../theme';
import { formatCount } from '../../utils/text';
import ExportButton from '../transfer/ExportButton';
import HistoryFilters from './HistoryFilters';
import SessionRow from './SessionRow';
import { type MonthSection, useHistoryPages } from './useHistoryPages';

const HistoryScreen: React.FC = () => {
    const navigation = useRootNavigation();
    const [type, setType] = useState<HistoryFilter['type']>('all');
    const [query, setQuery] = useState('');
    const pages = useHistoryPages(type, useDeferredValue(query));
    const isFiltered = type !== 'all' || query !== '';

    const actions = (
        <>
            <RoundButton
                icon="add"
                label="Add a sleep"
                color="accent"
                onPress={() => navigation.navigate('AddSleep')}
            />
            <ExportButton />
        </>
    );
    const emptyMessage = isFiltered ? (
        <CenteredMessage icon="search" title="No matching sessions" message="Try another word, or another type." />
    ) : (
        <CenteredMessage
            icon="history"
            title="Sessions you finish appear here"
            message="Start a routine from Home, or bring your history from another app.">
            <PillButton
                icon="import"
                label="Import history"
                onPress={() => navigation.navigate('Import', { kind: 'history' })}
            />
        </CenteredMessage>
    );

    return (
        <ScreenShell title="History" actions={actions} scrolls={false}>
            <SectionList
                sections={pages.sections}
                renderItem={renderSession}
                renderSectionHeader={renderMonthHeading}
                ListHeaderComponent={
                    <HistoryFilters type={type} query={query} onChangeType={setType} onChangeQuery={setQuery} />
                }
                ListEmptyComponent={pages.status === 'ready' ? emptyMessage : null}
                ListFooterComponent={
                    pages.status === 'ready' ? null : <PendingContent load={pages} subject="your history" />
                }
                onEndReached={pages.loadMore}
                initialNumToRender={6}
                maxToRenderPerBatch={5}
                windowSize={5}
                stickySectionHeadersEnabled={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
        </ScreenShell>
    );
};

function renderSession({ item }: { item: FinishedSession }): React.JSX.Element {
    return <SessionRow session={item} />;
}

function renderMonthHeading({ section }: { section: MonthSection }): React.JSX.Element {
    return (
        <Row wrap spread style={styles.month}>
            <AppText variant="bodyStrong" color="accent" role="heading">
                {section.title}
            </AppText>
            <AppText variant="caption" color="secondary">
                {formatCount(section.data.length, 'session')}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: space.md },

    month: { paddingVertical: space.sm },
});

export default HistoryScreen;
