import React, { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts content that starts off screen in a later, interruptible render, so that what is on screen appears first. */
const DeferredMount: React.FC<PropsWithChildren> = ({ children }) => (useDeferredValue(true, false) ? children : null);

export default DeferredMount;
