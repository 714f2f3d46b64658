import { useEffect, useRef, useState } from 'react';
import type { ReportProgress } from '../../domain/transfer/progress';
import { ActionError } from '../../store/ActionError';

/** How long work may hold the JavaScript thread before touches and rendering get a turn. */
const TIME_SLICE_MS = 40;

export interface ProgressTracker {
    /** 0 to 1. Null while nothing runs. */
    fraction: number | null;
    /** Rejects with `cancelled` at the job's next report once the component has unmounted. */
    trackJob<Result>(job: (onProgress: ReportProgress) => Promise<Result>): Promise<Result>;
}

export function useProgress(): ProgressTracker {
    const [fraction, setFraction] = useState<number | null>(null);
    const isMounted = useRef(true);
    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);

    const trackJob: ProgressTracker['trackJob'] = job => {
        let sliceStart = Date.now();
        const onProgress: ReportProgress = async completedFraction => {
            if (Date.now() - sliceStart >= TIME_SLICE_MS) {
                setFraction(completedFraction);
                await new Promise<void>(resolve => setTimeout(resolve, 0));
                sliceStart = Date.now();
            }
            if (!isMounted.current) {
                throw new ActionError('cancelled');
            }
        };
        setFraction(0);
        return job(onProgress).finally(() => setFraction(null));
    };

    return { fraction, trackJob };
}
