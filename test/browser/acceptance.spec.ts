import { rewindTo } from '@tidelock/app/store/reader/step-thunks';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { createReading } from '@tidelock/shared';
import { CHAPTER_IDS, getRunFlags, listRouteChapterIds } from '@tidelock/story/runtime';
import { builtStory } from '../support/built-story';
import { startDevServer } from '../support/database';
import { pickNeutral } from '../support/headless-app';
import { readInterfaceStrings } from '../support/interface-strings';
import { AppPage } from './support/app-page';
import { expect, prepareDevice, readCurrentText, test } from './support/fixtures';

async function expectNodes({ page }, chapterIds, state) {
  for (const id of chapterIds)
    await expect(page.getByTestId(`node-${id}`)).toHaveAccessibleName(new RegExp(`· ${state}`));
}

/** Reads the last line of chapter A1 in the browser, which ends on Chapter End. */
async function finishFirstChapter(app) {
  const device = await prepareDevice('a1');
  const lastStop = [...device.getState().story.script.stopBySerial.values()].findLast(
    ({ stage }) => !stage.farSide,
  );
  device.readUntil((stop) => stop === lastStop);
  await app.launch(device);
  await app.press('Continue');
  await app.tapStage();
}

test('1. a fresh install opens the prologue and the first chapters', async ({ app }) => {
  await app.launch();
  await expect(app.getButton('New Game')).toBeVisible();
  await expect(app.getButton('Continue')).toBeHidden();
  await app.press('Route Map');
  const freeIds = ['prologue', 'a1', 'b1', 'c1'];
  await expectNodes(app, freeIds, 'Unlocked');
  await expectNodes(
    app,
    CHAPTER_IDS.filter((id) => !freeIds.includes(id)),
    'Locked',
  );
});

test('2. the next chapter counts down from 20:00:00', async ({ app, page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.firstCountdown ??= document.querySelector('[data-testid=countdown]')?.textContent;
    }).observe(document, { childList: true, subtree: true });
  });
  await finishFirstChapter(app);
  await expect(page.getByTestId('countdown')).toHaveText(/^19:59:5\d$/);
  expect(await page.evaluate(() => window.firstCountdown)).toBe('20:00:00');
});

test('3. setting the clock back adds no time', async ({ app, page }) => {
  await finishFirstChapter(app);
  const countdown = page.getByTestId('countdown');
  const before = await countdown.textContent();
  await page.clock.setSystemTime(Date.now() - 5 * 3_600_000);
  await page.reload();
  await app.press('Continue');
  await expect(countdown).toHaveText(/^19:59:/);
  expect((await countdown.textContent()) <= before).toBe(true);
});

test('4. only a finished video unlocks the chapter', async ({ app, page }) => {
  await finishFirstChapter(app);
  await app.press('Watch video to unlock', 'Close video');
  await expect(app.getText('Video unavailable, try again later.')).toBeVisible();
  await expect(page.getByTestId('countdown')).toBeVisible();
  await app.press('Watch video to unlock', 'Finish video', 'Next chapter');
  await expect(app.getText('Nineteen Minutes')).toBeVisible();
});

test('5. buying Route B unlocks its nine chapters and no others', async ({ app }) => {
  await app.launch();
  await app.press('Shop', 'Buy Route B', 'Confirm purchase', 'Back', 'Route Map');
  await expectNodes(app, listRouteChapterIds('B'), 'Unlocked');
  await expectNodes(app, listRouteChapterIds('A').slice(1), 'Locked');
});

test('6. slot 12 restores the line and the flags', async ({ app, page }) => {
  const device = await prepareDevice('a1', { skipReadOnly: false });
  device.readUntil(() => getRunFlags(device.getRun()).affinityA === 5);
  await app.launch(device);
  await app.press('Continue', 'Save');
  await expect(page.getByTestId(/^slot-/)).toHaveCount(12);
  await page.getByTestId('slot-12').click();
  await app.press('Back');
  await app.skipToNextStop();
  await app.choices.first().click();

  await app.press('Load');
  await page.getByTestId('slot-12').click();
  await app.press('Load anyway');
  await expect(app.line).toHaveText(await readCurrentText(device));
  await app.longPress('Save');
  const record = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('tidelock/profiles/guest/saves/1')),
  );
  expect(record.data.value.flagsSnapshot).toEqual(getRunFlags(device.getRun()));
});

