import { BackendError } from '@tidelock/app/services';
import {
  selectChapterAccess,
  selectContinueReading,
  selectOtherDeviceReading,
} from '@tidelock/app/store/profile/selectors';
import { selectSave, selectSlotFault } from '@tidelock/app/store/saves/selectors';
import { deleteSave, restoreDisplacedSave, saveToSlot } from '@tidelock/app/store/saves/thunks';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { deleteAccount, signIn, signOut } from '@tidelock/app/store/sync/account-thunks';
import { requestSync } from '@tidelock/app/store/sync/sync-thunks';
import { isLineRead, SAVE_SLOTS } from '@tidelock/shared';
import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createMemoryBackend } from '../../dev/stand-ins/memory-backend';
import { launchHeadlessApp, pickWorst } from '../support/headless-app';
import { createProof } from '../support/test-services';

/** The services use no timers, so a sync has finished by the next macrotask. */
async function syncInTurn(...devices) {
  for (const device of devices) await Promise.all([device.dispatch(requestSync()), setImmediate()]);
}

async function saveInChapter(device, chapterId, slot) {
  await device.openChapter(chapterId);
  await device.dispatch(saveToSlot(slot));
  await setImmediate();
}

const getSavedChapter = (device, slot) => selectSave(device.getState(), slot)?.chapterId;

let backend, phone, tablet;
beforeEach(async () => {
  backend = createMemoryBackend(Date.now);
  [phone, tablet] = await Promise.all([
    launchHeadlessApp({ backend }),
    launchHeadlessApp({ backend }),
  ]);
});

