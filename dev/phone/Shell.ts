import type { ReactNode } from 'react';
import type { LocalNotification } from '../../src/device/Reminders';
import { StateHolder } from '../../test/doubles/StateHolder';
import type { TestPhone } from '../../test/doubles/testPhone';

export type Screen = { kind: 'dusklatch' | 'home' | 'lock' } | { kind: 'otherApp'; name: string };

interface ShellState {
    screen: Screen;
    /** Open system dialogs, oldest first. Only the first one shows. */
    dialogs: { id: number; content: ReactNode }[];
    banner: LocalNotification | null;
    /** Identifies the app's process. Null while the app is closed. */
    process: { unmount: () => void } | null;
}

/** The phone's window manager: which screen is in front, which dialogs are open and whether the app is running. */
export class Shell extends StateHolder<ShellState> {
    private mountApp: (() => () => void) | null = null;
    private dialogCount = 0;

    constructor(private readonly phone: TestPhone) {
        super({ screen: { kind: 'home' }, dialogs: [], banner: null, process: null });

        let deliveredCount = phone.reminders.state.delivered.length;
        phone.reminders.changes.addListener(() => {
            const { delivered } = phone.reminders.state;
            if (delivered.length > deliveredCount) {
                this.setState({ banner: delivered.at(-1) });
            }
            deliveredCount = delivered.length;
        });
    }

    /** `mountApp` starts the app and returns a function that unmounts it. */
    installApp(mountApp: () => () => void): void {
        this.mountApp = mountApp;
    }

    openDusklatch(): void {
        this.phone.system.enterForeground();
        const process = this.state.process ?? (this.mountApp && { unmount: this.mountApp() });
        this.setState({ screen: { kind: 'dusklatch' }, banner: null, process });
    }

    closeDusklatch(): void {
        this.state.process?.unmount();
        this.phone.killApp();
        this.setState({ process: null, dialogs: [] });
        this.showScreen({ kind: 'home' });
    }

    /** `name` is an app's label or a website's host. */
    openOtherApp(name: string): void {
        this.phone.guard.openApp(name);
        this.showScreen({ kind: 'otherApp', name });
    }

    showScreen(screen: Screen): void {
        this.phone.system.enterBackground();
        this.setState({ screen });
    }

    reboot(): void {
        this.closeDusklatch();
        this.phone.clock.reboot();
    }

    /** Applies `change`, then sends the foreground event that a return from system settings would. */
    changeSystemSetting(change: () => void): void {
        change();
        if (this.phone.system.isInForeground()) {
            this.phone.system.enterForeground();
        }
    }

    /** Returns a function that closes the dialog. */
    openDialog(content: ReactNode): () => void {
        const id = this.dialogCount++;
        this.setState({ dialogs: [...this.state.dialogs, { id, content }] });
        return () => this.setState({ dialogs: this.state.dialogs.filter(dialog => dialog.id !== id) });
    }

    /** Shows a dialog until it answers. Never resolves if the app is closed first. */
    promptUser<Answer>(render: (onAnswer: (answer: Answer) => void) => ReactNode): Promise<Answer> {
        return new Promise(resolve => {
            const close = this.openDialog(
                render(answer => {
                    close();
                    resolve(answer);
                }),
            );
        });
    }
}
