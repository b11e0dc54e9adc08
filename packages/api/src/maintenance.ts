import { deleteExpiredCredentials } from './auth/repository';
import { recordRefunds } from './entitlements/repository';
import { getErrorMessage } from './errors';
import type { ServerContext } from './types';

export const MAINTENANCE_INTERVAL_MS = 24 * 3_600_000;

/**
 * Idempotent, so every server runs it. A failure is only logged: Google Play lists 30 days of
 * refunds, so the next run catches up.
 */
export async function runMaintenance(server: ServerContext): Promise<void> {
  const { pool, providers, logger, getNowMs } = server;
  try {
    await deleteExpiredCredentials(pool, getNowMs());
    const googlePlay = providers.stores.google;
    if (googlePlay) await recordRefunds(pool, await googlePlay.listRefundedTransactionIds());
  } catch (error) {
    logger.error(`Maintenance failed: ${getErrorMessage(error)}`);
  }
}
