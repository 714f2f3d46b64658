import { useEffect, useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import type { InstalledApp, SelectionContent } from '../../device/AppCatalog';
import type { LoadState } from '../../types/loadState';

const EMPTY_SELECTION: SelectionContent = { packageNames: [], categories: [], domains: [] };

export interface SelectionListProps {
    /** Sorted by label. */
    apps: InstalledApp[];
    selection: SelectionContent;
    onChange: (fields: Partial<SelectionContent>) => void;
}

export interface SelectionDraft extends LoadState, Omit<SelectionListProps, 'onChange'> {
    isEdited: boolean;
    updateSelection: SelectionListProps['onChange'];
    /** Resolves with the new token. */
    saveSelection: (content: SelectionContent) => Promise<string>;
}

export function useSelectionDraft(currentToken: string | null): SelectionDraft {
    const { appCatalog } = useDevice();
    if (appCatalog === null) {
        throw new Error('useSelectionDraft requires device.appCatalog');
    }
    const [status, setStatus] = useState<LoadState['status']>('loading');
    const [apps, setApps] = useState<InstalledApp[]>([]);
    const [saved, setSaved] = useState(EMPTY_SELECTION);
    const [edited, setEdited] = useState<SelectionContent | null>(null);
    const selection = edited ?? saved;

    useEffect(() => {
        if (status === 'loading') {
            Promise.all([
                appCatalog.listApps(),
                currentToken === null ? null : appCatalog.readSelection(currentToken),
            ]).then(
                ([installedApps, content]) => {
                    setApps([...installedApps].sort((first, second) => first.label.localeCompare(second.label)));
                    setSaved(content ?? EMPTY_SELECTION);
                    setStatus('ready');
                },
                () => setStatus('failed'),
            );
        }
    }, [appCatalog, currentToken, status]);

    return {
        status,
        retry: () => setStatus('loading'),
        apps,
        selection,
        isEdited: edited !== null,
        updateSelection: fields => setEdited({ ...selection, ...fields }),
        saveSelection: content => appCatalog.saveSelection(content),
    };
}
