import {
  createSyncMessage,
  listRecordVersions,
  MAX_THUMBNAIL_LENGTH,
  mergeReadingData,
  stampValue,
  type SyncRequest,
} from '@tidelock/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createLineUpload,
  createProgressUpload,
  createUpload,
  signIn,
  type SignedInClient,
} from './support/api-client';
import { createFullAccount } from './support/full-account';
import { setUpServerTests, type TestServer } from './support/test-server';

const HOUR_MS = 3_600_000;
const { beforeLastChapter, afterLastChapter } = await createFullAccount(MAX_THUMBNAIL_LENGTH);

const { startServer, queryRows } = setUpServerTests();
let server: TestServer;
let client: SignedInClient;
beforeEach(async () => {
  server = await startServer();
  client = await signIn(server.url);
});

const createFlagsUpload = (affinityA: number, nowMs: number) =>
  createUpload({
    entryFlags: { a2: stampValue({ affinityA }, undefined, { nowMs, writeId: `w${nowMs}` }) },
  });

it('gives a new account empty data', async () => {
  expect(await client.download()).toEqual({
    ...createUpload(),
    entitlements: [],
    refundedTransactionIds: [],
  });
});

it('unions read lines', async () => {
  await client.putSync(createLineUpload(1));
  const { body } = await client.putSync(createLineUpload(2));
  expect(body.progress.readLineIds).toEqual({ prologue: [[1, 2]] });
});

it('keeps accounts apart', async () => {
  await client.putSync(createUpload(afterLastChapter));
  const otherClient = await signIn(server.url);
  const { progress, versions } = await otherClient.download();
  expect([progress.readLineIds, versions]).toEqual([{}, {}]);
});

it('answers an older record with the newer one', async () => {
  await client.putSync(createFlagsUpload(20, 2000));
  const { body } = await client.putSync(createFlagsUpload(10, 1000));
  expect(body.entryFlags.a2.value).toEqual({ affinityA: 20 });
});

it('keeps the newer record when an older upload misreports its version', async () => {
  const newerUpload = createFlagsUpload(20, 2000);
  await client.putSync(newerUpload);
  await client.putSync({ ...createFlagsUpload(10, 1000), versions: newerUpload.versions });
  expect((await client.download()).entryFlags).toEqual(newerUpload.entryFlags);
});

it('ignores entitlements in an upload', async () => {
  const purchasedAt = new Date().toISOString();
  const entitlements = [{ productId: 'all_routes', transactionId: 'forged', purchasedAt }];
  const { body } = await client.putSync({ ...createLineUpload(1), entitlements });
  expect(body).toMatchObject({ ...createLineUpload(1), entitlements: [] });
});

it("keeps a timer's earliest start, by the server's clock", async () => {
  const createTimerUpload = (elapsedMs: number): SyncRequest => ({
    ...createProgressUpload({ chapterStates: { a2: 'waiting' } }),
    timerElapsedMs: { a2: elapsedMs },
  });
  await client.putSync(createTimerUpload(HOUR_MS));
  server.clock.nowMs += 5 * HOUR_MS;
  const { body } = await client.putSync(createTimerUpload(0));
  expect(body.timerElapsedMs).toEqual({ a2: 6 * HOUR_MS });
});

describe('a full account', () => {
  const routineRequest = createSyncMessage(
    afterLastChapter,
    {},
    listRecordVersions(beforeLastChapter),
  );
  beforeEach(async () => {
    await client.putSync(createUpload(beforeLastChapter));
  });

  it('downloads as the merge of its uploads', async () => {
    await client.putSync(routineRequest);
    const expected = createUpload(mergeReadingData(beforeLastChapter, afterLastChapter));
    expect(await client.download()).toMatchObject(expected);
  });

  it('moves under 30 KB each way after one chapter, with the largest thumbnails', async () => {
    const { body } = await client.putSync(routineRequest);
    expect(body.versions).toEqual(routineRequest.versions);
    expect(Buffer.byteLength(JSON.stringify(routineRequest))).toBeLessThan(30_000);
    expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(30_000);
  });

  it('rewrites only the records that a chapter changed', async () => {
    await client.putSync(routineRequest);
    // xmin is the transaction that last wrote a row.
    const rows = await queryRows(
      `SELECT name FROM sync_records JOIN sync_states USING (account_id)
       WHERE account_id = $1 AND sync_records.xmin = sync_states.xmin ORDER BY name`,
      [client.accountId],
    );
    expect(rows.map(({ name }) => name)).toEqual(['bookmarks.C', 'results.c9', 'saves.0']);
  });

  it('keeps a slot deleted when an earlier upload is repeated', async () => {
    const marker = stampValue<never>(null, beforeLastChapter.saves[12], {
      nowMs: 0,
      writeId: 'w0',
    });
    await client.putSync(createUpload({ saves: { 12: marker } }));
    await client.putSync(createUpload(beforeLastChapter));
    expect((await client.download()).saves[12]).toEqual(marker);
  });

  it.each([
    ['NUL', '\0'],
    ['a lone surrogate', '\uD800'],
  ])('refuses a snippet with %s, and changes nothing', async (_description, snippet) => {
    const expected = await client.download();
    const autosave = routineRequest.saves[0];
    const saves = { 0: { ...autosave, value: { ...autosave?.value, snippet } } };
    const reply = await client.putSync({ ...routineRequest, saves });
    expect(reply).toEqual({ status: 400, body: { error: 'invalid_body' } });
    expect(await client.download()).toEqual(expected);
  });
});
