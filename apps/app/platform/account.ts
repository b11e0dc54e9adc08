import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { Account } from '../services';
import { createNonce } from './nonce';
import { loadSession, saveSession } from './session-store';

/** Android's account: Sign in with Google. iOS uses account.ios.ts. */
export const platformAccount: Account = {
  async requestProof() {
    const { nonce, nonceHash } = await createNonce();
    GoogleOneTapSignIn.configure({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID ?? '',
      nonce: nonceHash,
    });
    await GoogleOneTapSignIn.checkPlayServices();
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (type === 'cancelled') return null;
    if (!data) throw new Error(`Google sign-in returned no credential: ${type}.`);
    return { provider: 'google', identityToken: data.idToken, nonce };
  },
  loadSession,
  saveSession,
};
