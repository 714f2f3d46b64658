import React, { createContext, type PropsWithChildren, useContext, useEffect } from 'react';
import { useAppSelector } from '../hooks/storeHooks';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../theme';
import { useDevice } from './DeviceContext';

const PaletteContext = createContext(DARK_PALETTE);

export const PaletteProvider: React.FC<PropsWithChildren> = ({ children }) => {
    const isDark = useAppSelector(state => state.records.settings.theme === 'dark');
    const { system } = useDevice();
    useEffect(() => system.setColorScheme(isDark ? 'dark' : 'light'), [system, isDark]);

    return <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>{children}</PaletteContext>;
};

export function usePalette(): Palette {
    return useContext(PaletteContext);
}
