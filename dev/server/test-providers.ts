import type { SignInProvider } from '@tidelock/api/auth/types';
import type { GooglePlayClient } from '@tidelock/api/entitlements/types';
import { RequestError } from '@tidelock/api/errors';
import type { Providers } from '@tidelock/api/types';
import { transactionIdSchema } from '@tidelock/shared';
import { TEST_LOGIN_PREFIX, TEST_RECEIPT_PREFIX } from '../test-credentials';

const testSignIn: SignInProvider = {
  async verifyProof({ identityToken }) {
    if (!identityToken.startsWith(TEST_LOGIN_PREFIX)) throw new RequestError('invalid_identity');
    return { subject: identityToken };
  },
};

const testStore: GooglePlayClient = {
  async verifyReceipt({ productId, token }, nowMs) {
    const transactionId = token.slice(TEST_RECEIPT_PREFIX.length);
    const isValid =
      token.startsWith(TEST_RECEIPT_PREFIX) && transactionIdSchema.safeParse(transactionId).success;
    if (!isValid) throw new RequestError('invalid_receipt');
    const purchasedAt = new Date(nowMs).toISOString();
    return { productId, transactionId, purchasedAt, isRefunded: false };
  },
  listRefundedTransactionIds: async () => [],
};

/** The dev app presents its test logins and test receipts as Google's, on every platform. */
export const testProviders: Providers = {
  identity: { google: testSignIn },
  stores: { google: testStore },
};
