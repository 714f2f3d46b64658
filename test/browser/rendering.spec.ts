import { expect, test } from './support/app';

/** Runs in the page. Uses React's DevTools hook to count the components that render inside and outside the timer. */
function installRenderCounter() {
    const PERFORMED_WORK_FLAG = 1;
    const findElement = fiber =>
        fiber === null || fiber.stateNode instanceof Element ? fiber?.stateNode : findElement(fiber.child);
    const visitFiber = fiber => {
        // eslint-disable-next-line no-bitwise
        if (fiber.flags & PERFORMED_WORK_FLAG) {
            window.renderCounts[findElement(fiber)?.closest('[role=timer]') ? 'timer' : 'other'] += 1;
        }
        const hasNewChildren = fiber.child !== fiber.alternate?.child;
        for (let child = hasNewChildren ? fiber.child : null; child; child = child.sibling) {
            visitFiber(child);
        }
    };
    window.renderCounts = { timer: 0, other: 0 };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        inject: () => 1,
        supportsFiber: true,
        onCommitFiberRoot: (_rendererId, root) => root.containerInfo.id === 'app' && visitFiber(root.current),
    };
}

test('between boundaries, only the time and its ring render', async ({ app, page, phone }) => {
    const readCounts = () => page.evaluate(() => window.renderCounts);
    await page.addInitScript(installRenderCounter);
    await page.reload();
    await app.setUpPhone();
    await app.createRoutine({ timerMin: 60 });
    await app.startRoutine();
    await expect(app.screen.getByRole('timer')).toContainText(/59:(?!59)/);
    const before = await readCounts();

    await phone.passTime({ minutes: 30 });
    await expect(app.screen.getByRole('timer')).toContainText('29:');
    const after = await readCounts();
    expect(after.timer).toBeGreaterThan(before.timer);
    expect(after.other).toBe(before.other);
});
