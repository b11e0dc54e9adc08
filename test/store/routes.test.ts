import {
  selectContinueReading,
  selectHasUnreadFarSide,
  selectKnownSecrets,
} from '@tidelock/app/store/profile/selectors';
import {
  adoptReplay,
  openFarSide,
  recordOpenReading,
} from '@tidelock/app/store/reader/open-thunks';
import { selectOptions } from '@tidelock/app/store/reader/selectors';
import { rewindTo, skipLines } from '@tidelock/app/store/reader/step-thunks';
import { saveToSlot } from '@tidelock/app/store/saves/thunks';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { isLineRead, isOutOfOrder, planNewGame, planNextChapter } from '@tidelock/shared';
import { countSerials, getRouteId, listRouteChapterIds, ROUTE_IDS } from '@tidelock/story/runtime';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { builtStory } from '../support/built-story';
import { launchHeadlessApp, pickWorst } from '../support/headless-app';

const goOnTo = (chapterId) =>
  app.openPlanned((data) => planNextChapter(data, app.getState().reader.reading, chapterId));
const getEntryFlags = (chapterId) => app.getData().entryFlags[chapterId]?.value;
const isReplaying = () => app.getState().reader.reading.isReplay;

function getRouteRecords({ bookmarks, entryFlags, results }, routeId) {
  return [
    bookmarks[routeId],
    ...listRouteChapterIds(routeId).flatMap((id) => [entryFlags[id], results[id]]),
  ];
}

let app;
beforeEach(async () => {
  app = await launchHeadlessApp();
  await app.dispatch(buyProduct('all_routes'));
  await app.readChapters(['prologue', 'a1']);
});

describe('bookmarks', () => {
  it('start every route from the prologue', async () => {
    await app.openChapter('b1');
    expect(app.getRun().entryFlags).toMatchObject({ affinityA: 15, affinityB: 15 });
  });

  it('keep one route while another is read', async () => {
    await app.openChapter('a2');
    app.readLines(80);
    const leftRun = app.getRun();
    await app.readChapters(['b1']);
    await app.openChapter('a2');
    expect([app.getRun(), isReplaying()]).toEqual([leftRun, false]);
  });

  it('offer a recap after another route, and not on reading straight on', async () => {
    await goOnTo('a2');
    expect(app.getState().reader.recap).toBeNull();
    await app.openChapter('b1');
    await app.openChapter('a2');
    expect(app.getState().reader.recap.chapterId).toBe('a1');
  });

  it('stay where they are when a later chapter is opened', async () => {
    await app.openChapter('a2');
    app.readLines(5);
    const leftRun = app.getRun();
    await app.readChapters(['a9']);
    expect(app.getData().bookmarks.A.value.run).toEqual(leftRun);
  });

  it('start a chapter out of order from the nearest earlier entry flags', async () => {
    expect(isOutOfOrder(app.getData(), 'a5')).toBe(true);
    await app.openChapter('a5');
    expect(app.getRun().entryFlags).toEqual(getEntryFlags('a2'));
  });
});

describe('a replay', () => {
  it('changes no autosave, bookmark or entry flags', async () => {
    const before = [app.getData().saves[0], getRouteRecords(app.getData(), 'A')];
    await app.readChapters(['a1'], pickWorst);
    expect([app.getData().saves[0], getRouteRecords(app.getData(), 'A')]).toEqual(before);
  });

  it('marks the earlier picks', async () => {
    await app.replayChapter('a1');
    app.readUntil(({ line }) => line.type === 'choice');
    const markedSerials = selectOptions(app.getState())
      .filter(({ isRecordedPick }) => isRecordedPick)
      .map(({ serial }) => serial);
    expect(markedSerials).toEqual([app.getData().results.a1.value.picks[0].optionSerial]);
  });

  it('is what Continue resumes', async () => {
    await app.replayChapter('a1');
    app.readLines(5);
    await app.persist();
    expect(selectContinueReading((await app.relaunch()).getState())).toMatchObject({
      isReplay: true,
      run: app.getRun(),
    });
  });

  it('starts from a slot behind the bookmark', async () => {
    await app.openChapter('a2');
    await app.dispatch(saveToSlot(1));
    app.readLines(3);
    await app.loadSlot(1);
    expect(isReplaying()).toBe(true);
  });

  it('starts when a New Game reaches a started route', async () => {
    await app.openPlanned(planNewGame);
    app.finishChapter(pickWorst);
    await goOnTo('a1');
    expect([isReplaying(), getEntryFlags('a1').affinityA, getEntryFlags('b1').affinityB]).toEqual([
      true,
      15,
      0,
    ]);
  });

  it('can become the reading, with every chapter that it finished', async () => {
    await app.readChapters(['a2', 'a3']);
    await app.readChapters(['a1'], pickWorst);
    await goOnTo('a2');
    app.finishChapter();
    app.dispatch(adoptReplay());
    expect([getEntryFlags('a2').affinityA, getEntryFlags('a3').affinityA]).toEqual([5, 30]);
    expect(selectContinueReading(app.getState())).toMatchObject({
      isReplay: false,
      run: { chapterId: 'a2' },
    });
  });
});

