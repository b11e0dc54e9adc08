import { randomUUID } from 'node:crypto';
import { createGooglePlay } from '@tidelock/api/entitlements/google-play';
import type { Receipt } from '@tidelock/shared';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { testProviders } from '../../dev/server/test-providers';
import {
  createErrorReply,
  createTestReceipt,
  signIn,
  type SignedInClient,
} from './support/api-client';
import { createRsaKeyPair, startProviderMock, type ProviderMock } from './support/provider-mocks';
import { setUpServerTests, type TestServer } from './support/test-server';

const serviceAccountKeys = createRsaKeyPair();
const SETTINGS = {
  packageName: 'com.example.tidelock',
  clientEmail: 'server@example.com',
  privateKey: serviceAccountKeys.privateKeyPem,
};
const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${SETTINGS.packageName}/purchases`;
const PURCHASED_AT = '2027-01-01T00:00:00.000Z';
const POLL_OPTIONS = { timeout: 10_000 };

const { startServer } = setUpServerTests();
let server: TestServer;
let client: SignedInClient;
let playMock: ProviderMock;
let receipt: Receipt;
/** Google Play's current record of the test's one purchase. */
let purchase: { purchaseState: number; purchaseTimeMillis: string; productId?: string };
let voidedTokens: string[];

const playRoutes = new Hono()
  .post('/oauth2.googleapis.com/token', async (context) => {
    const { assertion } = await context.req.parseBody();
    const claims = { issuer: SETTINGS.clientEmail };
    await jwtVerify(String(assertion), serviceAccountKeys.publicKey, claims);
    return context.json({ access_token: 'access-token', token_type: 'Bearer', expires_in: 3600 });
  })
  .use(`${PURCHASES_PATH}/*`, bearerAuth({ token: 'access-token' }))
  .get(`${PURCHASES_PATH}/products/route_a/tokens/:token`, (context) =>
    context.req.param('token') === receipt.token
      ? context.json(purchase)
      : context.json({ error: { code: 400, message: 'Invalid Value' } }, 400),
  )
  // Serves one voided purchase per page.
  .get(`${PURCHASES_PATH}/voidedpurchases`, (context) => {
    const index = Number(context.req.query('token') ?? 0);
    if (index >= voidedTokens.length) return context.json({});
    return context.json({
      voidedPurchases: [{ purchaseToken: voidedTokens[index] }],
      tokenPagination: { nextPageToken: String(index + 1) },
    });
  });

function startPlayServer() {
  const googlePlay = createGooglePlay(SETTINGS, playMock.sendRequest);
  return startServer({}, { ...testProviders, stores: { google: googlePlay } });
}

beforeEach(async () => {
  receipt = { store: 'google', productId: 'route_a', token: randomUUID() };
  purchase = { purchaseState: 0, purchaseTimeMillis: String(Date.parse(PURCHASED_AT)) };
  voidedTokens = [];
  playMock = await startProviderMock(playRoutes);
  server = await startPlayServer();
  client = await signIn(server.url);
});

const getRefundedReply = () => ({ entitlements: [], refundedTransactionIds: [receipt.token] });

describe('a Google Play receipt', () => {
  it('grants its product under the purchase token', async () => {
    expect((await client.verifyReceipt(receipt)).body.entitlements).toEqual([
      { productId: 'route_a', purchasedAt: PURCHASED_AT, transactionId: receipt.token },
    ]);
  });

  it.each<[string, Partial<Receipt>]>([
    ['an unknown token', { token: 'unknown' }],
    ['a token that is a path', { token: '../../../voidedpurchases' }],
    ['a token that is a dot segment', { token: '..' }],
    ['another product', { productId: 'all_routes' }],
    ['a test receipt', createTestReceipt()],
  ])('is refused for %s', async (_description, changes) => {
    const reply = await client.verifyReceipt({ ...receipt, ...changes });
    expect(reply).toEqual(createErrorReply(422, 'invalid_receipt'));
  });

  it('is refused if Google Play names another product in its reply', async () => {
    purchase.productId = 'route_b';
    expect(await client.verifyReceipt(receipt)).toEqual(createErrorReply(422, 'invalid_receipt'));
  });

  it('is refused while its payment is pending', async () => {
    purchase.purchaseState = 2;
    expect(await client.verifyReceipt(receipt)).toEqual(createErrorReply(422, 'invalid_receipt'));
  });

  it('is reported as refunded once it is cancelled', async () => {
    purchase.purchaseState = 1;
    expect((await client.verifyReceipt(receipt)).body).toEqual(getRefundedReply());
  });

  it("changes nothing for its owner when another account's claim is refused", async () => {
    await client.verifyReceipt(receipt);
    const expected = await client.download();
    purchase.purchaseState = 1;
    const otherClient = await signIn(server.url);
    expect((await otherClient.verifyReceipt(receipt)).status).toBe(409);
    expect(await client.download()).toEqual(expected);
  });

  it('gets 503 during an outage', async () => {
    playMock.isDown = true;
    const reply = await client.verifyReceipt(receipt);
    expect(reply).toEqual(createErrorReply(503, 'provider_unavailable'));
  });

  it('stays out of the log', async () => {
    await client.verifyReceipt(receipt);
    playMock.isDown = true;
    await client.verifyReceipt(receipt);
    expect(server.getLog()).toContain('provider_unavailable');
    expect(server.getLog()).not.toContain(receipt.token);
  });
});

describe('the poll of voided purchases', () => {
  beforeEach(async () => {
    await client.verifyReceipt(receipt);
    voidedTokens = ['first-page', 'second-page', receipt.token];
  });

  it('revokes a purchase on its last page', async () => {
    await startPlayServer();
    await expect.poll(client.download, POLL_OPTIONS).toMatchObject(getRefundedReply());
  });

  it('is not undone by sending the receipt again', async () => {
    await startPlayServer();
    await expect.poll(client.download, POLL_OPTIONS).toMatchObject(getRefundedReply());
    expect((await client.verifyReceipt(receipt)).body).toEqual(getRefundedReply());
  });

  it('revokes nothing when it fails', async () => {
    playMock.isDown = true;
    const { getLog } = await startPlayServer();
    await expect.poll(getLog, POLL_OPTIONS).toContain('Maintenance failed');
    expect((await client.download()).entitlements).toHaveLength(1);
  });
});
