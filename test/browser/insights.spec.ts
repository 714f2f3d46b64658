import AxeBuilder from '@axe-core/playwright';
import { type AppDriver, expect, test } from './support/app';
import type { Phone } from './support/phone';

const SECTION_TITLES = ['Bedtime', 'Mood and sleep', 'Focus time', 'Guard', 'Screen time'];

function getListItems(app: AppDriver, name: string) {
    return app.getControl('list', name).getByRole('listitem');
}

async function connectHealth(app: AppDriver, phone: Phone, answer: 'allow' | 'deny') {
    await app.pressButton('Connect');
    await app.pressDialogButton('Continue');
    await phone.answerPrompt(answer);
}

/** Records 23:00–07:00 on Monday and Tuesday with the app closed, and opens Insights on Wednesday 13 January. */
async function runTwoScheduledNights(app: AppDriver, phone: Phone) {
    await app.createRoutine();
    await phone.closeApp();
    await phone.passTime({ days: 2 });
    await phone.openApp();
    await app.chooseOption(/Good/);
    await app.pressButton('Save');
    await app.openTab('Insights');
}

test.describe('sleep', () => {
    test.beforeEach(({ app }) => app.setUpPhone());

    test('an empty week has no score', async ({ app }) => {
        await app.openTab('Insights');
        await expect(app.getControl('heading', 'No sleep recorded')).toBeVisible();
        await expect(app.getControl('img', 'No score')).toBeVisible();
    });

    test('a sleep added from the empty week appears at once', async ({ app }) => {
        await app.openTab('Insights');
        await app.pressButton('Add a sleep');
        await app.pressButton('Save');
        await expect(app.getText('Average of 1 night')).toBeVisible();
    });

    test('a failed read offers Retry', async ({ app, phone }) => {
        await app.openTab('Insights');
        await phone.setFault('Storage reads fail', true);
        await app.chooseOption('Year');
        await expect(app.getControl('heading', "Couldn't load your insights")).toBeVisible();
        await phone.setFault('Storage reads fail', false);
        await app.pressButton('Retry');
        await expect(app.getControl('heading', 'No sleep recorded')).toBeVisible();
    });

    test('a focus session counts as focus time and not as sleep', async ({ app }) => {
        await app.createRoutine({ name: 'Writing', type: 'Focus', timerMin: 50 });
        await app.completeSession('Writing');
        await app.pressButton('Save');
        await app.openTab('Insights');
        await expect(app.getButton('Focus time 5 min in 1 session')).toBeVisible();
        await expect(app.getControl('heading', 'No sleep recorded')).toBeVisible();
    });

    test('nights that the guard never confirmed claim no protection', async ({ app, phone }) => {
        await phone.setFault('Guard wake-ups are lost', true);
        await runTwoScheduledNights(app, phone);
        await expect(app.getButton('Guard 16 h unconfirmed 0 unlock attempts · 0 pauses')).toBeVisible();
    });

    test.describe('after two scheduled nights', () => {
        test.beforeEach(({ app, phone }) => runTwoScheduledNights(app, phone));

        test('the list gives every day of the chart, with gaps', async ({ app }) => {
            await app.pressButton('Sleep by day');
            const gaps = Array(5).fill(/No record/);
            await expect(getListItems(app, 'Sleep by day')).toHaveText([
                ...gaps,
                /12 Jan.*Night 8 h/,
                /13 Jan.*Night 8 h/,
            ]);
        });

        test('tapping the chart shows the figures of that day', async ({ app }) => {
            const readout = app.screen.getByRole('status').filter({ hasText: 'Jan' });
            await expect(readout).toHaveText(/13 Jan.*Night 8 h/);
            await app.getControl('img', 'Chart: Sleep by day').click();
            await expect(readout).toHaveText(/10 Jan.*No record/);
        });

        test("the breakdown shows each term with the user's numbers", async ({ app }) => {
            await expect(app.getControl('img', 'Score: 100 of 100')).toBeVisible();
            await app.pressButton("How it's scored");
            await expect(getListItems(app, "How it's scored")).toHaveText([
                /100 × 70% = 70.*You averaged 8 h over 2 nights/,
                /100 × 30% = 30.*varied by 0 min/,
                /n\/a.*20% moves to duration/,
            ]);
        });

        test('the index says how many nights only ran on schedule', async ({ app }) => {
            await expect(app.getText('2 of 2 nights only ran on schedule')).toBeVisible();
        });

        test('the bedtime chart runs from bedtime to waking', async ({ app }) => {
            await app.pressButton('Bedtime Around 23:00 · varies by 0 min');
            await app.pressButton('Bedtime and waking by day');
            await expect(getListItems(app, 'Bedtime and waking by day').last()).toContainText('23:00–07:00');
        });

        test('a mood stands beside the length of its night', async ({ app }) => {
            await app.openSection('Mood and sleep');
            await expect(getListItems(app, 'Sleep by mood')).toHaveText([/Good.*8 h · 1 night/]);
        });

        test('the guard section gives the protected share', async ({ app }) => {
            await app.openSection('Guard 100% protected');
            await expect(app.getText('Shield confirmed for 16 h of 16 h')).toBeVisible();
        });

        test('earlier weeks can be browsed, and later ones cannot', async ({ app }) => {
            await expect(app.getButton('Next week')).toBeDisabled();
            await app.pressButton('Previous week');
            await expect(app.getControl('heading', '31 Dec – 6 Jan')).toBeVisible();
            await expect(app.getControl('heading', 'No sleep recorded')).toBeVisible();
            await app.pressButton('Next week');
            await expect(app.getText('Average of 2 nights')).toBeVisible();
        });

        test('the month is divided into calendar weeks', async ({ app }) => {
            await app.chooseOption('Month');
            await app.pressButton('Sleep by week');
            await expect(getListItems(app, 'Sleep by week')).toHaveText([
                /1 Jan – 3 Jan.*No record/,
                /4 Jan – 10 Jan.*No record/,
                /11 Jan – 17 Jan.*8 h · 2 nights/,
            ]);
        });

        test('the year averages each month', async ({ app }) => {
            await app.chooseOption('Year');
            await app.pressButton('Sleep by month');
            await expect(getListItems(app, 'Sleep by month')).toHaveText([/January 2027, average of 2 nights.*8 h/]);
        });
    });
});

