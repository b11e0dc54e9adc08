import {
  AppleAuthenticationCredentialState,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';
import type { Account } from '../services';
import { createNonce } from './nonce';
import { loadSession, saveSession } from './session-store';

const APPLE_USER_KEY = 'tidelock.apple-user';

/** A check that fails, such as offline, revokes nothing. */
async function isCredentialRevoked(): Promise<boolean> {
  const appleUserId = await SecureStore.getItemAsync(APPLE_USER_KEY);
  if (!appleUserId) return true;
  const state = await getCredentialStateAsync(appleUserId).catch(() => null);
  return (
    state === AppleAuthenticationCredentialState.REVOKED ||
    state === AppleAuthenticationCredentialState.NOT_FOUND
  );
}

/** iOS's account: Sign in with Apple. It requests neither the name nor the email address. */
export const platformAccount: Account = {
  async requestProof() {
    const { nonce, nonceHash } = await createNonce();
    const credential = await signInAsync({ requestedScopes: [], nonce: nonceHash }).catch(
      (error: { code?: string }) => {
        if (error.code === 'ERR_REQUEST_CANCELED') return null;
        throw error;
      },
    );
    if (!credential) return null;
    const { user, identityToken, authorizationCode } = credential;
    if (!identityToken || !authorizationCode)
      throw new Error('The Apple credential lacks identityToken or authorizationCode.');
    await SecureStore.setItemAsync(APPLE_USER_KEY, user);
    return { provider: 'apple', identityToken, authorizationCode, nonce };
  },
  async loadSession() {
    const session = await loadSession();
    if (!session || !(await isCredentialRevoked())) return session;
    await saveSession(null);
    return null;
  },
  saveSession,
};
