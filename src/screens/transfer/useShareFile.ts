import { describeFileError } from '../../constants/transferText';
import { FileError } from '../../domain/transfer/problems';
import type { ReportProgress } from '../../domain/transfer/progress';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useDialogs } from '../../hooks/useDialogs';
import type { AppThunk } from '../../store/createStore';
import { useProgress } from './useProgress';

export type ShareAction = (onProgress: ReportProgress) => AppThunk;

/** Runs an action that writes a file and opens the share sheet. `fraction` is null while it is not running. */
export function useShareFile(action: ShareAction): { fraction: number | null; shareFile(): Promise<void> } {
    const dispatch = useAppDispatch();
    const { askConfirmation } = useDialogs();
    const { fraction, trackJob } = useProgress();

    const shareFile = async (): Promise<void> => {
        try {
            await trackJob(onProgress => dispatch(action(onProgress)));
        } catch (error) {
            if (!(error instanceof FileError)) {
                throw error;
            }
            await askConfirmation({ ...describeFileError(error), confirmLabel: 'OK', cancelLabel: null });
        }
    };

    return { fraction, shareFile };
}
