import type { Page, Request } from '@playwright/test';
import type { HeadlessApp } from '../../support/headless-app';

/** Drives the built app as a reader would. */
export class AppPage {
  /** Console errors, uncaught errors and requests to other hosts. */
  readonly faults: string[] = [];
  private readonly storyRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly webUrl: string,
    private readonly apiUrl: string | null = null,
  ) {
    page.on('pageerror', (error) => this.faults.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && this.faults.push(message.text()));
    page.on('requestfinished', (request) => this.storyRequests.delete(request));
    page.on('requestfailed', (request) => this.storyRequests.delete(request));
    page.on('request', (request) => {
      if (request.url().includes('/story/')) this.storyRequests.add(request);
      const isOwnHost = ['data:', 'blob:', webUrl, apiUrl].some(
        (prefix) => prefix && request.url().startsWith(prefix),
      );
      if (!isOwnHost) this.faults.push(`Request to ${request.url()}`);
    });
  }

  get line() {
    return this.page.getByTestId('story-line');
  }

  get choices() {
    return this.page.getByTestId('choice');
  }

  /** Starts at the Title, with what `device` has stored. */
  async launch(device?: HeadlessApp) {
    await device?.persist();
    const items = [
      ...(device?.storage.items ?? []),
      [
        'tidelock-dev/state',
        JSON.stringify({ apiUrl: this.apiUrl, backend: this.apiUrl ? 'server' : 'none' }),
      ],
    ];
    await this.page.addInitScript((entries) => {
      if (location.protocol === 'http:' && localStorage.length === 0)
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, items);
    await this.page.goto(this.webUrl);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Presses each button in turn. Of two with one name, the one in the top layer is last. */
  async press(...names: (string | RegExp)[]) {
    for (const [index, name] of names.entries()) {
      if (index > 0) await this.waitForStoryFiles();
      await this.getButton(name).last().click();
    }
  }

  async longPress(name: string) {
    await this.getButton(name).click({ delay: 900 });
  }

  async tapStage(count = 1) {
    await this.getButton('Next line').waitFor();
    for (let index = 0; index < count; index += 1)
      await this.page.mouse.click(this.page.viewportSize().width / 2, 150);
  }

  async openWithDevPanel(chapterId: string, flags = '') {
    await this.press('Dev panel');
    await this.page.getByRole('textbox', { name: 'Chapter' }).fill(chapterId);
    await this.page.getByRole('textbox', { name: 'Flags' }).fill(flags);
    await this.press('Open chapter');
  }

  async skipToNextStop() {
    await this.press('Skip');
    await this.page
      .locator('[aria-label="Skip"][aria-pressed="true"]')
      .waitFor({ state: 'detached' });
  }

  /** Skips to the chapter's end. Needs "Skip read text only" off. */
  async finishChapter(selectOptionIndex: (texts: string[]) => number = () => 0) {
    const keepReading = this.getButton('Keep reading');
    const toolbar = this.page.getByRole('toolbar');
    await toolbar.waitFor();
    while (await toolbar.isVisible()) {
      if (await keepReading.isVisible()) await keepReading.click();
      else if (await this.choices.count())
        await this.choices.nth(selectOptionIndex(await this.choices.allTextContents())).click();
      else await this.skipToNextStop();
      await this.waitForFrames();
    }
  }

  async waitForFrames() {
    await this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }

  /** The screen changes only once a chapter has loaded. */
  async waitForStoryFiles() {
    do await this.waitForFrames();
    while (this.storyRequests.size > 0);
    await this.waitForFrames();
  }

  /** As on a phone, whose assets are in the build, this leaves the app's own files in reach. */
  async setOnline(isOnline: boolean) {
    await this.page.evaluate((value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    }, isOnline);
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }
}
