export interface LoadState {
    status: 'loading' | 'ready' | 'failed';
    retry: () => void;
}
