import { accountSessionSchema, type AccountSession } from '@tidelock/shared';
import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'tidelock.session';

export async function loadSession(): Promise<AccountSession | null> {
  const text = await SecureStore.getItemAsync(SESSION_KEY);
  return text === null ? null : accountSessionSchema.parse(JSON.parse(text));
}

export function saveSession(session: AccountSession | null): Promise<void> {
  return session
    ? SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      })
    : SecureStore.deleteItemAsync(SESSION_KEY);
}
