import React, { createContext, type PropsWithChildren, useContext } from 'react';
import { StatusBar } from 'react-native';
import { useAppSelector } from '../hooks/storeHooks';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../theme';

const PaletteContext = createContext(DARK_PALETTE);

export const PaletteProvider: React.FC<PropsWithChildren> = ({ children }) => {
    const isDark = useAppSelector(state => state.records.settings.theme === 'dark');
    return (
        <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            {children}
        </PaletteContext>
    );
};

export function usePalette(): Palette {
    return useContext(PaletteContext);
}
