import React from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';

const Divider: React.FC = () => <View style={[styles.line, { backgroundColor: usePalette().colors.border }]} />;

const styles = StyleSheet.create({
    line: { height: 1 },
});

export default Divider;
