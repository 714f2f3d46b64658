import React from 'react';
import { View } from 'react-native';
import Column from '../../../components/Column';
import FactRow from '../../../components/FactRow';

export interface Fact {
    label: string;
    value: string;
}

interface FactListProps {
    /** Read by screen readers only. */
    label: string;
    facts: Fact[];
}

const FactList: React.FC<FactListProps> = ({ label, facts }) => (
    <Column role="list" aria-label={label}>
        {facts.map(fact => (
            <View key={fact.label} role="listitem">
                <FactRow {...fact} />
            </View>
        ))}
    </Column>
);

export default FactList;
