import { stampValue, type SyncRequest } from '@tidelock/shared';
import { Client } from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { callApi, createErrorReply, createLineUpload, signIn } from './support/api-client';
import { startDatabaseProxy } from './support/loopback';
import { setUpServerTests } from './support/test-server';

const POLL_OPTIONS = { timeout: 4000 };
const { startServer, startProcess, getDatabaseUrl, queryRows } = setUpServerTests();

/** Marks line `serial` as read and writes a record of its own, so that both tables change. */
function createMarkedUpload(serial: number): SyncRequest {
  const record = stampValue({ serial }, undefined, { nowMs: serial, writeId: `w${serial}` });
  return { ...createLineUpload(serial), entryFlags: { [`line${serial}`]: record } };
}

/** Uploads line 1, then starts an upload of line 2 and blocks it inside the database. */
async function startBlockedUpload(serverUrl: string) {
  const client = await signIn(serverUrl);
  expect((await client.putSync(createMarkedUpload(1))).status).toBe(200);

  const lockHolder = new Client(getDatabaseUrl());
  await lockHolder.connect();
  await lockHolder.query('BEGIN; SELECT FROM sync_states FOR UPDATE');
  const blockedReply = client.putSync(createMarkedUpload(2)).catch(() => 'connection lost');
  await vi.waitUntil(async () => {
    const waitingRows = await queryRows(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return waitingRows.length > 0;
  }, POLL_OPTIONS);
  return { token: client.token, blockedReply, releaseLock: () => lockHolder.end() };
}

/** Retries the upload of line 2, and expects line 1 and both records to be there. */
async function expectRecovery(serverUrl: string, token: string) {
  await callApi(serverUrl, 'PUT /sync', { token, body: createMarkedUpload(2) });
  const { body } = await callApi(serverUrl, 'GET /sync', { token });
  expect(body.progress.readLineIds).toEqual({ prologue: [[1, 2]] });
  expect(Object.keys(body.entryFlags).sort()).toEqual(['line1', 'line2']);
}

it('loses nothing of 100 concurrent uploads through two server processes', async () => {
  const [first, second] = await Promise.all([startProcess(), startProcess()]);
  const client = await signIn(first.url);

  const replies = await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      callApi(index % 2 ? first.url : second.url, 'PUT /sync', {
        token: client.token,
        body: createMarkedUpload(index + 1),
      }),
    ),
  );

  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
  const { progress, entryFlags } = await client.download();
  expect(progress.readLineIds).toEqual({ prologue: [[1, 100]] });
  expect(Object.keys(entryFlags)).toHaveLength(100);
});

it('loses nothing acknowledged when the server is killed mid-request', async () => {
  const server = await startProcess();
  const { token, blockedReply, releaseLock } = await startBlockedUpload(server.url);

  await server.stop('SIGKILL');
  await releaseLock();

  expect(await blockedReply).toBe('connection lost');
  await expectRecovery((await startServer()).url, token);
});

it('finishes the request in progress on SIGTERM, then exits with 0', async () => {
  const server = await startProcess();
  const { blockedReply, releaseLock } = await startBlockedUpload(server.url);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(server.getOutput, POLL_OPTIONS).toContain('Received SIGTERM');
  await releaseLock();

  expect(await blockedReply).toMatchObject({ status: 200 });
  expect(await exitCode).toBe(0);
});

describe('a cut database connection', () => {
  async function startProxiedServer() {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    return { proxy, url: (await startServer({ DATABASE_URL: proxy.url })).url };
  }

  it('fails the request in progress and loses nothing acknowledged', async () => {
    const { proxy, url } = await startProxiedServer();
    const { token, blockedReply, releaseLock } = await startBlockedUpload(url);

    proxy.disconnect();
    expect(await blockedReply).toEqual(createErrorReply(500, 'internal_error'));
    await releaseLock();
    proxy.reconnect();

    await expectRecovery(url, token);
  });

  it('shows in GET /health until it is restored', async () => {
    const { proxy, url } = await startProxiedServer();
    proxy.disconnect();
    expect(await callApi(url, 'GET /health')).toEqual(
      createErrorReply(503, 'database_unavailable'),
    );
    proxy.reconnect();
    await expect
      .poll(() => callApi(url, 'GET /health'), POLL_OPTIONS)
      .toEqual({ status: 200, body: { status: 'ok' } });
  });
});
