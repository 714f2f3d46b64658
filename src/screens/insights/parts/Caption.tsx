import React, { type PropsWithChildren } from 'react';
import AppText from '../../../components/AppText';

const Caption: React.FC<PropsWithChildren> = ({ children }) => (
    <AppText variant="caption" color="secondary">
        {children}
    </AppText>
);

export default Caption;
