import { saveToSlot } from '@tidelock/app/store/saves/thunks';
import { expect, prepareDevice, test } from './support/fixtures';

const FIRST_LINE = /In every memory/;
const getKey = (name) => `tidelock/profiles/guest/${name}`;

/** Slot 1 holds the first line, and the reading is on the second. */
async function prepareSavedDevice() {
  const device = await prepareDevice('prologue');
  await device.dispatch(saveToSlot(1));
  device.readLines(1);
  await device.persist();
  return device;
}

test('a save gets a real thumbnail of at most 20 KB', async ({ app, page }) => {
  await app.launch(await prepareDevice('prologue'));
  await app.press('Continue', 'Save');
  await page.getByTestId('slot-3').click();
  const source = await page
    .getByTestId('slot-3')
    .locator('img[src^="data:image/jpeg"]')
    .getAttribute('src');
  // A blank JPEG of this size takes under 2,000 characters.
  expect(source.length).toBeGreaterThan(4000);
  expect(source.length).toBeLessThan(20_000);
});

test('overwriting shows both saves, and can be undone', async ({ app, page }) => {
  await app.launch(await prepareSavedDevice());
  await app.press('Continue', 'Save');
  await page.getByTestId('slot-1').click();
  await expect(page.getByRole('dialog')).toContainText(/In every memory.*cowlick/);
  await app.press('Overwrite');
  await expect(page.getByTestId('slot-1')).toContainText('cowlick');
  await app.press('Undo');
  await expect(page.getByTestId('slot-1')).toContainText(FIRST_LINE);
});

test('deleting asks first, and can be undone', async ({ app, page }) => {
  await app.launch(await prepareSavedDevice());
  await app.press('Load', 'Delete slot 1', 'Delete');
  await expect(page.getByTestId('slot-1')).toContainText('Empty');
  await app.press('Undo');
  await expect(page.getByTestId('slot-1')).toContainText(FIRST_LINE);
});

test('full storage is reported, and the old save still loads', async ({ app, page }) => {
  await app.launch(await prepareSavedDevice());
  await app.press('Continue', 'Save');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.getByTestId('slot-1').click();
  await app.press('Overwrite');
  await expect(page.getByRole('alert')).toContainText('Could not write the slot');
  await page.reload();
  await app.press('Load');
  await page.getByTestId('slot-1').click();
  await app.press('Load anyway');
  await expect(app.line).toHaveText(FIRST_LINE);
});

test('a damaged slot can only be deleted', async ({ app, page }) => {
  const device = await prepareSavedDevice();
  device.storage.items.set(getKey('saves/2'), '{"version":1,"da');
  await app.launch(device);
  await app.press('Continue', 'Save');
  const slot = page.getByTestId('slot-2');
  await expect(slot).toContainText('Damaged save');
  await expect(slot.getByRole('button')).toHaveText(['Delete']);
  await app.press('Delete slot 2', 'Delete');
  await expect(slot).toContainText('Empty');
});

test('damaged autosave, settings and progress records block nothing', async ({ app, page }) => {
  const device = await prepareSavedDevice();
  for (const key of [getKey('saves/0'), getKey('progress'), 'tidelock/settings'])
    device.storage.items.set(key, 'null');
  await app.launch(device);
  await app.press('Load');
  await page.getByTestId('slot-1').click();
  await app.press('Load anyway');
  await expect(app.line).toHaveText(FIRST_LINE);
});
