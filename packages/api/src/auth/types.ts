import type { IdentityProof } from '@tidelock/shared';

interface VerifiedIdentity {
  /** The provider's permanent id for the user. Never an email address. */
  subject: string;
  refreshToken?: string;
}

export interface SignInProvider {
  /** Rejects with `invalid_identity` or `provider_unavailable`. */
  verifyProof(proof: IdentityProof, nowMs: number): Promise<VerifiedIdentity>;
  /** Also resolves if `refreshToken` is already invalid. */
  revokeRefreshToken?(refreshToken: string, nowMs: number): Promise<void>;
}

export interface StoredAccount {
  id: string;
  provider: IdentityProof['provider'];
  refreshToken: string | null;
}
