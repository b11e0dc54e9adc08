import { selectContinueReading, selectKnownSecrets } from '@tidelock/app/store/profile/selectors';
import { mergeReadingData } from '@tidelock/shared';
import { builtStory } from '../support/built-story';
import { launchHeadlessApp } from '../support/headless-app';
import { MemoryStorage } from '../support/memory-storage';
import { createSeededRandom } from '../support/seeded-random';
import { expect, prepareDevice, test } from './support/fixtures';

const BATCH_SIZE = 50;
const INPUTS_PER_SEED = Number(process.env.RANDOM_INPUT_COUNT ?? 1000) / 4;

/** Runs in the page. Returns false at a dead end, where no control can be reached for five seconds. */
async function sendInputs(numbers) {
  const keys = [' ', 'Enter', 'ArrowLeft', 'ArrowRight', 'Control', 'Escape', '1', '2', '3', '4'];
  // A reset and a second account both start from empty data on purpose.
  const excludedLabels = ['Dev panel', 'Test reader two'];
  const sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
  const listControls = () => {
    const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
    return [
      ...layer.querySelectorAll('button:enabled, [role=radio], [role=tab], [role=switch]'),
    ].filter(
      (element) =>
        element.checkVisibility() &&
        !excludedLabels.includes(element.ariaLabel) &&
        !element.closest('[aria-hidden=true]'),
    );
  };
  for (const number of numbers) {
    for (let waitedMs = 0; listControls().length === 0; waitedMs += 50) {
      if (waitedMs > 5000) return false;
      await sleep(50);
    }
    window.seenText = `${window.seenText ?? ''}${document.body.textContent}`;
    const pick = (items) => items[Math.floor(number / 4) % items.length];
    if (number % 4 === 0) {
      for (const type of ['keydown', 'keyup']) {
        document.body.dispatchEvent(new KeyboardEvent(type, { key: pick(keys), bubbles: true }));
        await sleep(pick(keys) === 'Control' ? 40 : 0);
      }
    } else {
      pick(listControls()).click();
      await sleep(0);
    }
  }
  return true;
}

async function launchFromBrowserStorage(page) {
  return launchHeadlessApp({
    storage: new MemoryStorage(await page.evaluate(() => Object.entries(localStorage))),
  });
}

/** Lists the answers that any screen has shown since the last call, and that `device` does not know. */
async function listLeakedAnswers(page, device) {
  const menuText = JSON.parse(await builtStory.readFile('en/menu'));
  const unknownAnswers = builtStory.index.secrets
    .filter((secret) => !selectKnownSecrets(device.getState()).includes(secret))
    .map(({ id }) => menuText[`secret.${id}.answer`]);
  return page.evaluate((answers) => {
    const { seenText } = window;
    window.seenText = '';
    return answers.filter((answer) => seenText.includes(answer));
  }, unknownAnswers);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [seed, chapterId] of [
  [1, 'prologue'],
  [2, 'a1'],
  [3, 'b1'],
  [4, 'c1'],
]) {
  test(`${INPUTS_PER_SEED} random taps, keys, reloads and network changes lose and leak nothing (seed ${seed})`, async ({
    app,
    page,
  }) => {
    const getRandomInt = createSeededRandom(seed * 104_729);
    let previous = await prepareDevice(chapterId, { skipReadOnly: false });
    if (seed % 2 === 0) previous.finishChapter();
    await app.launch(previous);

    for (let batch = 0; batch < INPUTS_PER_SEED / BATCH_SIZE; batch += 1) {
      const event = getRandomInt(6);
      await app.setOnline(event !== 0);
      if (event === 1) await page.reload();
      expect(
        await page.evaluate(
          sendInputs,
          Array.from({ length: BATCH_SIZE }, () => getRandomInt(100_000)),
        ),
      ).toBe(true);

      // Leaving the foreground stores everything.
      await app.setForeground(false);
      const current = await launchFromBrowserStorage(page);
      await app.setForeground(true);
      expect(await listLeakedAnswers(page, current)).toEqual([]);
      const { readLineIds, unlockedCgIds } = mergeReadingData(
        previous.getData(),
        current.getData(),
      ).progress;
      expect(current.getState()).toMatchObject({
        notice: null,
        profile: { data: { progress: { readLineIds, unlockedCgIds } } },
      });
      expect(current.getState().profile.slotFaults).toEqual({});
      expect(selectContinueReading(current.getState())).not.toBeNull();
      previous = current;
    }
  });
}
