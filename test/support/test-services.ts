import type { Services, StorePurchase } from '@tidelock/app/services';
import type { ProductId } from '@tidelock/shared';
import { createMemoryBackend } from '../../dev/stand-ins/memory-backend';
import { TEST_LOGIN_PREFIX, TEST_RECEIPT_PREFIX } from '../../dev/test-credentials';
import { builtStory } from './built-story';
import { MemoryStorage } from './memory-storage';

let idCount = 0;
const ignoreListener = () => () => undefined;

export function createPurchase(productId: ProductId): StorePurchase {
  const transactionId = `transaction-${productId}`;
  return {
    productId,
    transactionId,
    purchasedAt: new Date(0).toISOString(),
    receipt: { store: 'google', productId, token: TEST_RECEIPT_PREFIX + transactionId },
  };
}

export const createProof = (subject: string) => ({
  provider: 'google' as const,
  identityToken: TEST_LOGIN_PREFIX + subject,
  nonce: 'nonce',
});

/** Scripted services in which every call succeeds. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    account: {
      requestProof: async () => createProof('one'),
      loadSession: async () => null,
      saveSession: async () => undefined,
    },
    ads: { isReady: async () => true, show: async () => 'completed' },
    backend: createMemoryBackend(Date.now),
    billing: {
      getPrices: async () => ({}),
      purchase: async (productId) => ({ status: 'success', purchase: createPurchase(productId) }),
      getInventory: async () => ({ purchases: [], pendingProductIds: [] }),
      restore: async () => ({ purchases: [], pendingProductIds: [] }),
      finish: async () => undefined,
      onPurchase: ignoreListener,
    },
    clock: {
      getSample: () => ({ wallMs: Date.now(), monotonicMs: performance.now(), processId: 'test' }),
    },
    device: {
      createUniqueId: () => `w${(idCount += 1)}x`,
      getLanguageTags: () => ['en-GB'],
      onForegroundChange: ignoreListener,
      onOnlineChange: ignoreListener,
    },
    reminders: { requestPermission: async () => true, replaceAll: async () => undefined },
    storage: new MemoryStorage(),
    story: builtStory,
    ...overrides,
  };
}
