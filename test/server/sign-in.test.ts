import { randomUUID } from 'node:crypto';
import { hashSha256 } from '@tidelock/api/auth/credentials';
import { createProviders } from '@tidelock/api/providers';
import type { IdentityProof } from '@tidelock/shared';
import { Hono } from 'hono';
import { exportJWK, jwtVerify, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { callApi, createErrorReply, createTestProof, signIn } from './support/api-client';
import {
  createEcKeyPair,
  createRsaKeyPair,
  startProviderMock,
  type ProviderMock,
} from './support/provider-mocks';
import { setUpServerTests, type TestServer } from './support/test-server';

type Provider = IdentityProof['provider'];

const CLAIMS_BY_PROVIDER = {
  apple: { iss: 'https://appleid.apple.com', aud: 'com.example.tidelock' },
  google: { iss: 'https://accounts.google.com', aud: 'client.apps.googleusercontent.com' },
};
const INVALID_IDENTITY = createErrorReply(401, 'invalid_identity');
const PROVIDER_UNAVAILABLE = createErrorReply(503, 'provider_unavailable');
const NOW_SEC = Math.floor(Date.now() / 1000);
const issuerKeys = createRsaKeyPair();
const appleClientKeys = createEcKeyPair();

function createIssuerRoutes(revokedTokens: unknown[]) {
  return new Hono()
    .on(
      'GET',
      ['/appleid.apple.com/auth/keys', '/www.googleapis.com/oauth2/v3/certs'],
      async (context) =>
        context.json({ keys: [{ ...(await exportJWK(issuerKeys.publicKey)), kid: 'issuer' }] }),
    )
    .post('/appleid.apple.com/auth/*', async (context, next) => {
      const form = await context.req.parseBody();
      await jwtVerify(String(form.client_secret), appleClientKeys.publicKey, {
        issuer: 'TEAM',
        subject: CLAIMS_BY_PROVIDER.apple.aud,
        audience: 'https://appleid.apple.com',
      });
      await next();
    })
    .post('/appleid.apple.com/auth/token', async (context) => {
      const { code } = await context.req.parseBody();
      const sub = String(code).match(/^code-of-(.+)$/)?.[1];
      if (!sub) return context.json({ error: 'invalid_grant' }, 400);
      const { identityToken } = await createProof('apple', { sub });
      return context.json({ refresh_token: 'refresh-token', id_token: identityToken });
    })
    .post('/appleid.apple.com/auth/revoke', async (context) => {
      const { token } = await context.req.parseBody();
      if (revokedTokens.includes(token)) return context.json({ error: 'invalid_grant' }, 400);
      revokedTokens.push(token);
      return context.body(null);
    });
}

function createClaims(provider: Provider, nonce: string): JWTPayload {
  const times = { iat: NOW_SEC, exp: NOW_SEC + 3600 };
  return { ...CLAIMS_BY_PROVIDER[provider], ...times, sub: 'reader', nonce: hashSha256(nonce) };
}

async function createProof(
  provider: Provider,
  claims: JWTPayload = {},
  { privateKey } = issuerKeys,
): Promise<IdentityProof> {
  const nonce = randomUUID();
  const payload = { ...createClaims(provider, nonce), ...claims };
  const identityToken = await new SignJWT(payload)
    .setProtectedHeader({ alg: 'RS256', kid: 'issuer' })
    .sign(privateKey);
  return { provider, identityToken, nonce, authorizationCode: `code-of-${payload.sub}` };
}

const { startServer } = setUpServerTests();
let server: TestServer;
let issuerMock: ProviderMock;
let revokedTokens: unknown[];

beforeEach(async () => {
  revokedTokens = [];
  issuerMock = await startProviderMock(createIssuerRoutes(revokedTokens));
  const settings = {
    appleSignIn: {
      bundleId: CLAIMS_BY_PROVIDER.apple.aud,
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey: appleClientKeys.privateKeyPem,
    },
    googleSignIn: { clientId: CLAIMS_BY_PROVIDER.google.aud },
    appStore: undefined,
    googlePlay: undefined,
  };
  server = await startServer({}, createProviders(settings, issuerMock.sendRequest));
});

const postSession = (body: IdentityProof) => callApi(server.url, 'POST /session', { body });

describe.each(['apple', 'google'] as const)('%s sign-in', (provider) => {
  it('keys the account by subject, not by email address', async () => {
    const signInWith = async (claims: JWTPayload) =>
      (await signIn(server.url, await createProof(provider, claims))).accountId;
    const accountId = await signInWith({ email: 'old@example.com' });
    expect(await signInWith({ email: 'new@example.com' })).toBe(accountId);
    expect(await signInWith({ email: 'old@example.com', sub: 'other' })).not.toBe(accountId);
  });

  it.each([
    ['an expired token', { iat: NOW_SEC - 7200, exp: NOW_SEC - 3600 }],
    ['a token older than the record of its nonce', { iat: NOW_SEC - 3 * 86_400 }],
    ['a token without an expiry', { exp: undefined }],
    ['a token without a subject', { sub: undefined }],
    ['a wrong audience', { aud: 'another-app' }],
    ['a wrong issuer', { iss: 'https://issuer.example' }],
    ['a wrong nonce', { nonce: hashSha256('another-nonce') }],
  ])('refuses %s', async (_description, claims) => {
    expect(await postSession(await createProof(provider, claims))).toEqual(INVALID_IDENTITY);
  });

  it('refuses a token signed with another key', async () => {
    const proof = await createProof(provider, {}, createRsaKeyPair());
    expect(await postSession(proof)).toEqual(INVALID_IDENTITY);
  });

  it('refuses an unsigned token', async () => {
    const proof = await createProof(provider);
    const identityToken = new UnsecuredJWT(createClaims(provider, proof.nonce)).encode();
    expect(await postSession({ ...proof, identityToken })).toEqual(INVALID_IDENTITY);
  });

  it('refuses a test login', async () => {
    expect(await postSession({ ...createTestProof(), provider })).toEqual(INVALID_IDENTITY);
  });

  it('answers 503 when the signing keys cannot be fetched', async () => {
    issuerMock.isDown = true;
    expect(await postSession(await createProof(provider))).toEqual(PROVIDER_UNAVAILABLE);
  });
});

it('gives the same subject at Apple and at Google separate accounts', async () => {
  const appleClient = await signIn(server.url, await createProof('apple'));
  const googleClient = await signIn(server.url, await createProof('google'));
  expect(appleClient.accountId).not.toBe(googleClient.accountId);
});

describe("Apple's refresh token", () => {
  it.each([undefined, 'used-code'])('is not issued for the code %s', async (authorizationCode) => {
    const proof = { ...(await createProof('apple')), authorizationCode };
    expect(await postSession(proof)).toEqual(INVALID_IDENTITY);
  });

  it("is not taken from another user's code", async () => {
    const proof = { ...(await createProof('apple')), authorizationCode: 'code-of-other' };
    expect(await postSession(proof)).toEqual(INVALID_IDENTITY);
  });

  it('does not block account deletion once it is invalid', async () => {
    const client = await signIn(server.url, await createProof('apple'));
    revokedTokens.push('refresh-token');
    expect((await client.deleteAccount()).status).toBe(204);
  });

  it('is revoked when the account is deleted', async () => {
    const client = await signIn(server.url, await createProof('apple'));
    await client.deleteAccount();
    expect(revokedTokens).toEqual(['refresh-token']);
  });

  async function deleteAccountDuringOutage() {
    const proof = await createProof('apple');
    const client = await signIn(server.url, proof);
    issuerMock.isDown = true;
    expect(await client.deleteAccount()).toEqual(PROVIDER_UNAVAILABLE);
    issuerMock.isDown = false;
    return { proof, client };
  }

  it('is revoked by a retry after an outage', async () => {
    const { client } = await deleteAccountDuringOutage();
    await client.deleteAccount();
    expect(revokedTokens).toEqual(['refresh-token']);
  });

  it('stays out of the log, like every other token', async () => {
    const { proof, client } = await deleteAccountDuringOutage();
    expect(server.getLog()).toContain('provider_unavailable');
    for (const secret of ['refresh-token', 'code-of-reader', proof.identityToken, client.token])
      expect(server.getLog()).not.toContain(secret);
  });
});