describe('a secret', () => {
  it('stops Skip at its unread reveal', async () => {
    await app.openChapter('c1');
    for (
      app.dispatch(skipLines(Infinity, false));
      app.getStop().line.type === 'choice';
      app.dispatch(skipLines(Infinity, false))
    ) {
      app.readLines(1);
    }
    expect([app.getStop().line.reveals, app.getState().reader.reveal.secretId]).toEqual([
      'wish',
      'wish',
    ]);
  });

  it('is never stored as a flag', async () => {
    await app.readChapters(['c1', 'a1']);
    await app.persist();
    expect([...app.storage.items.values()].join()).not.toContain('secret_');
  });

  it('leads straight to its unread passage', async () => {
    expect(selectHasUnreadFarSide(app.getState(), 'a1')).toBe(false);
    await app.readChapters(['c1']);
    expect(selectHasUnreadFarSide(app.getState(), 'a1')).toBe(true);
    await app.dispatch(openFarSide('a1'));
    expect([app.getStop().stage.farSide.secretId, isReplaying()]).toEqual(['wish', true]);
  });
});

describe('over random reading, switching, rewinding and replaying', () => {
  const chapterId = fc.constantFrom('a1', 'a2', 'b1', 'b2', 'c1', 'c2');
  const command = fc.oneof(
    fc.tuple(fc.constantFrom('openChapter', 'replayChapter'), chapterId),
    fc.tuple(fc.constantFrom('read', 'read', 'rewind'), fc.nat(500)),
  );

  async function runCommand(device, [name, argument], onLine = () => undefined) {
    if (name === 'rewind')
      device.dispatch(rewindTo(argument % countSerials(device.getRun().trail)));
    else if (name !== 'read') await device[name](argument);
    for (let index = 0; name === 'read' && index < argument; index += 1) {
      device.readLines(1, (options) => options[(argument + index) % options.length]);
      onLine();
    }
    device.dispatch(recordOpenReading());
  }

  async function assertForEachCommand(check) {
    await app.persist();
    const property = fc.asyncProperty(
      fc.array(command, { minLength: 15, maxLength: 25 }),
      async (commands) => {
        const device = await app.relaunch();
        await device.openChapter('c1');
        for (const next of commands) await check(device, next);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
  }

  it('no route changes through another run', () =>
    assertForEachCommand(async (device, next) => {
      const before = device.getData();
      await runCommand(device, next);
      const { run, isReplay } = device.getState().reader.reading;
      for (const routeId of ROUTE_IDS.filter(
        (id) => isReplay || id !== getRouteId(run.chapterId),
      )) {
        expect(getRouteRecords(device.getData(), routeId)).toEqual(
          getRouteRecords(before, routeId),
        );
      }
    }));

  it('no secret is offered to a screen before its reveal is read', () =>
    assertForEachCommand((device, next) =>
      runCommand(device, next, () => {
        const shownIds = [
          device.getStop().stage.farSide?.secretId,
          ...selectOptions(device.getState()).map(({ secretId }) => secretId),
          ...selectKnownSecrets(device.getState()).map(({ id }) => id),
        ];
        const leaks = builtStory.index.secrets.filter(
          ({ id, revealedIn, revealSerial }) =>
            shownIds.includes(id) &&
            !isLineRead(device.getData().progress.readLineIds, revealedIn, revealSerial),
        );
        expect(leaks).toEqual([]);
      }),
    ));
});
