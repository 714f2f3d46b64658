import path from 'node:path';
import { expect, test } from '../../test/browser/support/app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');

test.use({ deviceScaleFactor: 2 });

test("the README's screenshots", async ({ app, phone }) => {
    const saveScreenshot = async (name: string, text: string): Promise<void> => {
        await expect(app.getText(text).first()).toBeVisible();
        await app.screen.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
    };
    await app.setUpPhone();
    await phone.setPermission('Alarms', 'authorized');
    await app.loadSampleHistory();
    await app.addTag('a', 'Kitchen');
    await app.createRoutine({ configure: () => app.linkTags('Kitchen') });
    await app.createRoutine({ name: 'Deep work', type: 'Focus' });
    await app.createRoutine({ name: 'Afternoon nap', type: 'Nap' });

    await phone.passTimeUntil('01:10');
    await saveScreenshot('home', 'Shield on');
    await phone.pressUnlock('Chirp');
    await app.chooseOption('Rain');
    await saveScreenshot('session', 'Mute noise');

    await app.pressButton('Scan tag to pause');
    await phone.holdUpTag('a');
    await expect(app.getButton('Resume')).toBeVisible();
    await phone.passTime({ minutes: 20 });
    await app.pressButton('Resume');
    await phone.passTimeUntil('07:30');
    await app.pressButton('Save');
    await app.switchToLightTheme();
    await app.openTab('Insights');
    await saveScreenshot('insights', 'Focus time');
    await app.openTab('History');
    await app.listHistoryRows().first().click();
    await saveScreenshot('record', 'How did it feel?');
});
