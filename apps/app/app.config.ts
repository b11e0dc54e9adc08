import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

const publisherSettingsSchema = z.object({
  APP_IDENTIFIER: z.string().regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i),
  APP_BUILD_NUMBER: z.coerce.number().int().positive(),
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: z.string().endsWith('.apps.googleusercontent.com'),
});

/** Adds the publisher's settings to app.json. A store build needs them all; an export needs none. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (!process.env.APP_IDENTIFIER) return config;

  const result = publisherSettingsSchema.safeParse(process.env);
  if (!result.success)
    throw new Error(`Invalid publisher settings.\n${z.prettifyError(result.error)}`);

  const { APP_IDENTIFIER, APP_BUILD_NUMBER } = result.data;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: APP_IDENTIFIER, buildNumber: String(APP_BUILD_NUMBER) },
    android: { ...config.android, package: APP_IDENTIFIER, versionCode: APP_BUILD_NUMBER },
  };
}
