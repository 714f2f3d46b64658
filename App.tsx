import React, { useEffect } from 'react';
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
import { type AppStore, createAppStore } from './src/store/createStore';

interface AppProps {
    /** One per process. */
    device: Device;
}

// Android recreates the activity, and with it this component, while the process and its noise carry on.
const storesByDevice = new WeakMap<Device, AppStore>();

function getStore(device: Device): AppStore {
    const store = storesByDevice.get(device) ?? createAppStore(device);
    storesByDevice.set(device, store);
    return store;
}

const App: React.FC<AppProps> = ({ device }) => {
    const store = getStore(device);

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
