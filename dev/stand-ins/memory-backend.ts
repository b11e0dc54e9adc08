import { BACKEND_TIMEOUT_MS, BackendError, type Backend } from '@tidelock/app/services';
import {
  applySyncRequest,
  createSyncReply,
  EMPTY_SYNC_DOCUMENT,
  mergeEntitlements,
  syncRequestSchema,
  type Entitlement,
  type RecordVersions,
  type SyncDocument,
} from '@tidelock/shared';
import { TEST_LOGIN_PREFIX, TEST_RECEIPT_PREFIX } from '../test-credentials';

export const BACKEND_FAULTS = ['none', 'delay', 'timeout', 'failure', 'refusal'] as const;
export type BackendFault = (typeof BACKEND_FAULTS)[number];

const DELAY_MS_BY_FAULT: Partial<Record<BackendFault, number>> = {
  delay: 3000,
  timeout: BACKEND_TIMEOUT_MS,
};

interface StoredAccount {
  document: SyncDocument;
  entitlements: Entitlement[];
}

/** The backend's calls, in memory, on the same merge as the server. Set `fault` to make them misbehave. */
export function createMemoryBackend(getNowMs: () => number): Backend & { fault: BackendFault } {
  const accountById = new Map<string, StoredAccount>();
  const accountIdByToken = new Map<string, string>();
  let sessionCount = 0;

  async function applyFault() {
    const { fault } = backend;
    const delayMs = DELAY_MS_BY_FAULT[fault];
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (fault === 'timeout' || fault === 'failure') throw new BackendError('unavailable');
    if (fault === 'refusal') throw new BackendError('unauthorized');
  }

  async function findAccount(token: string): Promise<StoredAccount> {
    await applyFault();
    const account = accountById.get(accountIdByToken.get(token) ?? '');
    if (!account) throw new BackendError('unauthorized');
    return account;
  }

  const createReply = (
    { document, entitlements }: StoredAccount,
    clientVersions?: RecordVersions,
  ) => ({
    ...createSyncReply(document, getNowMs(), clientVersions),
    entitlements,
    refundedTransactionIds: [],
  });

  const backend: Backend & { fault: BackendFault } = {
    fault: 'none',
    async createSession({ identityToken }) {
      await applyFault();
      const accountId = identityToken.replace(TEST_LOGIN_PREFIX, '').replace(/\W/g, '-');
      sessionCount += 1;
      const token = `memory-session-${sessionCount}`;
      accountIdByToken.set(token, accountId);
      if (!accountById.has(accountId))
        accountById.set(accountId, { document: EMPTY_SYNC_DOCUMENT, entitlements: [] });
      return { accountId, token };
    },
    async deleteAccount(token) {
      await findAccount(token);
      const accountId = accountIdByToken.get(token) ?? '';
      accountById.delete(accountId);
      for (const [otherToken, otherId] of accountIdByToken)
        if (otherId === accountId) accountIdByToken.delete(otherToken);
    },
    getSync: async (token) => createReply(await findAccount(token)),
    async putSync(token, request) {
      const account = await findAccount(token);
      account.document = applySyncRequest(
        account.document,
        syncRequestSchema.parse(request),
        getNowMs(),
      );
      return createReply(account, request.versions);
    },
    async verifyReceipt(token, receipt) {
      const account = await findAccount(token);
      if (!receipt.token.startsWith(TEST_RECEIPT_PREFIX)) throw new BackendError('rejected');
      const transactionId = receipt.token.slice(TEST_RECEIPT_PREFIX.length);
      const entitlement = {
        productId: receipt.productId,
        transactionId,
        purchasedAt: new Date(getNowMs()).toISOString(),
      };
      account.entitlements = mergeEntitlements(account.entitlements, [entitlement]);
      return createReply(account);
    },
  };
  return backend;
}
