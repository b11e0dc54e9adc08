import { nanoid } from '@reduxjs/toolkit';
import type { Account } from '@tidelock/app/services';
import { getDevState, updateDevState } from '../dev-state';
import { TEST_LOGIN_PREFIX, TEST_LOGINS } from '../test-credentials';
import { showPrompt } from './prompt';

export const testAccount: Account = {
  async requestProof() {
    const login = await showPrompt<string | null>(
      { title: 'Test sign-in', body: 'This card stands in for the platform account.' },
      [...TEST_LOGINS.map((name): [string, string] => [name, name]), ['Cancel', null]],
    );
    return login === null
      ? null
      : { provider: 'google', identityToken: TEST_LOGIN_PREFIX + login, nonce: nanoid() };
  },
  loadSession: async () => getDevState().session,
  saveSession: (session) => updateDevState({ session }),
};
