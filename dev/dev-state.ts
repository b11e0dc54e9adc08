import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreInventory } from '@tidelock/app/services';
import type { AccountSession } from '@tidelock/shared';
import type { BackendFault } from './stand-ins/memory-backend';

const DEV_STATE_KEY = 'tidelock-dev/state';

/** What the stand-ins remember across restarts. */
export interface DevState extends StoreInventory {
  clockOffsetMs: number;
  /** After a reinstall, the test store reports no purchase until it is asked to restore. */
  needsRestore: boolean;
  session: AccountSession | null;
  /** `server` is the real one. Any other value selects the in-memory backend, with that fault. */
  backend: 'server' | BackendFault;
  /** Overrides the server at the bundle's host. */
  apiUrl: string | null;
}

const INITIAL_STATE: DevState = {
  clockOffsetMs: 0,
  needsRestore: false,
  purchases: [],
  pendingProductIds: [],
  session: null,
  backend: 'server',
  apiUrl: null,
};
let devState = INITIAL_STATE;

export const getDevState = () => devState;

export async function loadDevState(): Promise<void> {
  devState = {
    ...INITIAL_STATE,
    ...JSON.parse((await AsyncStorage.getItem(DEV_STATE_KEY)) ?? '{}'),
  };
}

export function updateDevState(changes: Partial<DevState>): Promise<void> {
  devState = { ...devState, ...changes };
  return AsyncStorage.setItem(DEV_STATE_KEY, JSON.stringify(devState));
}
