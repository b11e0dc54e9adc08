import { saveToSlot } from '@tidelock/app/store/saves/thunks';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { createReading } from '@tidelock/shared';
import {
  CHAPTER_IDS,
  compressSerials,
  createChapterScript,
  LOCALES,
} from '@tidelock/story/runtime';
import { builtStory } from '../support/built-story';
import { readInterfaceStrings } from '../support/interface-strings';
import { expect, prepareDevice, readCurrentText, test } from './support/fixtures';
import { listCutOffTexts, listTextRows } from './support/layout-probes';
import { tourScreens } from './support/screen-tour';

/** Lists every stop, with the lengths of its text and options in `locale`. */
async function measureStops(locale) {
  const chapters = await Promise.all(
    CHAPTER_IDS.map(async (id) => {
      const text = JSON.parse(await builtStory.readFile(`${locale}/${id}`));
      const stops = [
        ...createChapterScript(
          id,
          JSON.parse(await builtStory.readFile(`script/${id}`)),
        ).stopBySerial.values(),
      ];
      return stops.map(({ line, stage }, index) => ({
        line,
        trail: compressSerials([stops[index - 1]?.line.serial ?? line.serial, line.serial]),
        nearSideLength: stage.farSide ? 0 : (text[line.textKey]?.length ?? 0),
        farSideLength: stage.farSide ? (text[line.textKey]?.length ?? 0) : 0,
        fourOptionsLength:
          line.options.length === 4
            ? line.options.map(({ textKey }) => text[textKey]).join('').length
            : 0,
      }));
    }),
  );
  return chapters.flat();
}

test.describe('at size L on a 320 by 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

  for (const locale of LOCALES) {
    test(`no label is cut off in ${locale}`, async ({ app, page }) => {
      await tourScreens(app, { locale, textSize: 'L' }, async (screenName) => {
        expect.soft(await page.evaluate(listCutOffTexts), screenName).toEqual([]);
      });
    });

    test(`the longest lines and options can be read in ${locale}`, async ({ app, page }) => {
      const strings = readInterfaceStrings(locale);
      const stops = await measureStops(locale);
      const device = await prepareDevice(null, { locale, textSize: 'L' });
      await device.dispatch(buyProduct('all_routes'));
      const openAt = ({ line, trail }) => {
        const reading = createReading(line.chapterId, {}, true);
        return device.openPlanned(() => ({ ...reading, run: { ...reading.run, trail } }));
      };
      for (const reveal of stops.filter(({ line }) => line.reveals)) await openAt(reveal);
      for (const [index, field] of [
        'nearSideLength',
        'farSideLength',
        'fourOptionsLength',
      ].entries()) {
        await openAt(stops.toSorted((a, b) => b[field] - a[field])[0]);
        await device.dispatch(saveToSlot(index + 1));
      }

      await app.launch(device);
      await app.press(strings.title.continue);
      await expect(app.choices).toHaveCount(4);
      for (const option of await app.choices.all()) {
        await option.scrollIntoViewIfNeeded();
        await expect(option).toBeInViewport({ ratio: 0.95 });
      }
      for (const slot of [1, 2]) {
        await app.press(strings.reader.load);
        await page.getByTestId(`slot-${slot}`).click();
        await expect(app.line).toBeInViewport({ ratio: 0.99 });
      }
    });
  }
});

for (const [locale, isBadBreak] of [
  ...['ja', 'zh-Hans', 'zh-Hant'].map((code) => [
    code,
    (row, nextRow) => /[「『（“]$/.test(row) || /^[。、，」』）”！？]/.test(nextRow),
  ]),
  ['ko', (row, nextRow) => /[가-힣]$/.test(row) && /^[가-힣]/.test(nextRow)],
]) {
  test(`rows break correctly in ${locale}`, async ({ app, page }) => {
    const strings = readInterfaceStrings(locale);
    const device = await prepareDevice('prologue', { locale, textSize: 'L' });
    device.readLines(150);
    await app.launch(device);
    await app.press(strings.title.continue, strings.reader.log);
    await page.getByTestId('backlog-line').nth(60).waitFor();
    const lines = await page.getByTestId('backlog-line').evaluateAll(listTextRows);
    const breaks = lines.flatMap((rows) =>
      rows.slice(1).map((nextRow, index) => [rows[index], nextRow]),
    );
    expect(breaks.length).toBeGreaterThan(20);
    expect(breaks.filter((rows) => isBadBreak(...rows))).toEqual([]);
  });
}

for (const [deviceLocale, locale, prefix] of [
  ['zh-TW', 'zh-Hant', 'tc'],
  ['zh-CN', 'zh-Hans', 'sc'],
]) {
  test.describe(`on a ${deviceLocale} device`, () => {
    test.use({ locale: deviceLocale });

    test('the first launch is in its script, in its own font and no other CJK one', async ({
      app,
      page,
    }) => {
      await app.launch();
      await app.press(readInterfaceStrings(locale).title.newGame);
      await expect(app.line).toHaveCSS('font-family', `${prefix}-regular`);
      const urls = await page.evaluate(() =>
        performance.getEntriesByType('resource').map(({ name }) => name),
      );
      expect(urls.flatMap((url) => /\/(jp|kr|sc|tc)-regular/.exec(url)?.[1] ?? [])).toEqual([
        prefix,
      ]);
    });
  });
}

test('text read in Japanese is German in the backlog and the slots after a switch', async ({
  app,
  page,
}) => {
  const [japanese, german] = ['ja', 'de'].map(readInterfaceStrings);
  const device = await prepareDevice('prologue', { locale: 'ja' });
  await device.dispatch(saveToSlot(1));
  const germanLine = await readCurrentText(device, 'de');
  await app.launch(device);
  await app.press(japanese.title.continue);
  await app.line.click();
  await app.press(japanese.reader.settings);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await app.press(german.common.back, german.reader.log);
  await expect(page.getByTestId('backlog-line').last()).toHaveText(germanLine);
  await app.press(german.common.close, german.reader.load);
  await expect(page.getByTestId('slot-1')).toContainText(germanLine.slice(0, 30));
});
