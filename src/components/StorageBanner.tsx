import React from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { refreshApp } from '../store/actions/lifecycleActions';
import { appStateChanged } from '../store/slices/appSlice';
import { space } from '../theme';
import { formatCount } from '../utils/text';
import Column from './Column';
import InlineNotice from './InlineNotice';
import PillButton from './PillButton';
import Row from './Row';

/** Tells the user about a write that is waiting to be retried, or about stored records that were set aside. */
const StorageBanner: React.FC = () => {
    const dispatch = useAppDispatch();
    const { colors } = usePalette();
    const hasUnsavedChanges = useAppSelector(state => state.app.hasUnsavedChanges);
    const setAsideCount = useAppSelector(state => state.app.setAsideCount);
    const isShown = hasUnsavedChanges || setAsideCount > 0;
    const text = hasUnsavedChanges
        ? "Your latest session isn't saved yet. Dusklatch keeps trying. The phone may be out of space."
        : `${formatCount(setAsideCount, 'damaged record')} couldn't be read and had to be set aside. Everything else is here.`;
    useAnnouncement(isShown ? text : undefined);
    if (!isShown) {
        return null;
    }
    return (
        <Row role="alert" style={[styles.banner, { backgroundColor: colors.card, borderBottomColor: colors.caution }]}>
            <Column fill>
                <InlineNotice isWarning text={text} />
            </Column>
            {hasUnsavedChanges ? (
                <PillButton variant="link" label="Retry" onPress={() => dispatch(refreshApp())} />
            ) : (
                <PillButton
                    variant="link"
                    label="Dismiss"
                    onPress={() => dispatch(appStateChanged({ setAsideCount: 0 }))}
                />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    banner: { borderBottomWidth: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
});

export default StorageBanner;
