import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface CrashBoundaryProps extends PropsWithChildren {
    renderFallback: (retry: () => void) => ReactNode;
}

interface CrashBoundaryState {
    hasCrashed: boolean;
}

class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
    state: CrashBoundaryState = { hasCrashed: false };

    static getDerivedStateFromError(): CrashBoundaryState {
        return { hasCrashed: true };
    }

    render(): ReactNode {
        return this.state.hasCrashed
            ? this.props.renderFallback(() => this.setState({ hasCrashed: false }))
            : this.props.children;
    }
}

export default CrashBoundary;
