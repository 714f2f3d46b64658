import React from 'react';
import { Text } from 'react-native';
import type { Device } from './src/device/Device';

interface AppProps {
    device: Device;
}

const App: React.FC<AppProps> = () => <Text>Dusklatch</Text>;

export default App;
