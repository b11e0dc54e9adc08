import { randomUUID } from 'node:crypto';
import { createAppStore } from '@tidelock/api/entitlements/app-store';
import { Hono } from 'hono';
import { jwtVerify, type JWTPayload } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { testProviders } from '../../dev/server/test-providers';
import {
  callApi,
  createErrorReply,
  createTestReceipt,
  signIn,
  type SignedInClient,
} from './support/api-client';
import { createCertificateChain } from './support/certificate-chain';
import { createEcKeyPair, startProviderMock, type ProviderMock } from './support/provider-mocks';
import { setUpServerTests } from './support/test-server';

const APP = { bundleId: 'com.example.tidelock', appAppleId: 1234, environment: 'Production' };
const PURCHASED_AT = '2027-01-01T00:00:00.000Z';
const INVALID_RECEIPT = createErrorReply(422, 'invalid_receipt');
const trustedChain = createCertificateChain();
const untrustedChain = createCertificateChain();
const apiKeys = createEcKeyPair();

const { startServer } = setUpServerTests();
let serverUrl: string;
let client: SignedInClient;
let storeMock: ProviderMock;
/** The App Store's current record of the test's one transaction. */
let transaction: JWTPayload;

const storeRoutes = new Hono().get(
  '/api.storekit.apple.com/inApps/v1/transactions/:transactionId',
  async (context) => {
    const bearerToken = String(context.req.header('Authorization')).replace('Bearer ', '');
    const claims = { issuer: 'ISSUER', audience: 'appstoreconnect-v1' };
    const { payload } = await jwtVerify(bearerToken, apiKeys.publicKey, claims);
    const isKnown =
      payload.bid === APP.bundleId &&
      context.req.param('transactionId') === transaction.transactionId;
    if (!isKnown) return context.json({ errorCode: 4040010 }, 404);
    return context.json({ signedTransactionInfo: await trustedChain.signPayload(transaction) });
  },
);

beforeEach(async () => {
  transaction = {
    ...APP,
    transactionId: randomUUID(),
    originalTransactionId: randomUUID(),
    productId: 'route_a',
    originalPurchaseDate: Date.parse(PURCHASED_AT),
  };
  storeMock = await startProviderMock(storeRoutes);
  const appStore = createAppStore(
    {
      bundleId: APP.bundleId,
      appId: APP.appAppleId,
      environment: 'Production',
      issuerId: 'ISSUER',
      keyId: 'KEY',
      privateKey: apiKeys.privateKeyPem,
      rootCertificates: [trustedChain.rootCertificate],
      // The test certificates have no OCSP responder.
      checksCertificateRevocation: false,
    },
    storeMock.sendRequest,
  );
  serverUrl = (await startServer({}, { ...testProviders, stores: { apple: appStore } })).url;
  client = await signIn(serverUrl);
});

const sendReceipt = (token: string) =>
  client.verifyReceipt({ store: 'apple', productId: 'route_a', token });

const sendCurrentReceipt = async () => sendReceipt(await trustedChain.signPayload(transaction));

async function sendNotification(notificationType: string, chain = trustedChain) {
  const data = { ...APP, signedTransactionInfo: await chain.signPayload(transaction) };
  const body = { signedPayload: await chain.signPayload({ notificationType, data }) };
  return callApi(serverUrl, 'POST /entitlements/apple-notifications', { body });
}

async function expectRefunded() {
  expect(await client.download()).toMatchObject({
    entitlements: [],
    refundedTransactionIds: [transaction.originalTransactionId],
  });
}

async function expectOwned() {
  const transactionId = transaction.originalTransactionId;
  expect(await client.download()).toMatchObject({
    entitlements: [{ productId: 'route_a', purchasedAt: PURCHASED_AT, transactionId }],
    refundedTransactionIds: [],
  });
}

describe('an App Store receipt', () => {
  it('grants its product under the original transaction id', async () => {
    await sendCurrentReceipt();
    await expectOwned();
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['the sandbox', { environment: 'Sandbox' }],
    ['local testing', { environment: 'LocalTesting' }],
    ['another product', { productId: 'route_b' }],
    ['an unknown product', { productId: 'route_d' }],
  ])('is refused if it is for %s', async (_description, changes) => {
    Object.assign(transaction, changes);
    expect(await sendCurrentReceipt()).toEqual(INVALID_RECEIPT);
  });

  it('is refused if another root signed it', async () => {
    const token = await untrustedChain.signPayload(transaction);
    expect(await sendReceipt(token)).toEqual(INVALID_RECEIPT);
  });

  it('is refused if it is a test receipt', async () => {
    expect(await sendReceipt(createTestReceipt().token)).toEqual(INVALID_RECEIPT);
  });

  it('grants nothing if it was signed before its refund', async () => {
    const token = await trustedChain.signPayload(transaction);
    transaction.revocationDate = Date.now();
    await sendReceipt(token);
    await expectRefunded();
  });

  it('gets 503 during an outage, which revokes nothing', async () => {
    await sendCurrentReceipt();
    storeMock.isDown = true;
    expect(await sendCurrentReceipt()).toEqual(createErrorReply(503, 'provider_unavailable'));
    await expectOwned();
  });
});

describe('a notification about a refunded purchase', () => {
  beforeEach(async () => {
    await sendCurrentReceipt();
    transaction.revocationDate = Date.now();
  });

  it.each(['REFUND', 'REVOKE'])('revokes it on %s', async (notificationType) => {
    await sendNotification(notificationType);
    await expectRefunded();
  });

  it('restores it on REFUND_REVERSED', async () => {
    await sendNotification('REFUND');
    delete transaction.revocationDate;
    await sendNotification('REFUND_REVERSED');
    await expectOwned();
  });

  it('is acknowledged and ignored if it has another type', async () => {
    expect((await sendNotification('TEST')).status).toBe(200);
    await expectOwned();
  });

  it('is refused if another root signed it', async () => {
    const reply = await sendNotification('REFUND', untrustedChain);
    expect(reply).toEqual(createErrorReply(400, 'invalid_notification'));
    await expectOwned();
  });
});
