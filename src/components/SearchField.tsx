import React from 'react';
import { StyleSheet, View } from 'react-native';
import { fontSize, MIN_TOUCH_TARGET, space } from '../theme';
import LineIcon from './LineIcon';
import RoundButton from './RoundButton';
import TextBox from './TextBox';

interface SearchFieldProps {
    label: string;
    value: string;
    onChange: (value: string) => void;
}

const SearchField: React.FC<SearchFieldProps> = ({ label, value, onChange }) => (
    <View style={styles.container}>
        <TextBox
            role="searchbox"
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.input}
        />
        <View style={styles.icon}>
            <LineIcon name="search" color="secondary" size={20} />
        </View>
        {value !== '' && (
            <View style={styles.clear}>
                <RoundButton icon="close" label="Clear search" color="secondary" onPress={() => onChange('')} />
            </View>
        )}
    </View>
);

const styles = StyleSheet.create({
    container: { justifyContent: 'center' },
    input: { fontSize: fontSize.body, paddingLeft: space.sm + space.xl, paddingRight: MIN_TOUCH_TARGET },
    icon: { position: 'absolute', left: space.sm, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 0 },
});

export default SearchField;
