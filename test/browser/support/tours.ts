import type { AppDriver } from './app';
import type { Phone } from './phone';

export interface TourContext {
    app: AppDriver;
    phone: Phone;
    /** Inspects the screen once `text` is on it. */
    inspect: (name: string, text: string | RegExp) => Promise<void>;
}

const LONG_NAME = 'Weeknights before the very early shift!!';
const LONG_NOTE = 'Woke at three and read for a while. '.repeat(56).slice(0, 2000);

export async function tourOnboarding({ app, inspect }: TourContext) {
    for (const [index, title] of ['A boundary', 'Everything stays', 'Not a medical'].entries()) {
        await inspect(`onboarding-${index + 1}`, title);
        await app.pressButton('Continue');
    }
    await inspect('onboarding-notifications', 'Get a nudge');
}

export async function tourRoutines({ app, phone, inspect }: TourContext) {
    await inspect('home-empty', 'No routines yet');
    await app.addTag('a', 'Kitchen');
    await app.createRoutine({
        name: LONG_NAME,
        configure: async () => {
            await inspect('editor', 'New routine');
            await app.linkTags('Kitchen');
            await app.toggleCheckbox('Start');
            await app.toggleCheckbox('Pause');
            for (const title of ['Wind-down', 'At the end', 'White noise', 'Pauses', 'Lock screen']) {
                await app.openSection(title);
            }
            await app.chooseOption('Rain');
            await app.chooseOption('Shift rota');
            await app.fillField('Pause length', '500');
            await app.pressButton('Save');
            await inspect('editor-unfolded', '1–120 minutes');
            await app.fillField('Pause length', '5');
        },
    });
    await app.createRoutine({ name: 'Deep work', type: 'Focus', timerMin: 50, apps: [] });
    await phone.setPermission('Screen time', 'denied');
    await inspect('home-not-ready', 'Allow access');
    await app.pressButton(/^Adjust/);
    await inspect('schedule-changes', 'Skip once');
    await app.pressButton('Back');
    await app.pressButton('Deep work 50 min timer');
    await app.pressButton('Delete routine');
    await inspect('delete-dialog', 'Delete this routine?');
}

export async function tourSession({ app, phone, inspect }: TourContext) {
    await app.addTag('a', 'Kitchen');
    await app.createRoutine({
        name: LONG_NAME,
        configure: async () => {
            await app.linkTags('Kitchen');
            await app.toggleSwitch(/^Emergency exit/);
        },
    });
    await phone.passTimeUntil('22:40');
    await inspect('home-wind-down', 'Current session');
    await phone.passTimeUntil('01:10');
    await phone.pressUnlock('Chirp');
    await app.chooseOption('Rain');
    await inspect('active-session', 'Shield on');
    await app.pressButton('Emergency exit');
    await inspect('emergency-exit', 'Type this sentence');
    await app.pressDialogButton('Cancel');
    await app.pressButton('Scan tag to pause');
    await phone.holdUpTag('a');
    await inspect('paused-session', 'Shield off while paused');
    await phone.passTime({ minutes: 30 });
    await app.pressButton('Resume');
    await phone.passTimeUntil('07:30');
    await inspect('session-complete', 'Check-in');
    await app.pressButton('Correct times');
    await inspect('correct-sleep', 'Day you woke');
    await app.pressButton('Back');
    await app.chooseOption('4, Good');
    await app.fillField('Note', LONG_NOTE);
    await app.pressButton('Save');
    await inspect('history', 'Mood 4 of 5');
    await app.listHistoryRows().click();
    await inspect('session-detail', 'Protection record');
}

export async function tourTabs({ app, phone, inspect }: TourContext) {
    await app.openTab('History');
    await inspect('history-empty', 'Sessions you finish');
    await app.pressButton('Export CSV');
    await inspect('toast', 'Nothing to export');
    await app.pressButton('Add a sleep');
    await inspect('add-sleep', 'Day you woke');
    await app.pressButton('Back');
    await app.pressButton('Import history');
    await inspect('import', 'Sleep Cycle');
    await app.pressButton('Back');
    await app.openTab('Insights');
    await inspect('insights-empty', 'Insights');
    await app.loadSampleHistory();
    await app.openTab('Insights');
    await inspect('insights', /\d h/);
    await phone.setPermission('Notifications', 'denied');
    await app.openTab('Settings');
    await inspect('settings', 'Reminders are off');
    await app.pressButton(/^About/);
    await inspect('about', 'Version');
    await app.pressButton('Back');
    await app.pressButton(/^Tags/);
    await inspect('tags-empty', 'No tags yet');
    await phone.setFault('Storage reads fail', true);
    await phone.restartApp();
    await inspect('read-failed', "Couldn't read your data");
}

export async function tourAndroid({ app, phone, inspect }: TourContext) {
    await phone.setPlatform('android');
    await phone.setPermission('Screen time', 'denied');
    await app.pressButton(/^A night/);
    await app.pressButton('Choose blocked apps');
    await inspect('consent', 'What Dusklatch reads');
    await app.pressButton('Agree');
    await phone.answerPrompt('allow');
    await app.toggleCheckbox('Chirp');
    await inspect('picker-apps', '1 app');
    await app.chooseOption('Categories');
    await inspect('picker-categories', 'Games');
    await app.chooseOption('Websites');
    await app.fillField('Website', 'example.com');
    await app.pressButton('Add website');
    await inspect('picker-websites', '1 website');
    await app.pressButton('Done');
    await app.openSection('Tag');
    await app.pressButton('Add a tag');
    await app.pressButton('Add tag');
    await inspect('scan', 'Hold your tag');
    await phone.holdUpTag('a');
    await app.dialog.getByRole('textbox').fill('Kitchen');
    await inspect('tag-label', 'Tag verified');
    await app.pressDialogButton('Save');
    await inspect('tags', 'Last scan');
}
