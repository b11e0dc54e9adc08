import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_BODY_BYTES } from '@tidelock/api/http/request-body';
import { FORMAT_VERSION, stampValue } from '@tidelock/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  callApi,
  createErrorReply,
  createLineUpload,
  createProgressUpload,
  createUpload,
  signIn,
  type SignedInClient,
} from './support/api-client';
import { setUpServerTests, type TestServer } from './support/test-server';

const { startServer } = setUpServerTests();
const UPLOAD = createLineUpload(1);
const UPLOAD_TEXT = JSON.stringify(UPLOAD);
const WRITE_CONTEXT = { nowMs: 0, writeId: 'w1' };
const DELETION_MARKER = stampValue(null, undefined, WRITE_CONTEXT);

const createIds = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);

async function expectNoReadLines(client: SignedInClient) {
  expect((await client.download()).progress.readLineIds).toEqual({});
}

describe('PUT /sync', () => {
  let server: TestServer;
  let client: SignedInClient;
  beforeEach(async () => {
    server = await startServer();
    client = await signIn(server.url);
  });

  it.each([
    ['broken JSON', 'invalid_json', UPLOAD_TEXT.slice(0, -1)],
    ['an empty body', 'invalid_json', ''],
    ['a top-level __proto__', 'invalid_json', UPLOAD_TEXT.replace('{', '{"__proto__":{},')],
    ['a nested __proto__', 'invalid_json', UPLOAD_TEXT.replace('prologue', '__proto__')],
    ['an escaped __proto__', 'invalid_json', UPLOAD_TEXT.replace('prologue', '\\u005f_proto__')],
    ['a raw NUL', 'invalid_json', UPLOAD_TEXT.replace('prologue', 'a\0')],
    ['an escaped NUL', 'invalid_body', UPLOAD_TEXT.replace('prologue', 'a\\u0000')],
    ['null', 'invalid_body', 'null'],
    ['a thirteenth slot', 'invalid_body', { ...UPLOAD, saves: { 13: DELETION_MARKER } }],
    ['a newer format', 'unsupported_format_version', { formatVersion: FORMAT_VERSION + 1 }],
  ])('refuses %s with %s', async (_description, code, body) => {
    expect(await client.putSync(body)).toEqual(createErrorReply(400, code));
    await expectNoReadLines(client);
  });

  it.each([
    ['a declared length', { 'Content-Length': MAX_BODY_BYTES + 1 }, UPLOAD_TEXT],
    ['no declared length', {}, UPLOAD_TEXT.padEnd(MAX_BODY_BYTES + 1)],
  ])('refuses a body over 2 MB with %s, before it ends', async (_description, headers, chunk) => {
    const upload = request(`${server.url}/sync`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${client.token}`, ...headers },
    });
    upload.write(chunk);
    const [response] = (await once(upload, 'response')) as [IncomingMessage];
    const reply = { status: response.statusCode, body: await json(response) };
    upload.destroy();
    expect(reply).toEqual(createErrorReply(413, 'body_too_large'));
    await expectNoReadLines(client);
  });

  it('logs no server error when a body without a declared length is cut off', async () => {
    const upload = request(`${server.url}/sync`, {
      method: 'PUT',
      headers: { Expect: '100-continue' },
    });
    await once(upload, 'continue');
    await once(upload.destroy(), 'error');
    // A database round trip lets the server finish with the closed connection.
    await client.getSync();
    expect(server.getLog()).not.toContain('internal_error');
  });

  it('accepts a body of exactly 2 MB', async () => {
    expect((await client.putSync(UPLOAD_TEXT.padEnd(MAX_BODY_BYTES))).status).toBe(200);
  });

  const createPictureUpload = (prefix: string) =>
    createProgressUpload({ unlockedCgIds: createIds(prefix, 300) });

  function createLargeRecordUpload(prefix: string) {
    const flags = Object.fromEntries(createIds('f'.repeat(50), 500).map((name) => [name, 1]));
    const record = stampValue(flags, undefined, WRITE_CONTEXT);
    const entryFlags = Object.fromEntries(createIds(prefix, 25).map((key) => [key, record]));
    return createUpload({ entryFlags });
  }

  it.each([
    ['ids', createPictureUpload],
    ['record bytes', createLargeRecordUpload],
  ])('refuses valid uploads that add up to too many %s', async (_description, createRequest) => {
    expect((await client.putSync(createRequest('first'))).status).toBe(200);
    const expected = await client.download();
    const reply = await client.putSync(createRequest('second'));
    expect(reply).toEqual(createErrorReply(413, 'account_too_large'));
    expect(await client.download()).toEqual(expected);
  });
});

it('answers an unknown path with not_found', async () => {
  const { url } = await startServer();
  expect(await callApi(url, 'GET /unknown')).toEqual(createErrorReply(404, 'not_found'));
});

describe('rate limits', () => {
  async function exhaustAccountLimit() {
    const { url } = await startServer({ ACCOUNT_REQUESTS_PER_MINUTE: '1' });
    const client = await signIn(url);
    await client.getSync();
    return { url, client };
  }

  it('refuse an account that is over its limit, and change nothing', async () => {
    const { client } = await exhaustAccountLimit();
    expect(await client.putSync(UPLOAD)).toEqual(createErrorReply(429, 'rate_limited'));
    const otherServer = await startServer();
    const { body } = await callApi(otherServer.url, 'GET /sync', { token: client.token });
    expect(body.progress.readLineIds).toEqual({});
  });

  it('count each account separately', async () => {
    const { url } = await exhaustAccountLimit();
    const otherClient = await signIn(url);
    expect((await otherClient.getSync()).status).toBe(200);
  });

  it('send Retry-After', async () => {
    const { url } = await startServer({ ADDRESS_REQUESTS_PER_MINUTE: '1' });
    await callApi(url, 'GET /health');
    const { headers } = await fetch(`${url}/health`);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it.each([
    ['ignore X-Forwarded-For without a proxy', '0', ['192.0.2.1', '192.0.2.2'], 429],
    ['separate the clients of a trusted proxy', '1', ['192.0.2.1', '192.0.2.2'], 200],
    ['ignore entries that the client added', '1', ['192.0.2.1', '192.0.2.2, 192.0.2.1'], 429],
    ['count an IPv6 /64 network as one client', '1', ['2001:db8::1', '2001:db8::2:1'], 429],
    ['separate IPv6 /64 networks', '1', ['2001:db8::1', '2001:db8:0:1::1'], 200],
    ['accept an IPv6 zone id', '1', ['fe80::1%eth0', 'fe80::2%eth0'], 429],
    ['separate IPv4-mapped addresses', '1', ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], 200],
  ])('%s', async (_description, TRUSTED_PROXY_COUNT, headerValues, expectedSecondStatus) => {
    const { url } = await startServer({ ADDRESS_REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT });
    const statuses = [];
    for (const headerValue of headerValues) {
      const headers = { 'X-Forwarded-For': headerValue };
      statuses.push((await callApi(url, 'GET /health', { headers })).status);
    }
    expect(statuses).toEqual([200, expectedSecondStatus]);
  });
});

it.each([
  ['', null],
  ['http://localhost:9000', null],
  ['http://localhost:9000, http://localhost:8081', 'http://localhost:8081'],
  ['*', '*'],
])('with CORS_ORIGINS "%s", allows the origin %s', async (CORS_ORIGINS, expectedHeader) => {
  const { url } = await startServer({ CORS_ORIGINS });
  const { headers } = await fetch(`${url}/sync`, { headers: { Origin: 'http://localhost:8081' } });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});
