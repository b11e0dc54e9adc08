import type { RequestListener } from 'node:http';
import { createHttpBackend } from '@tidelock/app/platform/http-backend';
import { expect, it } from 'vitest';
import { createLineUpload, createTestProof, createTestReceipt } from './support/api-client';
import { serveOnLoopback } from './support/loopback';
import { setUpServerTests } from './support/test-server';

const SHORT_TIMEOUT_MS = 200;
const { startServer } = setUpServerTests();

async function getSyncFrom(listener: RequestListener, timeoutMs?: number) {
  return createHttpBackend(await serveOnLoopback(listener), timeoutMs).getSync('token');
}

it("completes an account's life cycle on the real server", async () => {
  const backend = createHttpBackend((await startServer()).url);
  const { token } = await backend.createSession(createTestProof());
  await backend.putSync(token, createLineUpload(1));
  await backend.verifyReceipt(token, createTestReceipt());
  expect(await backend.getSync(token)).toMatchObject({
    ...createLineUpload(1),
    entitlements: [{ productId: 'route_a' }],
  });
  await backend.deleteAccount(token);
  await expect(backend.getSync(token)).rejects.toMatchObject({ kind: 'unauthorized' });
});

it.each([
  [401, 'unauthorized'],
  [409, 'rejected'],
  [429, 'unavailable'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('reports status %i as %s', async (status, kind) => {
  const reply = getSyncFrom((_request, response) => response.writeHead(status).end());
  await expect(reply).rejects.toMatchObject({ kind });
});

it("reports a captive portal's page as unavailable", async () => {
  const reply = getSyncFrom((_request, response) => response.end('<html>Log in</html>'));
  await expect(reply).rejects.toMatchObject({ kind: 'unavailable' });
});

it('times out when the server never answers', async () => {
  const reply = getSyncFrom(() => undefined, SHORT_TIMEOUT_MS);
  await expect(reply).rejects.toMatchObject({ kind: 'unavailable' });
});

it('times out when the reply keeps arriving and never ends', async () => {
  const reply = getSyncFrom((_request, response) => {
    const interval = setInterval(() => response.write(' '), SHORT_TIMEOUT_MS / 10);
    response.on('close', () => clearInterval(interval));
  }, SHORT_TIMEOUT_MS);
  await expect(reply).rejects.toMatchObject({ kind: 'unavailable' });
});
