import type { AccountSession, IdentityProof } from '@tidelock/shared';

export interface Account {
  /** Shows the platform's sign-in. Resolves to null when the reader cancels. */
  requestProof(): Promise<IdentityProof | null>;
  loadSession(): Promise<AccountSession | null>;
  /** Null signs out. */
  saveSession(session: AccountSession | null): Promise<void>;
}
