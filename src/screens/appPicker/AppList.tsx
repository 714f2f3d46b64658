import React, { type ReactNode, useState } from 'react';
import { FlatList, Image, StyleSheet } from 'react-native';
import CenteredMessage from '../../components/CenteredMessage';
import CheckboxRow from '../../components/CheckboxRow';
import Column from '../../components/Column';
import LineIcon from '../../components/LineIcon';
import SearchField from '../../components/SearchField';
import { APP_CATEGORY_LABELS } from '../../constants/labels';
import type { InstalledApp } from '../../device/AppCatalog';
import { radius, space } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import type { SelectionListProps } from './useSelectionDraft';

const ICON_SIZE = 36;

interface AppListProps extends SelectionListProps {
    /** Scrolls with the list. */
    header: ReactNode;
}

const AppList: React.FC<AppListProps> = ({ apps, selection, onChange, header }) => {
    const [query, setQuery] = useState('');
    const matches = apps.filter(({ label }) => label.toLowerCase().includes(query.trim().toLowerCase()));

    const renderApp = ({
        item: { packageName, label, category, iconUri },
    }: {
        item: InstalledApp;
    }): React.JSX.Element => (
        <CheckboxRow
            label={label}
            description={
                selection.categories.includes(category)
                    ? `Already shielded with ${APP_CATEGORY_LABELS[category]}`
                    : undefined
            }
            leading={
                iconUri ? (
                    <Image aria-hidden source={{ uri: iconUri }} style={styles.icon} />
                ) : (
                    <LineIcon name="apps" color="secondary" size={ICON_SIZE} />
                )
            }
            isChecked={selection.packageNames.includes(packageName)}
            onPress={() => onChange({ packageNames: toggleItem(selection.packageNames, packageName) })}
        />
    );

    return (
        <FlatList
            data={matches}
            keyExtractor={({ packageName }) => packageName}
            renderItem={renderApp}
            ListHeaderComponent={
                <Column gap="md" style={styles.header}>
                    {header}
                    <SearchField label="Search apps" value={query} onChange={setQuery} />
                </Column>
            }
            ListEmptyComponent={
                <CenteredMessage
                    icon="search"
                    title="No matching apps"
                    message="The phone, clock and Settings are never shielded, so they are not listed."
                />
            }
            initialNumToRender={14}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: space.md, gap: space.xs },
    header: { marginBottom: space.sm },
    icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radius.md },
});

export default AppList;
