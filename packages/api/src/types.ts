import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { SignInProvider } from './auth/types';
import type { AppStoreClient, GooglePlayClient } from './entitlements/types';
import type { ServerSettings } from './settings';

/** A provider without credentials is absent. */
export interface Providers {
  identity: { apple?: SignInProvider; google?: SignInProvider };
  stores: { apple?: AppStoreClient; google?: GooglePlayClient };
}

/** What an entry point passes to `startServer`. */
export interface ServerOptions {
  settings: ServerSettings;
  providers: Providers;
  logger: Logger;
  getNowMs: () => number;
}

export interface ServerContext extends ServerOptions {
  pool: Pool;
}
