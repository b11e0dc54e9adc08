import { describe, expect, it } from 'vitest';
import { DEV_SERVER_ENTRY, RELEASE_SERVER_ENTRY } from '../support/server-process';
import { callApi, createErrorReply, createTestProof } from './support/api-client';
import { startDatabaseProxy } from './support/loopback';
import { setUpServerTests } from './support/test-server';

const { startProcess, getDatabaseUrl } = setUpServerTests();

describe('the release server', () => {
  // A test login is not a JWT, so it is refused before any signing key is requested.
  it('refuses a test login', async () => {
    const { url } = await startProcess(RELEASE_SERVER_ENTRY, {
      GOOGLE_SIGN_IN_CLIENT_ID: 'client',
    });
    const reply = await callApi(url, 'POST /session', { body: createTestProof() });
    expect(reply).toEqual(createErrorReply(401, 'invalid_identity'));
  });

  it('exits when no sign-in audience is set', async () => {
    await expect(startProcess(RELEASE_SERVER_ENTRY)).rejects.toThrow(
      /exited with 1: .*GOOGLE_SIGN_IN_CLIENT_ID/,
    );
  });
});

describe('the dev server', () => {
  it('prints one line with the fix when PostgreSQL does not answer', async () => {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    proxy.disconnect();
    await expect(startProcess(DEV_SERVER_ENTRY, { DATABASE_URL: proxy.url })).rejects.toThrow(
      /exited with 1: .*PostgreSQL is unavailable.*createuser.*DATABASE_URL\.\n$/,
    );
  });
});
