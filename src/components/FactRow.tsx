import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './Row';

interface FactRowProps {
    label: string;
    value: string;
}

const FactRow: React.FC<FactRowProps> = ({ label, value }) => (
    <Row accessible wrap spread style={styles.row}>
        <AppText color="secondary">{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
    </Row>
);

const styles = StyleSheet.create({
    row: { rowGap: 0 },
});

export default FactRow;
