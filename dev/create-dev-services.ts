import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@tidelock/app/platform/clock';
import { systemDevice } from '@tidelock/app/platform/device';
import { createHttpBackend } from '@tidelock/app/platform/http-backend';
import { bundledStory } from '@tidelock/app/platform/story-source';
import type { Backend, Clock, Services } from '@tidelock/app/services';
import Constants from 'expo-constants';
import { getDevState } from './dev-state';
import { createMemoryBackend } from './stand-ins/memory-backend';
import { testAccount } from './stand-ins/test-account';
import { testAds } from './stand-ins/test-ads';
import { testBilling } from './stand-ins/test-billing';
import { testReminders } from './stand-ins/test-reminders';
import { DEV_API_PORT } from './test-credentials';

const offsetClock: Clock = {
  getSample() {
    const { wallMs, monotonicMs, processId } = systemClock.getSample();
    const { clockOffsetMs } = getDevState();
    return { wallMs: wallMs + clockOffsetMs, monotonicMs: monotonicMs + clockOffsetMs, processId };
  },
};

function getApiUrl(): string {
  const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  return getDevState().apiUrl ?? `http://${bundleHost}:${DEV_API_PORT}`;
}

/** Follows the panel's choice of backend on every call. */
function createSwitchableBackend(): Backend {
  const memoryBackend = createMemoryBackend(() => offsetClock.getSample().wallMs);
  function selectBackend(): Backend {
    const { backend } = getDevState();
    return backend === 'server'
      ? createHttpBackend(getApiUrl())
      : Object.assign(memoryBackend, { fault: backend });
  }
  return {
    createSession: (proof) => selectBackend().createSession(proof),
    deleteAccount: (token) => selectBackend().deleteAccount(token),
    getSync: (token) => selectBackend().getSync(token),
    putSync: (token, request) => selectBackend().putSync(token, request),
    verifyReceipt: (token, receipt) => selectBackend().verifyReceipt(token, receipt),
  };
}

export function createDevServices(): Services {
  return {
    account: testAccount,
    ads: testAds,
    backend: createSwitchableBackend(),
    billing: testBilling,
    clock: offsetClock,
    device: systemDevice,
    reminders: testReminders,
    storage: AsyncStorage,
    story: bundledStory,
  };
}
