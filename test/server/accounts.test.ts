import { SESSION_LIFETIME_MS } from '@tidelock/api/auth/credentials';
import { beforeEach, describe, expect, it } from 'vitest';
import { stampValue } from '@tidelock/shared';
import {
  callApi,
  createErrorReply,
  createTestProof,
  createTestReceipt,
  createUpload,
  signIn,
} from './support/api-client';
import { setUpServerTests, type TestServer } from './support/test-server';

const { startServer, queryRows } = setUpServerTests();
let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});

const queryAccountRows = (table: string, accountId: string) =>
  queryRows(`SELECT * FROM ${table} AS row WHERE strpos(row::text, $1) > 0`, [accountId]);

describe('a session', () => {
  it.each(['GET /sync', 'PUT /sync', 'POST /entitlements/verify', 'DELETE /account'])(
    'is required by %s',
    async (route) => {
      expect(await callApi(server.url, route)).toEqual(createErrorReply(401, 'missing_token'));
    },
  );

  it('is refused with an unknown token', async () => {
    const reply = await callApi(server.url, 'GET /sync', { token: 'unknown' });
    expect(reply).toEqual(createErrorReply(401, 'invalid_session'));
  });

  it('expires when unused', async () => {
    const client = await signIn(server.url);
    server.clock.nowMs += SESSION_LIFETIME_MS;
    expect(await client.getSync()).toEqual(createErrorReply(401, 'invalid_session'));
  });

  it('is extended by use', async () => {
    const client = await signIn(server.url);
    server.clock.nowMs += SESSION_LIFETIME_MS - 1;
    await client.getSync();
    server.clock.nowMs += SESSION_LIFETIME_MS - 1;
    expect((await client.getSync()).status).toBe(200);
  });

  it('is stored without its token', async () => {
    const { accountId, token } = await signIn(server.url);
    const rows = await queryAccountRows('sessions', accountId);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('is deleted by maintenance once it has expired', async () => {
    server.clock.nowMs -= SESSION_LIFETIME_MS;
    const { accountId } = await signIn(server.url);
    await startServer();
    await expect.poll(() => queryAccountRows('sessions', accountId), { timeout: 5000 }).toEqual([]);
  });
});

it('accepts a nonce once', async () => {
  const proof = createTestProof();
  await signIn(server.url, proof);
  const reply = await callApi(server.url, 'POST /session', { body: proof });
  expect(reply).toEqual(createErrorReply(401, 'nonce_already_used'));
});

describe('DELETE /account', () => {
  it.each(['accounts', 'sessions', 'sync_states', 'sync_records', 'entitlements'])(
    'removes the account from %s',
    async (table) => {
      const client = await signIn(server.url);
      const entryFlags = { a1: stampValue({}, undefined, { nowMs: 0, writeId: 'w1' }) };
      await client.putSync(createUpload({ entryFlags }));
      await client.verifyReceipt(createTestReceipt());
      expect(await queryAccountRows(table, client.accountId)).toHaveLength(1);
      await client.deleteAccount();
      expect(await queryAccountRows(table, client.accountId)).toEqual([]);
    },
  );

  it("ends the sessions of the account's other devices", async () => {
    const phone = await signIn(server.url, createTestProof('two-devices'));
    const tablet = await signIn(server.url, createTestProof('two-devices'));
    await phone.deleteAccount();
    expect(await tablet.putSync(createUpload())).toEqual(createErrorReply(401, 'invalid_session'));
  });

  it('leaves the identity its account id', async () => {
    const before = await signIn(server.url, createTestProof('returning'));
    await before.deleteAccount();
    const after = await signIn(server.url, createTestProof('returning'));
    expect(after.accountId).toBe(before.accountId);
  });
});

describe('a receipt', () => {
  it('creates one entitlement, however often it is sent', async () => {
    const client = await signIn(server.url);
    await client.verifyReceipt(createTestReceipt('repeated'));
    const { body } = await client.verifyReceipt(createTestReceipt('repeated'));
    expect(body.entitlements).toMatchObject([{ productId: 'route_a', transactionId: 'repeated' }]);
  });

  it('stays with the first account that sent it', async () => {
    const [owner, otherClient] = [await signIn(server.url), await signIn(server.url)];
    const receipt = createTestReceipt();
    await owner.verifyReceipt(receipt);
    const reply = await otherClient.verifyReceipt(receipt);
    expect(reply).toEqual(createErrorReply(409, 'receipt_owned_by_another_account'));
    expect((await otherClient.download()).entitlements).toHaveLength(0);
    expect((await owner.download()).entitlements).toHaveLength(1);
  });

  it("gets 503 from a server without that store's credentials", async () => {
    const client = await signIn(server.url);
    const reply = await client.verifyReceipt({ ...createTestReceipt(), store: 'apple' });
    expect(reply).toEqual(createErrorReply(503, 'provider_not_configured'));
  });
});

it('forbids caching the reply that holds a bearer token', async () => {
  const body = JSON.stringify(createTestProof());
  const { headers } = await fetch(`${server.url}/session`, { method: 'POST', body });
  expect(headers.get('Cache-Control')).toBe('no-store');
});
