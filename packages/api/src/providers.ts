import { createAppleSignIn } from './auth/apple-sign-in';
import { createGoogleSignIn } from './auth/google-sign-in';
import { createAppStore } from './entitlements/app-store';
import { createGooglePlay } from './entitlements/google-play';
import type { ProviderSettings } from './provider-settings';
import type { Providers } from './types';

/** Builds the real verifiers. They call Apple and Google through `sendRequest`. */
export function createProviders(
  { appleSignIn, googleSignIn, appStore, googlePlay }: ProviderSettings,
  sendRequest: typeof fetch,
): Providers {
  return {
    identity: {
      apple: appleSignIn && createAppleSignIn(appleSignIn, sendRequest),
      google: googleSignIn && createGoogleSignIn(googleSignIn, sendRequest),
    },
    stores: {
      apple: appStore && createAppStore(appStore, sendRequest),
      google: googlePlay && createGooglePlay(googlePlay, sendRequest),
    },
  };
}
