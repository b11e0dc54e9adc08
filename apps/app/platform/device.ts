import NetInfo from '@react-native-community/netinfo';
import { nanoid } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '../services';

// The default reachability probe calls a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const systemDevice: Device = {
  // Ids must start with a letter or a digit, and nanoid's may start with `-` or `_`.
  createUniqueId: () => `w${nanoid(11)}`,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    if (AppState.currentState === 'background') listener(false);
    return () => subscription.remove();
  },
  onOnlineChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
