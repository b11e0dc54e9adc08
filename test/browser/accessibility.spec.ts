import AxeBuilder from '@axe-core/playwright';
import { expect, prepareDevice, readCurrentText, test } from './support/fixtures';
import { listCutOffTexts, listSmallTargets } from './support/layout-probes';
import { tourScreens } from './support/screen-tour';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('no screen has a serious axe fault or a small target', async ({ app, page }) => {
  await tourScreens(app, {}, async (screenName) => {
    await page.waitForFunction(() => document.getAnimations().length === 0);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const seriousFaults = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
    expect.soft(seriousFaults, screenName).toEqual([]);
    expect.soft(await page.evaluate(listSmallTargets), screenName).toEqual([]);
  });
});

for (const [name, viewport] of [
  ['a phone on its side', { width: 568, height: 320 }],
  ['a desktop window', { width: 1280, height: 800 }],
]) {
  test(`every screen works on ${name}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await tourScreens(app, {}, async (screenName) => {
      expect.soft(await page.evaluate(listCutOffTexts), screenName).toEqual([]);
    });
  });
}

test('a line is announced once, whole, with its speaker', async ({ app, page }) => {
  const device = await prepareDevice('prologue', { textSpeed: 1 });
  device.readUntil(({ line }) => line.speakerKey === 'deckhand');
  await app.launch(device);
  await app.press('Continue');
  await app.tapStage();
  device.readLines(1);
  const text = await readCurrentText(device);
  expect(await page.locator('[aria-live]').textContent()).toBe(`Itsuki: ${text}`);
  expect((await page.locator('body').ariaSnapshot()).split(text)).toHaveLength(2);
});

test('a dialog holds the focus', async ({ app, page }) => {
  await app.launch(await prepareDevice('prologue'));
  await app.press('New Game');
  for (let count = 0; count < 5; count += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-modal]:focus-within')).toBeVisible();
  }
});

test('reduced motion leaves no animation running on the stage', async ({ app, page }) => {
  const device = await prepareDevice('c1');
  device.readUntil(({ stage }) => stage.weather && stage.sprites.length > 0 && !stage.cgId);
  await app.launch(device);
  await app.press('Continue');
  await app.line.waitFor();
  await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0);
});