it('never calls the backend without an account', async () => {
  const spies = ['getSync', 'putSync', 'verifyReceipt'].map((name) => vi.spyOn(backend, name));
  await phone.readChapters(['prologue']);
  await phone.dispatch(buyProduct('route_a'));
  await syncInTurn(phone);
  expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

describe('two devices on one account', () => {
  beforeEach(async () => {
    for (const device of [phone, tablet]) await device.dispatch(signIn());
  });

  it('offer the further position, and never move the open reading', async () => {
    await tablet.openChapter('prologue');
    await syncInTurn(tablet, phone);
    await phone.openChapter('b1');
    await syncInTurn(phone, tablet);
    const readings = [
      tablet.getState().reader.reading,
      selectContinueReading(tablet.getState()),
      selectOtherDeviceReading(tablet.getState()),
    ];
    expect(readings.map(({ run }) => run.chapterId)).toEqual(['prologue', 'prologue', 'b1']);
  });

  it('keep the further bookmark when a stale open reading goes on', async () => {
    await phone.openChapter('a1');
    await syncInTurn(phone, tablet);
    await tablet.readChapters(['a1']);
    await syncInTurn(tablet, phone);
    phone.readLines(1);
    await syncInTurn(phone, tablet);
    expect(tablet.getData().bookmarks.A.value.run.isFinished).toBe(true);
  });

  it('share a verified purchase', async () => {
    await phone.dispatch(buyProduct('route_b'));
    await syncInTurn(phone, tablet);
    expect(selectChapterAccess(tablet.getState(), 'b9')).toBe('unlocked');
  });

  it('offer back a save that was replaced before it was uploaded', async () => {
    backend.fault = 'failure';
    await saveInChapter(phone, 'a1', 1);
    backend.fault = 'none';
    await saveInChapter(tablet, 'b1', 1);
    await syncInTurn(phone);
    expect(getSavedChapter(phone, 1)).toBe('b1');
    await phone.dispatch(restoreDisplacedSave(1));
    await syncInTurn(phone, tablet);
    expect([getSavedChapter(tablet, 1), phone.getState().profile.displacedSaves[1]]).toEqual([
      'a1',
      undefined,
    ]);
  });

  it('repair a damaged slot from the server', async () => {
    await saveInChapter(phone, 'a1', 1);
    phone.storage.items.set('tidelock/profiles/one/saves/1', '{');
    const restarted = await phone.relaunch();
    await restarted.dispatch(signIn());
    expect([selectSlotFault(restarted.getState(), 1), getSavedChapter(restarted, 1)]).toEqual([
      null,
      'a1',
    ]);
  });

  it.each([
    ['failure', 'unavailable'],
    ['refusal', 'unauthorized'],
  ])('lose nothing on a %s', async (fault, expectedError) => {
    await saveInChapter(phone, 'a1', 1);
    const { data, lastSyncedAt } = phone.getState().profile;
    backend.fault = fault;
    await syncInTurn(phone);
    expect(phone.getState()).toMatchObject({
      profile: { data, lastSyncedAt },
      sync: { lastError: expectedError },
    });
  });

  it('keep a grant that fails verification', async () => {
    vi.spyOn(backend, 'verifyReceipt').mockRejectedValue(new BackendError('rejected'));
    await phone.dispatch(buyProduct('route_b'));
    await syncInTurn(phone);
    expect(selectChapterAccess(phone.getState(), 'b9')).toBe('unlocked');
  });

  it('lose a grant that is refunded', async () => {
    vi.spyOn(backend, 'verifyReceipt').mockResolvedValue({
      entitlements: [],
      refundedTransactionIds: ['transaction-route_b'],
    });
    await phone.dispatch(buyProduct('route_b'));
    await syncInTurn(phone);
    expect(selectChapterAccess(phone.getState(), 'b9')).toBe('locked');
  });

  it.each([
    ['signing out', signOut],
    ['deleting the account', deleteAccount],
  ])('keep reading and purchases after %s', async (_name, leave) => {
    await phone.dispatch(buyProduct('route_a'));
    await saveInChapter(phone, 'a3', 1);
    await phone.dispatch(leave());
    expect([phone.getState().sync.session, await (await phone.relaunch()).loadSlot(1)]).toEqual([
      null,
      'opened',
    ]);
  });

  it("keep each account's data apart", async () => {
    await saveInChapter(phone, 'a1', 1);
    for (const [subject, expected] of [
      ['two', undefined],
      ['one', 'a1'],
    ]) {
      await phone.dispatch(signOut());
      phone.services.account.requestProof = async () => createProof(subject);
      await phone.dispatch(signIn());
      expect(getSavedChapter(phone, 1)).toBe(expected);
    }
  });
});

describe('a guest who signs in', () => {
  beforeEach(() => phone.dispatch(signIn()));

  it('takes the further bookmark with its entry flags, though it is older', async () => {
    await phone.dispatch(buyProduct('route_a'));
    await phone.readChapters(['a1', 'a2']);
    await syncInTurn(phone);
    await tablet.readChapters(['a1'], pickWorst);
    await tablet.dispatch(signIn());
    const { bookmarks, entryFlags } = tablet.getData();
    expect([bookmarks.A.value.run.chapterId, entryFlags.a2.value.affinityA]).toEqual(['a2', 25]);
  });

  it('has a clashing save moved to an empty slot', async () => {
    await saveInChapter(phone, 'a1', 1);
    await saveInChapter(tablet, 'b1', 1);
    await tablet.dispatch(signIn());
    await syncInTurn(phone);
    expect([getSavedChapter(phone, 1), getSavedChapter(phone, 2)]).toEqual(['a1', 'b1']);
  });

  it('chooses when no slot is empty', async () => {
    for (const slot of SAVE_SLOTS) await saveInChapter(phone, 'a1', slot);
    await saveInChapter(tablet, 'b1', 5);
    await tablet.dispatch(signIn());
    expect([
      getSavedChapter(tablet, 5),
      tablet.getState().profile.displacedSaves[5].chapterId,
    ]).toEqual(['a1', 'b1']);
  });
});

it('converges three devices with nothing lost, under lost, late and repeated requests and wrong clocks', async () => {
  const step = fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom('read', 'save', 'delete'),
    amount: fc.integer({ min: 1, max: 60 }),
    network: fc.constantFrom('ok', 'lostRequest', 'lostReply', 'late', 'repeated'),
  });
  const clockErrorsMs = fc.array(fc.integer({ min: -1e10, max: 1e10 }), {
    minLength: 3,
    maxLength: 3,
  });

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 30 }),
    clockErrorsMs,
    async (steps, errorsMs) => {
      const server = createMemoryBackend(Date.now);
      const lateRequests = [];
      let network = 'ok';
      async function putSync(token, request) {
        if (network === 'late' || network === 'repeated')
          lateRequests.unshift(() => server.putSync(token, request));
        if (network === 'lostReply') await server.putSync(token, request);
        if (network !== 'ok' && network !== 'repeated') throw new BackendError('unavailable');
        return server.putSync(token, request);
      }
      const devices = [];
      for (const [index, errorMs] of errorsMs.entries()) {
        const clock = {
          getSample: () => ({ wallMs: 2e12 + errorMs, monotonicMs: 0, processId: 'test' }),
        };
        devices.push(await launchHeadlessApp({ backend: { ...server, putSync }, clock }));
        await devices[index].dispatch(signIn());
        await devices[index].openChapter(['a1', 'a1', 'b1'][index]);
      }

      const readLines = [];
      const expectedLineIdBySlot = new Map();
      for (const { deviceIndex, action, amount, network: nextNetwork } of steps) {
        network = nextNetwork;
        const device = devices[deviceIndex];
        // Each device has two slots of its own, so that the last write to them is known. Slot 12 is contested.
        const slot = amount % 3 === 0 ? 12 : deviceIndex * 2 + (amount % 3);
        if (action === 'read')
          device.readLines(amount, (options) => options[deviceIndex % options.length]);
        else await device.dispatch(action === 'save' ? saveToSlot(slot) : deleteSave(slot));
        if (action !== 'read' && slot !== 12)
          expectedLineIdBySlot.set(slot, action === 'save' ? device.getStop().line.id : undefined);
        readLines.push(device.getStop().line);
        await syncInTurn(device);
      }

      network = 'ok';
      await syncInTurn(...devices);
      for (const sendRequest of lateRequests) await sendRequest();
      await syncInTurn(...devices, ...devices);

      const data = devices[0].getData();
      expect(devices.map((device) => device.getData())).toEqual([data, data, data]);
      expect(
        readLines.filter(
          ({ chapterId, serial }) => !isLineRead(data.progress.readLineIds, chapterId, serial),
        ),
      ).toEqual([]);
      for (const [slot, lineId] of expectedLineIdBySlot)
        expect(data.saves[slot].value?.lineId).toBe(lineId);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
});
