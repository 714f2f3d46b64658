import type { SettingsPage } from '../../src/device/System';
import { chooseFile, downloadFile } from '../phone/browserFiles';
import { listPermissions, type PermissionName } from '../phone/permissions';
import type { Preview } from '../phone/preview';
import ActivityPicker from './ActivityPicker';
import PermissionAlert from './PermissionAlert';
import SettingsApp from './SettingsApp';

/** Android has no prompt for these, and sends the user to a page of system settings. */
const ANDROID_SETTINGS_PAGES: Partial<Record<PermissionName, SettingsPage>> = {
    'Screen time': 'screenTime',
    'Usage access': 'usageAccess',
};

/** Makes the stand-ins ask the user where a unit test would queue an answer. */
export function connectPrompts(preview: Preview): void {
    const { phone, shell } = preview;

    async function visitSettings(page: SettingsPage): Promise<void> {
        phone.system.enterBackground();
        await shell.promptUser<void>(onAnswer => <SettingsApp preview={preview} page={page} onBack={onAnswer} />);
        shell.openDusklatch();
    }

    for (const [name, permission] of listPermissions(phone)) {
        const page = phone.system.platform === 'android' ? ANDROID_SETTINGS_PAGES[name] : undefined;
        permission.prompt.respond = page
            ? () => visitSettings(page).then(() => (permission.isGranted ? 'authorized' : 'denied'))
            : () => shell.promptUser(onAnswer => <PermissionAlert name={name} onAnswer={onAnswer} />);
    }

    // `openSettings` resolves when the page opens, not when the user returns.
    phone.system.settingsApp.respond = page => {
        visitSettings(page);
    };
    phone.guard.picker.respond = current =>
        shell.promptUser(onAnswer => <ActivityPicker current={current} onAnswer={onAnswer} />);
    phone.files.shareSheet.respond = downloadFile;
    phone.files.picker.respond = chooseFile;
}