test.describe('health', () => {
    test.beforeEach(async ({ app }) => {
        await app.setUpPhone();
        await app.openTab('Insights');
    });

    test('10. Denied health access shows no data', async ({ app, phone }) => {
        await phone.loadHealthSamples();
        await connectHealth(app, phone, 'deny');
        await expect(getListItems(app, 'Health averages')).toHaveText(Array(6).fill(/No data/));
        await expect(getListItems(app, 'Parts of the score').last()).toHaveText(/Efficiency.*n\/a/);
    });

    test('new samples appear when the app returns to Insights', async ({ app, phone }) => {
        await connectHealth(app, phone, 'allow');
        await expect(getListItems(app, 'Health averages').first()).toContainText('No data');
        await phone.lockScreen();
        await phone.loadHealthSamples();
        await phone.openApp();
        await expect(getListItems(app, 'Health averages')).toContainText([/\d+ bpm/, /SDNN.*\d+ ms/, /\d%/]);
    });

    test('Disconnect removes the health figures from the score', async ({ app, phone }) => {
        await phone.loadHealthSamples();
        await connectHealth(app, phone, 'allow');
        await expect(getListItems(app, 'Parts of the score').last()).toHaveText(/Efficiency.*\d+/);
        await app.pressButton('Disconnect');
        await app.pressDialogButton('Disconnect');
        await expect(app.getButton('Connect')).toBeVisible();
        await expect(app.getControl('img', 'No score')).toBeVisible();
    });

    test('a phone without Health offers no Connect', async ({ app, phone }) => {
        await phone.setPermission('Health', 'unavailable');
        await expect(app.getText("Apple Health isn't available on this phone")).toBeVisible();
        await expect(app.getButton('Connect')).toBeHidden();
    });
});

test.describe('screen time', () => {
    test.beforeEach(async ({ app, phone }) => {
        await app.finishOnboarding();
        await app.openTab('Insights');
        await app.openSection('Screen time');
        await app.pressButton('Allow access');
        await app.pressDialogButton('Continue');
        await phone.answerPrompt('allow');
    });

    test('the report follows the interval', async ({ app }) => {
        await expect(getListItems(app, 'Phone use')).toHaveText([/Pickups.*47/, /Notifications.*84/]);
        await app.chooseOption('7 days');
        await expect(getListItems(app, 'Top apps').first()).toHaveText(/Clipstream.*8 h 24 min/);
    });

    test('withdrawn access hides the report', async ({ app, phone }) => {
        await phone.setPermission('Screen time', 'denied');
        await expect(app.getButton('Allow access')).toBeVisible();
        await expect(app.getControl('radiogroup', 'Report interval')).toBeHidden();
    });

    test('a failed report reads "No data"', async ({ app, phone }) => {
        await phone.setActivityReport('failure');
        await app.chooseOption('7 days');
        await expect(app.getText('No data')).toBeVisible();
    });

    test('a report that the system draws is hosted, and can be reloaded', async ({ app, phone }) => {
        await phone.setActivityReport('systemView');
        await app.chooseOption('30 days');
        await app.pressButton('Reload');
        await expect(app.getControl('list', 'System activity report')).toContainText('Pickups 1410');
        await expect(app.getText('up to 30 days')).toBeVisible();
    });

    test.describe('on Android', () => {
        test.use({ platform: 'android' });

        test('pickups are unlocks, and notifications are not available', async ({ app }) => {
            await expect(getListItems(app, 'Phone use')).toHaveText([/Unlocks.*47/, /Notifications.*Not available/]);
        });
    });
});

for (const theme of ['dark', 'light']) {
    test(`every section passes axe at 320 points wide in the ${theme} theme`, async ({ app, page, phone }) => {
        await page.setViewportSize({ width: 320, height: 4000 });
        await app.setUpPhone();
        await app.loadSampleHistory();
        await phone.loadHealthSamples();
        await app.openTab('Settings');
        if (theme === 'light') {
            await app.toggleSwitch(/^Dark/);
        }
        await expect(app.getControl('switch', /^Dark/)).toBeChecked({ checked: theme === 'dark' });
        await app.openTab('Insights');
        await connectHealth(app, phone, 'allow');
        for (const title of [...SECTION_TITLES, 'Sleep by day', "How it's scored"]) {
            await app.openSection(title);
        }
        await expect(getListItems(app, 'Health averages')).toHaveCount(6);

        const { violations } = await new AxeBuilder({ page }).include('#app').analyze();
        expect(violations).toEqual([]);
    });
}
