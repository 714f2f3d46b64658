import React, { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import LineIcon from '../../../components/LineIcon';
import TouchTarget from '../../../components/TouchTarget';
import { space } from '../../../theme';

interface DisclosureProps {
    label: string;
    /** Called only while the disclosure is open. */
    renderContent: () => ReactNode;
}

/** A row at the foot of a card that opens its details. */
const Disclosure: React.FC<DisclosureProps> = ({ label, renderContent }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <View style={!isOpen && styles.closed}>
            <Divider />
            <TouchTarget aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
                <AppText variant="bodyStrong" color="accent">
                    {label}
                </AppText>
                <LineIcon name={isOpen ? 'collapse' : 'expand'} color="accent" size={18} />
            </TouchTarget>
            {isOpen && renderContent()}
        </View>
    );
};

const styles = StyleSheet.create({
    // The touch target already leaves space below its label.
    closed: { marginBottom: -space.sm },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});

export default Disclosure;
