import type {
  AccountSession,
  EntitlementsReply,
  IdentityProof,
  Receipt,
  SyncReply,
  SyncRequest,
} from '@tidelock/shared';

/**
 * `unauthorized`: 401. `rejected`: another 4xx that a retry cannot fix.
 * `unavailable`: a timeout, a network error, 429 or 5xx.
 */
export type BackendErrorKind = 'unauthorized' | 'rejected' | 'unavailable';

export class BackendError extends Error {
  constructor(readonly kind: BackendErrorKind) {
    super(`Backend call failed: ${kind}.`);
  }
}

export const BACKEND_TIMEOUT_MS = 10_000;

/** Each call settles within `BACKEND_TIMEOUT_MS`, and rejects with a `BackendError`. */
export interface Backend {
  createSession(proof: IdentityProof): Promise<AccountSession>;
  deleteAccount(token: string): Promise<void>;
  getSync(token: string): Promise<SyncReply>;
  putSync(token: string, request: SyncRequest): Promise<SyncReply>;
  verifyReceipt(token: string, receipt: Receipt): Promise<EntitlementsReply>;
}
