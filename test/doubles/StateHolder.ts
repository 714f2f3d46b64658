import { Emitter } from './Emitter';

/** The base of every stand-in. A stand-in's state is plain JSON, so the preview can show it and store it. */
export class StateHolder<State extends object> {
    readonly changes = new Emitter();
    private currentState: State;

    constructor(initialState: State) {
        this.currentState = initialState;
    }

    get state(): Readonly<State> {
        return this.currentState;
    }

    setState(patch: Partial<State>): void {
        this.currentState = { ...this.currentState, ...patch };
        this.changes.emit();
    }
}
