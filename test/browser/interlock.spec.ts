import { builtStory } from '../support/built-story';
import { expect, prepareDevice, test } from './support/fixtures';

async function readFromMap(app, chapterId) {
  await app.press('Route Map');
  await app.page.getByTestId(`node-${chapterId}`).click();
  await app.press('Start reading');
  await app.finishChapter();
}

async function launchAfterPrologue(app) {
  const device = await prepareDevice('prologue', { skipReadOnly: false });
  device.finishChapter();
  await app.launch(device);
}

test('A1 then C1: the thread and the badge appear, and Skip stops at the new passage', async ({
  app,
  page,
}) => {
  await launchAfterPrologue(app);
  await readFromMap(app, 'a1');
  await readFromMap(app, 'c1');
  await app.press('Route Map');
  await expect(page.getByTestId('thread-wish')).toBeVisible();
  await page.getByTestId('node-a1').getByTestId('badge-farSide').click();
  await app.press('Replay from the start', 'Settings');
  await page.getByRole('switch', { name: 'Skip read text only' }).click();
  await app.press('Back');
  for (await app.skipToNextStop(); await app.choices.count(); await app.skipToNextStop()) {
    await app.choices.filter({ hasText: 'Your pick' }).click();
  }
  await expect(page.getByTestId('far-side')).toBeVisible();
});

test('C1 then A1: the passage is there at the first reading', async ({ app, page }) => {
  await launchAfterPrologue(app);
  await readFromMap(app, 'c1');
  await readFromMap(app, 'a1');
  await app.press('Route Map');
  await expect(page.getByTestId('thread-wish')).toBeVisible();
  await expect(page.getByTestId('node-a1').getByTestId('badge-farSide')).toBeHidden();
  await app.press(/^Secrets known/, 'The wish', 'Read the far-side lines');
  await expect(page.getByTestId('far-side')).toBeVisible();
});

test('no menu holds an unknown answer, an unread title or a locked picture', async ({
  app,
  page,
}) => {
  const menuText = JSON.parse(await builtStory.readFile('en/menu'));
  const spoilers = [
    ...builtStory.index.secrets
      .filter(({ id }) => id !== 'bicycle')
      .map(({ id }) => menuText[`secret.${id}.answer`]),
    ...Object.values(builtStory.index.chapters)
      .filter(({ id }) => id !== 'a1')
      .map(({ titleKey }) => `>${menuText[titleKey]}<`),
    ...builtStory.index.pictures.flatMap(({ id }) => [`pictures/${id}`, `picture-${id}`]),
  ];
  async function expectNoSpoiler() {
    await app.waitForFrames();
    const html = await page.locator('body').innerHTML();
    expect(spoilers.filter((spoiler) => html.includes(spoiler))).toEqual([]);
  }

  const device = await prepareDevice('a1');
  device.finishChapter();
  await app.launch(device);
  await app.press('Far Side');
  await expect(app.getText(menuText['secret.wish.question'])).toBeVisible();
  await expectNoSpoiler();
  await app.press('Back', 'Gallery');
  await expectNoSpoiler();
  await app.press('Back', 'Continue');
  await page.getByTestId('countdown').waitFor();
  await app.press('Route Map');
  for (const chapterId of ['a1', 'a2', 'c1']) {
    await page.getByTestId(`node-${chapterId}`).click();
    await expectNoSpoiler();
    await app.press('Close');
  }
});
