import { expect, it } from 'vitest';
import { runExpo } from '../../tools/licences/release-export';

const PUBLISHER_SETTINGS = {
  APP_IDENTIFIER: 'com.example.tidelock',
  APP_BUILD_NUMBER: '7',
  EXPO_PUBLIC_API_URL: 'https://localhost',
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: 'client.apps.googleusercontent.com',
};

// Introspection runs every config plugin, and reports the native files that a build would write.
const config = JSON.parse(
  await runExpo(['config', '--type', 'introspect', '--json'], PUBLISHER_SETTINGS),
);

it("applies the publisher's identifier and build number", () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'com.example.tidelock', buildNumber: '7' },
    android: { package: 'com.example.tidelock', versionCode: 7 },
  });
});

it('asks iOS for neither the microphone nor any other protected resource', () => {
  const keys = Object.keys(config.ios.infoPlist);
  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

it('asks Android for no microphone', () => {
  expect(config.android.permissions).not.toContain('android.permission.RECORD_AUDIO');
  expect(config.android.blockedPermissions).toContain('android.permission.RECORD_AUDIO');
});

it('has the Sign in with Apple entitlement', () => {
  expect(config.ios.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
});

it('refuses a store build whose server address is not https', async () => {
  const settings = { ...PUBLISHER_SETTINGS, EXPO_PUBLIC_API_URL: 'http://localhost' };
  await expect(runExpo(['config'], settings)).rejects.toThrow('EXPO_PUBLIC_API_URL');
});
