import React, { type ReactNode } from 'react';
import InlineNotice from '../../components/InlineNotice';
import type { FinishedSession } from '../../domain/sessions/session';
import { getSessionZone, getSleep, toSleepTimes } from '../../domain/sessions/sleep';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useZone } from '../../hooks/useTime';
import { correctSleep } from '../../store/actions/sleepActions';
import type { RootScreenProps } from '../../types/navigation';
import SessionLoader from './SessionLoader';
import SleepForm from './SleepForm';

const TITLE = 'Correct sleep';

const CorrectSleepScreen: React.FC<RootScreenProps<'CorrectSleep'>> = ({ route }) => {
    const dispatch = useAppDispatch();
    const currentZone = useZone();

    const renderForm = (session: FinishedSession): ReactNode => {
        const zone = getSessionZone(session, currentZone);
        const sleep = getSleep(session) ?? { start: session.actualStart, end: session.end };
        return (
            <SleepForm
                title={TITLE}
                initialTimes={toSleepTimes(sleep, zone)}
                zone={zone}
                onSave={times => dispatch(correctSleep(route.params, times))}>
                <InlineNotice text="This changes your sleep figures. The protection record stays as it happened." />
            </SleepForm>
        );
    };

    return (
        <SessionLoader title={TITLE} sessionRef={route.params}>
            {renderForm}
        </SessionLoader>
    );
};

export default CorrectSleepScreen;
