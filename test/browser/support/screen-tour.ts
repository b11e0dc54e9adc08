import { watchVideo } from '@tidelock/app/store/profile/unlock-thunks';
import { saveToSlot } from '@tidelock/app/store/saves/thunks';
import { settingsChanged } from '@tidelock/app/store/settings/slice';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import type { Settings } from '@tidelock/shared';
import { listRouteChapterIds, type ChapterId, type Stop } from '@tidelock/story/runtime';
import { launchHeadlessApp } from '../../support/headless-app';
import { readInterfaceStrings } from '../../support/interface-strings';
import type { AppPage } from './app-page';

const SAVED_SCENES: [name: string, chapterId: ChapterId, isTarget: (stop: Stop) => unknown][] = [
  [
    'reader',
    'prologue',
    ({ line, stage }) =>
      line.speakerKey === 'koharu' && !line.isSpeakerHidden && stage.sprites.length === 1,
  ],
  ['three-sprites', 'prologue', ({ stage }) => stage.sprites.length === 3],
  ['choice', 'a1', ({ line }) => line.options.some(({ secretId }) => secretId)],
  ['far-side', 'a1', ({ stage }) => stage.farSide],
  ['picture', 'c1', ({ line, stage }) => stage.cgId && line.type === 'text'],
  ['reveal', 'b1', ({ line }) => line.reveals],
  [
    'synchro',
    'a3',
    ({ line, stage }) =>
      stage.isSynchro && stage.sprites.length === 1 && line.speakerKey === 'koharu',
  ],
];

/** A reader who has finished route C, waits on route A, and has a save in each kind of scene. */
async function createSeasonedReader(settings: Partial<Settings>) {
  const device = await launchHeadlessApp();
  device.dispatch(settingsChanged({ textSpeed: 5, ...settings }));
  await device.dispatch(buyProduct('route_c'));
  await device.readChapters(['prologue', 'a1', ...listRouteChapterIds('C')]);
  for (const chapterId of ['a2', 'a3', 'a4'] as const) {
    await device.dispatch(watchVideo(chapterId));
    await device.readChapters([chapterId]);
  }
  const chapterEnd = device.getState().reader.reading;

  for (const [index, [name, chapterId, isTarget]] of SAVED_SCENES.entries()) {
    await device.openChapter(chapterId);
    const stops = [...device.getState().story.script.stopBySerial.values()];
    // A reveal must stay unread, so its save is on the line before.
    device.readUntil(
      name === 'reveal' ? (stop) => stop === stops[stops.findIndex(isTarget) - 1] : isTarget,
    );
    await device.dispatch(saveToSlot(index + 1));
  }
  await device.openPlanned(() => chapterEnd);
  device.storage.items.set('tidelock/profiles/guest/saves/8', '{');
  return device;
}

/** Opens every screen in turn, and calls `inspect` on each. */
export async function tourScreens(
  app: AppPage,
  settings: Partial<Settings>,
  inspect: (screenName: string) => Promise<void>,
) {
  const { page } = app;
  const strings = readInterfaceStrings(settings.locale ?? 'en');
  const goBack = () => app.press(strings.common.back);
  async function visit(screenName: string, open: Promise<unknown>) {
    await open;
    await app.waitForFrames();
    await inspect(screenName);
  }

  await app.launch(await createSeasonedReader(settings));
  await visit('title', app.getButton(strings.title.continue).waitFor());
  for (const [name, label] of [
    ['settings', strings.settings.title],
    ['shop', strings.shop.title],
    ['journal', strings.title.farSide],
  ]) {
    await visit(name, app.press(label));
    await goBack();
  }

  await visit('gallery', app.press(strings.gallery.title));
  await visit('viewer', page.getByTestId('picture-wish').click());
  await goBack();
  await visit('music', page.getByRole('tab').nth(1).click());
  await visit('credits', page.getByRole('tab').nth(2).click());
  await visit('ending', page.getByRole('button', { name: strings.credits.replay }).click());
  await app.press(strings.common.toTitle);

  await visit(
    'chapter-end',
    app.press(strings.title.continue).then(() => page.getByTestId('countdown').waitFor()),
  );
  await visit('route-map', app.press(strings.map.title));
  await visit('chapter-sheet', page.getByTestId('node-a3').click());
  await app.press(strings.common.close, strings.common.back, strings.common.toTitle);

  for (const [index, [name]] of SAVED_SCENES.entries()) {
    if (index > 0) await app.press(strings.common.toTitle);
    await app.press(strings.title.load);
    await page.getByTestId(`slot-${index + 1}`).click();
    if (await page.getByRole('dialog').isVisible()) await app.press(strings.saves.loadAnyway);
    await visit(
      name,
      name === 'reveal' ? app.line.click().then(() => app.line.click()) : app.line.waitFor(),
    );
    if (name === 'reveal') await app.press(strings.reader.keepReading);
  }
  await visit('backlog', app.press(strings.reader.log));
  await visit('saves', app.press(strings.common.close, strings.reader.save));
  await visit('overwrite', page.getByTestId('slot-1').click());
}
