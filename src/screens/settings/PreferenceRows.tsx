import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import ChoiceChip from '../../components/ChoiceChip';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SettingRow from '../../components/SettingRow';
import SwitchRow from '../../components/SwitchRow';
import { NOISE_LABELS } from '../../constants/labels';
import type { Settings } from '../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatter } from '../../hooks/useTime';
import { updateSettings } from '../../store/actions/settingsActions';
import { selectHasNfc, selectMeasuresMotion } from '../../store/selectors';
import { space } from '../../theme';

const WEEK_START_DAYS = [6, 0, 1];

const PreferenceRows: React.FC = () => {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const askPermission = useAskPermission();
    const { formatWeekday } = useFormatter();
    const { theme, defaultNoise, weekStart } = useAppSelector(state => state.records.settings);
    const tagCount = useAppSelector(state => state.records.tags.length);
    const isMeasuringMotion = useAppSelector(selectMeasuresMotion);
    const hasNfc = useAppSelector(selectHasNfc);
    const saveSettings = (fields: Partial<Settings>): Promise<void> => dispatch(updateSettings(fields));

    const setMotionEnabled = async (isOn: boolean): Promise<void> =>
        saveSettings({ motionEnabled: isOn && (await askPermission('motion')) });

    return (
        <RowGroup title="Preferences">
            <SwitchRow
                icon="night"
                label="Dark theme"
                isOn={theme === 'dark'}
                onChange={isDark => saveSettings({ theme: isDark ? 'dark' : 'light' })}
            />
            {(hasNfc || tagCount > 0) && (
                <SettingRow
                    icon="tag"
                    label="Tags"
                    description={tagCount === 0 ? 'None linked' : `${tagCount} linked`}
                    onPress={() => navigation.navigate('Tags')}
                />
            )}
            <SwitchRow
                icon="motion"
                label="Count phone movements"
                description="During night sessions"
                isOn={isMeasuringMotion}
                onChange={setMotionEnabled}
            />
            <Column style={styles.choice}>
                <AppText variant="bodyStrong">Default white noise</AppText>
                <ChoiceGroup
                    label="Default white noise"
                    options={NOISE_LABELS}
                    value={defaultNoise}
                    onChange={sound => saveSettings({ defaultNoise: sound })}
                />
            </Column>
            <Column style={styles.choice}>
                <AppText variant="bodyStrong">Week starts on</AppText>
                <Row role="radiogroup" aria-label="Week starts on" gap="xs" wrap>
                    {WEEK_START_DAYS.map(weekday => (
                        <ChoiceChip
                            key={weekday}
                            role="radio"
                            label={formatWeekday(weekday, 'weekdayLong')}
                            isSelected={weekday === weekStart}
                            onPress={() => saveSettings({ weekStart: weekday })}
                        />
                    ))}
                </Row>
            </Column>
        </RowGroup>
    );
};

const styles = StyleSheet.create({
    choice: { paddingVertical: space.sm },
});

export default PreferenceRows;
