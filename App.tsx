import React, { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import DialogHost from './src/components/DialogHost';
import ScanDialog from './src/components/ScanDialog';
import ToastHost from './src/components/ToastHost';
import { DeviceContext } from './src/context/DeviceContext';
import { PaletteProvider } from './src/context/PaletteContext';
import type { Device } from './src/device/Device';
import RootStack from './src/navigation/RootStack';
import { launchApp, subscribeToDevice } from './src/store/actions/lifecycleActions';
import { createAppStore } from './src/store/createStore';

interface AppProps {
    /** Must not change while the app is mounted. */
    device: Device;
}

const App: React.FC<AppProps> = ({ device }) => {
    const [store] = useState(() => createAppStore(device));

    useEffect(() => {
        store.dispatch(launchApp());
        return store.dispatch(subscribeToDevice());
    }, [store]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <DeviceContext value={device}>
                    <StoreProvider store={store}>
                        <PaletteProvider>
                            <ToastHost>
                                <DialogHost>
                                    <RootStack />
                                    <ScanDialog />
                                </DialogHost>
                            </ToastHost>
                        </PaletteProvider>
                    </StoreProvider>
                </DeviceContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
