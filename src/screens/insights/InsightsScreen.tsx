import React, { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import ScreenShell from '../../components/ScreenShell';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { refreshHealth } from '../../store/actions/healthActions';
import { space } from '../../theme';
import HealthCard from './HealthCard';
import PeriodOverview from './PeriodOverview';
import ScreenTimeSection from './ScreenTimeSection';
import { useRefreshedLoad } from './useRefreshedLoad';

const InsightsScreen: React.FC = () => {
    const dispatch = useAppDispatch();
    const isHealthConnected = useAppSelector(state => state.records.settings.healthConnected);
    const healthLoad = useRefreshedLoad(
        useCallback(async () => {
            if (isHealthConnected) {
                await dispatch(refreshHealth());
            }
        }, [dispatch, isHealthConnected]),
    );
    return (
        <ScreenShell title="Insights">
            <PeriodOverview>
                <AppText variant="bodyStrong" color="accent" role="heading" style={styles.groupTitle}>
                    From your phone
                </AppText>
                <ScreenTimeSection />
                <HealthCard load={healthLoad} />
            </PeriodOverview>
        </ScreenShell>
    );
};

const styles = StyleSheet.create({
    groupTitle: { marginTop: space.sm },
});

export default InsightsScreen;
