import type { Account } from './account';
import type { AdService } from './ad-service';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Clock, Device, Reminders, Storage, StorySource } from './device';

export * from './account';
export * from './ad-service';
export * from './backend';
export * from './billing';
export * from './device';

/** Everything outside the app. An entry point passes it to `<App>`. */
export interface Services {
  account: Account;
  ads: AdService;
  backend: Backend;
  billing: Billing;
  clock: Clock;
  device: Device;
  reminders: Reminders;
  storage: Storage;
  story: StorySource;
}
