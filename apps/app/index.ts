import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { platformAccount } from './platform/account';
import { systemClock } from './platform/clock';
import { systemDevice } from './platform/device';
import { createHttpBackend } from './platform/http-backend';
import { localReminders } from './platform/local-reminders';
import { createStoreBilling } from './platform/store-billing';
import { bundledStory } from './platform/story-source';
import { unavailableAds } from './platform/unavailable-ads';
import type { Services } from './services';

const services: Services = {
  account: platformAccount,
  ads: unavailableAds,
  // app.config.ts refuses a store build without this setting.
  backend: createHttpBackend(process.env.EXPO_PUBLIC_API_URL ?? ''),
  billing: createStoreBilling(),
  clock: systemClock,
  device: systemDevice,
  reminders: localReminders,
  storage: AsyncStorage,
  story: bundledStory,
};

function ReleaseApp() {
  return createElement(App, { services });
}

registerRootComponent(ReleaseApp);
