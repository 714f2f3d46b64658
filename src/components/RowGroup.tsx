import React, { Children, Fragment, type PropsWithChildren } from 'react';
import AppText from './AppText';
import Column from './Column';
import Divider from './Divider';

interface RowGroupProps extends PropsWithChildren {
    title: string;
}

/** Flat rows under a heading, with a rule below each. */
const RowGroup: React.FC<RowGroupProps> = ({ title, children }) => (
    <Column gap="xs">
        <AppText variant="bodyStrong" color="accent" role="heading">
            {title}
        </AppText>
        {Children.map(children, row =>
            row ? (
                <Fragment>
                    {row}
                    <Divider />
                </Fragment>
            ) : null,
        )}
    </Column>
);

export default RowGroup;
