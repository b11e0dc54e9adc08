import { randomUUID } from 'node:crypto';
import {
  createSyncMessage,
  EMPTY_PROGRESS,
  EMPTY_READING_DATA,
  syncReplySchema,
  type IdentityProof,
  type Progress,
  type ReadingData,
  type Receipt,
  type SyncRequest,
} from '@tidelock/shared';
import { TEST_LOGIN_PREFIX, TEST_RECEIPT_PREFIX } from '../../../dev/test-credentials';

/** `route` is a method and a path. A string `body` is sent as it is, and any other as JSON. */
export async function callApi(
  serverUrl: string,
  route: string,
  { token, body, headers }: { token?: string; body?: unknown; headers?: object } = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(serverUrl + path, {
    method,
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
}

export const createErrorReply = (status: number, error: string) => ({ status, body: { error } });

export function createTestProof(subject: string = randomUUID()): IdentityProof {
  return { provider: 'google', identityToken: TEST_LOGIN_PREFIX + subject, nonce: randomUUID() };
}

export function createTestReceipt(transactionId: string = randomUUID()): Receipt {
  return { store: 'google', productId: 'route_a', token: TEST_RECEIPT_PREFIX + transactionId };
}

/** A first upload of `data`, from a device that holds nothing else. */
export function createUpload(data: Partial<ReadingData> = {}): SyncRequest {
  return createSyncMessage({ ...EMPTY_READING_DATA, ...data }, {}, {});
}

export function createProgressUpload(progress: Partial<Progress>): SyncRequest {
  return createUpload({ progress: { ...EMPTY_PROGRESS, ...progress } });
}

/** Marks one line of the prologue as read. */
export function createLineUpload(serial: number): SyncRequest {
  return createProgressUpload({ readLineIds: { prologue: [[serial, serial]] } });
}

export async function signIn(serverUrl: string, proof = createTestProof()) {
  const { status, body } = await callApi(serverUrl, 'POST /session', { body: proof });
  if (status !== 200) throw new Error(`POST /session failed: ${status} ${body.error}.`);
  const { accountId, token } = body;
  return {
    accountId,
    token,
    getSync: () => callApi(serverUrl, 'GET /sync', { token }),
    /** The body of `GET /sync`, validated as the app validates it. */
    download: async () =>
      syncReplySchema.parse((await callApi(serverUrl, 'GET /sync', { token })).body),
    putSync: (request: unknown) => callApi(serverUrl, 'PUT /sync', { token, body: request }),
    verifyReceipt: (receipt: Receipt) =>
      callApi(serverUrl, 'POST /entitlements/verify', { token, body: receipt }),
    deleteAccount: () => callApi(serverUrl, 'DELETE /account', { token }),
  };
}
export type SignedInClient = Awaited<ReturnType<typeof signIn>>;
