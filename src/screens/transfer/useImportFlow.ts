import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import type { DateOrder } from '../../domain/transfer/dateCells';
import { FileError } from '../../domain/transfer/problems';
import type { ReportProgress } from '../../domain/transfer/progress';
import type { RestorePlan } from '../../domain/transfer/restorePlan';
import { useAppDispatch } from '../../hooks/storeHooks';
import { restoreBackup } from '../../store/actions/backupActions';
import {
    applyDateOrder,
    type FilePreview,
    type HistoryPreview,
    importHistory,
    previewFile,
} from '../../store/actions/importActions';
import { useProgress } from './useProgress';

export type ImportStep =
    | { kind: 'intro' }
    | { kind: 'refused'; error: FileError }
    | FilePreview
    | { kind: 'imported'; addedCount: number }
    | { kind: 'restored'; plan: RestorePlan };

export interface ImportFlow {
    step: ImportStep;
    /** Set while the next step is being worked out. */
    job: { title: string; fraction: number } | null;
    chooseFile(): Promise<void>;
    chooseDateOrder(preview: HistoryPreview, dateOrder: DateOrder): Promise<void>;
    /** Rejects when the save fails, and leaves the preview in place for another try. */
    savePreview(preview: FilePreview): Promise<void>;
}

export function useImportFlow(): ImportFlow {
    const dispatch = useAppDispatch();
    const { files } = useDevice();
    const { fraction, trackJob } = useProgress();
    const [step, setStep] = useState<ImportStep>({ kind: 'intro' });
    const [jobTitle, setJobTitle] = useState('');

    const runStep = (title: string, getNextStep: (onProgress: ReportProgress) => Promise<ImportStep>) => {
        setJobTitle(title);
        return trackJob(async onProgress => {
            try {
                setStep(await getNextStep(onProgress));
            } catch (error) {
                if (!(error instanceof FileError)) {
                    throw error;
                }
                setStep({ kind: 'refused', error });
            }
        });
    };

    return {
        step,
        job: fraction === null ? null : { title: jobTitle, fraction },
        chooseFile: async () => {
            const file = await files.pickFile();
            if (file) {
                await runStep('Reading your file', onProgress => dispatch(previewFile(file, onProgress)));
            }
        },
        chooseDateOrder: (preview, dateOrder) =>
            runStep('Reading the dates', onProgress => dispatch(applyDateOrder(preview, dateOrder, onProgress))),
        savePreview: preview =>
            runStep('Saving', async onProgress => {
                if (preview.kind === 'backup') {
                    return { kind: 'restored', plan: await dispatch(restoreBackup(preview.backup, onProgress)) };
                }
                if (preview.reading === null) {
                    return preview;
                }
                const { added } = await dispatch(importHistory(preview.table, preview.reading.dateOrder, onProgress));
                return { kind: 'imported', addedCount: added.length };
            }),
    };
}
