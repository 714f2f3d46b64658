import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import LineIcon from './LineIcon';
import Row from './Row';

interface InlineNoticeProps {
    text: string;
    isWarning?: boolean;
}

const InlineNotice: React.FC<InlineNoticeProps> = ({ text, isWarning }) => {
    const color = isWarning ? 'caution' : 'secondary';
    return (
        <Row style={styles.notice}>
            <LineIcon name={isWarning ? 'warning' : 'info'} color={color} size={18} />
            <AppText variant="caption" color={color}>
                {text}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    notice: { alignItems: 'flex-start' },
});

export default InlineNotice;
