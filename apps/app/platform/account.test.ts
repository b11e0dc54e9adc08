import { beforeEach, describe, expect, test, vi } from 'vitest';
import { platformAccount as googleAccount } from './account.ts';
import { platformAccount as appleAccount } from './account.ios';

const { apple, google, secureItems } = vi.hoisted(() => ({
  apple: {
    AppleAuthenticationCredentialState: { REVOKED: 0, AUTHORIZED: 1, NOT_FOUND: 2 },
    getCredentialStateAsync: vi.fn(),
    signInAsync: vi.fn(),
  },
  google: { configure: vi.fn(), checkPlayServices: vi.fn(), presentExplicitSignIn: vi.fn() },
  secureItems: new Map<string, string>(),
}));
vi.mock('expo-apple-authentication', () => apple);
vi.mock('react-native-nitro-google-signin', () => ({ GoogleOneTapSignIn: google }));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));
vi.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: async (key: string) => secureItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => secureItems.set(key, value),
  deleteItemAsync: async (key: string) => secureItems.delete(key),
}));

const SESSION = { accountId: 'account', token: 'bearer' };

beforeEach(() => {
  vi.resetAllMocks();
  secureItems.clear();
  google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });
  apple.signInAsync.mockResolvedValue({
    user: 'apple-user',
    identityToken: 'jwt',
    authorizationCode: 'code',
  });
});

describe('Sign in with Google', () => {
  test('gives Google the hash of the nonce in the proof', async () => {
    const proof = await googleAccount.requestProof();
    expect(proof).toEqual({ provider: 'google', identityToken: 'jwt', nonce: 'nonce' });
    expect(google.configure.mock.lastCall).toMatchObject([{ nonce: 'SHA-256(nonce)' }]);
  });

  test('resolves to null when cancelled', async () => {
    google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await googleAccount.requestProof()).toBeNull();
  });

  test('deletes the stored session on sign-out', async () => {
    await googleAccount.saveSession(SESSION);
    await googleAccount.saveSession(null);
    expect(await googleAccount.loadSession()).toBeNull();
  });
});

describe('Sign in with Apple', () => {
  async function signInAndReload() {
    await appleAccount.requestProof();
    await appleAccount.saveSession(SESSION);
    return appleAccount.loadSession();
  }

  test('gives Apple the hash of the nonce in the proof', async () => {
    const proof = await appleAccount.requestProof();
    expect(proof).toMatchObject({ provider: 'apple', authorizationCode: 'code', nonce: 'nonce' });
    expect(apple.signInAsync.mock.lastCall).toMatchObject([{ nonce: 'SHA-256(nonce)' }]);
  });

  test('resolves to null when cancelled', async () => {
    apple.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await appleAccount.requestProof()).toBeNull();
  });

  test.each([
    ['AUTHORIZED', SESSION],
    ['REVOKED', null],
    ['NOT_FOUND', null],
  ] as const)('with credential state %s, loads %j', async (state, expectedSession) => {
    apple.getCredentialStateAsync.mockResolvedValue(
      apple.AppleAuthenticationCredentialState[state],
    );
    expect(await signInAndReload()).toEqual(expectedSession);
  });

  test('keeps the session when the credential state cannot be read', async () => {
    apple.getCredentialStateAsync.mockRejectedValue(new Error('Offline.'));
    expect(await signInAndReload()).toEqual(SESSION);
  });
});
