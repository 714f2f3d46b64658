import { useIsFocused } from '@react-navigation/native';
import type React from 'react';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { appStateChanged } from '../store/slices/appSlice';

/** Opens Active Session after the shield's unlock button, and Session Complete after a session ended by itself. */
const SessionRedirects: React.FC = () => {
    const dispatch = useAppDispatch();
    const navigation = useRootNavigation();
    const areTabsShowing = useIsFocused();
    const isHandoverPending = useAppSelector(state => state.app.isHandoverPending);
    const sessionToReview = useAppSelector(({ records: { scheduler } }) =>
        scheduler.reviewPending ? scheduler.lastFinished : null,
    );

    useEffect(() => {
        if (isHandoverPending) {
            navigation.navigate('ActiveSession', undefined, { pop: true });
            dispatch(appStateChanged({ isHandoverPending: false }));
        } else if (sessionToReview && areTabsShowing && navigation.isFocused()) {
            navigation.navigate('SessionComplete', sessionToReview);
        }
    }, [dispatch, navigation, isHandoverPending, sessionToReview, areTabsShowing]);

    return null;
};

export default SessionRedirects;
