import React, { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts the lower part of a screen in a later, interruptible render, so that its top appears first. */
const DeferredMount: React.FC<PropsWithChildren> = ({ children }) => (useDeferredValue(true, false) ? children : null);

export default DeferredMount;
