import type { GoogleSignInSettings } from '../provider-settings';
import { createIdentityTokenVerifier } from './identity-token';
import type { SignInProvider } from './types';

export function createGoogleSignIn(
  { clientId }: GoogleSignInSettings,
  sendRequest: typeof fetch,
): SignInProvider {
  const verifyIdentityToken = createIdentityTokenVerifier(
    {
      jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: clientId,
    },
    sendRequest,
  );
  return {
    verifyProof: async (proof, nowMs) => ({ subject: await verifyIdentityToken(proof, nowMs) }),
  };
}