test('7. Skip stops at the first unread line', async ({ app }) => {
  const device = await prepareDevice('prologue');
  device.readLines(12);
  const further = await prepareDevice('prologue');
  further.readLines(13);
  device.dispatch(rewindTo(0));
  await app.launch(device);
  await app.press('Continue');
  await app.skipToNextStop();
  await expect(app.line).toHaveText(await readCurrentText(further));
});

test('8. affinity 72 plays depth 3', async ({ app }) => {
  const device = await prepareDevice(null);
  await device.openPlanned(() => createReading('c1', { affinityC: 72 }, false));
  device.readUntil(({ stage }) => stage.isSynchro, pickNeutral);
  await app.launch(device);
  await app.press('Continue', 'Rewind');
  await expect(app.page.getByTestId('sync-gauge')).toBeHidden();
  await app.tapStage();
  await expect(app.getText('Synchro · Depth 3')).toBeVisible();
  while (device.getStop().line.serial !== builtStory.index.chapters.c1.depthSerials[2]) {
    device.readLines(1);
    await app.tapStage();
  }
  await expect(app.line).toHaveText(await readCurrentText(device));
});

test('9. affinity 50 records the second ending and opens the credits', async ({ app, page }) => {
  const device = await prepareDevice(null, { skipReadOnly: false });
  await device.dispatch(buyProduct('route_a'));
  await device.openPlanned(() => createReading('a9', { affinityA: 50 }, false));
  const lastChoice = device
    .getState()
    .story.script.lines.findLast(({ options }) =>
      options.some(({ flagDelta }) => flagDelta.affinityA),
    );
  device.readUntil(
    () => device.getRun().picks.some(({ choiceSerial }) => choiceSerial === lastChoice.serial),
    pickNeutral,
  );
  await app.launch(device);
  await app.press('Continue');
  await app.finishChapter();
  await expect(page.getByRole('heading', { name: 'Ballast' })).toBeVisible();
  await app.press('Return to title', 'Gallery');
  await page.getByRole('tab', { name: 'Credits' }).click();
  await app.press('Replay credits · Ballast');
  await expect(app.getText('1/6')).toBeVisible();
});

test('10. language and text size apply at once and persist', async ({ app, page }) => {
  const device = await prepareDevice('prologue');
  async function expectLargeKorean() {
    await expect(app.line).toHaveText(await readCurrentText(device, 'ko'));
    await expect(app.line).toHaveCSS('font-size', '21px');
  }
  await app.launch(device);
  await app.press('Continue', 'Settings');
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.keyboard.press('Escape');
  await expectLargeKorean();
  await page.reload();
  await app.press(readInterfaceStrings('ko').title.continue);
  await expectLargeKorean();
});

test('11. a second device sees the chapter as read', async ({ browser, webUrl }) => {
  const server = await startDevServer();
  const first = new AppPage(await browser.newPage(), webUrl, server.url);
  const second = new AppPage(await browser.newPage(), webUrl, server.url);
  try {
    await second.launch();
    await second.press('Settings', 'Sign in', 'Test reader one');
    await finishFirstChapter(first);
    await first.page.getByTestId('countdown').waitFor();
    await first.press('Return to title', 'Settings', 'Sign in', 'Test reader one');
    await expect(first.getText('Cloud sync on')).toBeVisible();

    await second.press('Sync now', 'Back', 'Route Map');
    await expectNodes(second, ['a1'], 'Read');
    await expectNodes(second, ['a2'], 'Waiting');
    expect([...first.faults, ...second.faults]).toEqual([]);
  } finally {
    await Promise.all([first.page.close(), second.page.close()]);
    await server.stop();
  }
});

test('12. Restore purchases unlocks every route after a reinstall', async ({ app }) => {
  await app.launch();
  await app.press(
    'Shop',
    'Buy all routes',
    'Confirm purchase',
    'Dev panel',
    'Reinstall (keep store purchases)',
    'Route Map',
  );
  await expectNodes(app, ['a2'], 'Locked');
  await app.press('Back', 'Settings', 'Restore purchases', 'Back', 'Route Map');
  await expectNodes(app, CHAPTER_IDS, 'Unlocked');
});
