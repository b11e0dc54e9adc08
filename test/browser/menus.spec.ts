import { expect, prepareDevice, test } from './support/fixtures';

test('a purchase held for approval is pending until it is approved', async ({ app, page }) => {
  await app.launch();
  await app.press('Shop', 'Buy Route C', 'Hold for approval');
  await expect(page.getByTestId('product-route_c')).toContainText('Pending approval.');
  await app.press('Dev panel', 'Approve pending purchases');
  await expect(page.getByTestId('product-route_c')).toContainText('Owned');
});

test('buying offline shows the offline notice', async ({ app, page }) => {
  await app.launch();
  await app.press('Shop');
  await app.setOnline(false);
  await app.press('Buy all routes');
  await expect(page.getByRole('alert')).toContainText('You are offline');
});

test('Settings says that sync is off without an account', async ({ app }) => {
  await app.launch();
  await app.press('Settings');
  await expect(app.getText('Cloud sync off.')).toBeVisible();
});

test('the viewer pages through unlocked pictures only', async ({ app, page }) => {
  const device = await prepareDevice('prologue');
  device.finishChapter();
  await app.launch(device);
  await app.press('Gallery', 'The Ring', 'Next');
  await expect(page.getByRole('heading', { name: 'The Reading' })).toBeVisible();
  await expect(page.locator('img[src*="pictures/the-reading"]')).toBeInViewport();
  await expect(app.getButton('Next')).toBeDisabled();
});

test('the credits lead to the licences', async ({ app, page }) => {
  await app.launch();
  await app.press('Gallery');
  await page.getByRole('tab', { name: 'Credits' }).click();
  await app.press('Licences', /^Inter/);
  await expect(app.getText(/SIL Open Font License/i)).toBeVisible();
});

test('the dev panel opens a locked chapter with given flags', async ({ app, page }) => {
  await app.launch();
  await app.openWithDevPanel('c5', 'affinityC=72');
  await app.press('Save');
  await page.getByTestId('slot-1').click();
  await expect(page.getByTestId('slot-1')).toHaveAccessibleName(/The Folded Edge.*Closeness 72/);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the picture', async ({ app, page }) => {
    const device = await prepareDevice('prologue');
    device.readUntil(({ line }) => line.cgId);
    await app.launch(device);
    await app.press('Gallery', 'The Ring');
    const picture = page.getByTestId('viewer-picture');
    await picture.waitFor();
    await app.waitForFrames();
    const session = await page.context().newCDPSession(page);
    for (const [index, spread] of [30, 50, 70, 90, 120, 150].entries()) {
      const touchPoints = [-spread, spread].map((offset, id) => ({ id, x: 195, y: 420 + offset }));
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(600);
  });
});
