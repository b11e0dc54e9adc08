import { createPublicKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { serveOnLoopback } from './loopback';

function exportKeyPair(privateKey: KeyObject) {
  const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return { privateKey, privateKeyPem, publicKey: createPublicKey(privateKey) };
}

export const createRsaKeyPair = () =>
  exportKeyPair(generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey);

export const createEcKeyPair = () =>
  exportKeyPair(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey);

export interface ProviderMock {
  /** While true, every request gets a 503. */
  isDown: boolean;
  /** Sends `https://host/path` to `/host/path` on the mock, so no request leaves loopback. */
  sendRequest: typeof fetch;
}

export async function startProviderMock(routes: Hono): Promise<ProviderMock> {
  const origin = await serveOnLoopback(
    getRequestListener((request) =>
      mock.isDown ? new Response(null, { status: 503 }) : routes.fetch(request),
    ),
  );
  const sendRequest: typeof fetch = (url, options) => {
    const { host, pathname, search } = new URL(String(url));
    return fetch(`${origin}/${host}${pathname}${search}`, options);
  };
  const mock: ProviderMock = { isDown: false, sendRequest };
  return mock;
}
