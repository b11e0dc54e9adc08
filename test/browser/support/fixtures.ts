import { test as base, expect } from '@playwright/test';
import { settingsChanged } from '@tidelock/app/store/settings/slice';
import type { Settings } from '@tidelock/shared';
import type { ChapterId, Locale } from '@tidelock/story/runtime';
import { builtStory } from '../../support/built-story';
import { launchHeadlessApp, type HeadlessApp } from '../../support/headless-app';
import { startWebServer, WEB_BUILD_DIRECTORY } from '../../support/web-server';
import { AppPage } from './app-page';

export { expect };

/** Every test also fails on a console error or a request to another host. */
export const test = base.extend<{ app: AppPage }, { webUrl: string }>({
  webUrl: [
    async ({}, provide) => {
      const server = await startWebServer(WEB_BUILD_DIRECTORY);
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],
  async app({ page, webUrl }, provide) {
    const app = new AppPage(page, webUrl);
    await provide(app);
    expect(app.faults).toEqual([]);
  },
});

/** A device to launch the page from. Lines appear at once unless `settings` say otherwise. */
export async function prepareDevice(chapterId: ChapterId | null, settings: Partial<Settings> = {}) {
  const device = await launchHeadlessApp();
  device.dispatch(settingsChanged({ textSpeed: 5, ...settings }));
  if (chapterId) await device.openChapter(chapterId);
  return device;
}

export async function readCurrentText(device: HeadlessApp, locale: Locale = 'en'): Promise<string> {
  const { chapterId, textKey } = device.getStop().line;
  return JSON.parse(await builtStory.readFile(`${locale}/${chapterId}`))[textKey];
}
