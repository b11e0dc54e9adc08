import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readProviderSettings } from '@tidelock/api/provider-settings';
import { readServerSettings } from '@tidelock/api/settings';
import { afterAll, expect, it } from 'vitest';
import { createCertificateChain } from './support/certificate-chain';
import { createEcKeyPair } from './support/provider-mocks';

const directory = mkdtempSync(join(tmpdir(), 'tidelock-settings-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFixture(fileName: string, content: string | Buffer): string {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  return path;
}

const { privateKeyPem } = createEcKeyPair();
const { rootCertificate } = createCertificateChain();
const keyPath = writeFixture('key.p8', privateKeyPem);
const PROVIDER_ENVIRONMENT = {
  APPLE_BUNDLE_ID: 'com.example.tidelock',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'SIGN_IN_KEY',
  APPLE_SIGN_IN_KEY_FILE: keyPath,
  APP_STORE_ENVIRONMENT: 'Production',
  APP_STORE_APP_ID: '1234',
  APP_STORE_ISSUER_ID: 'ISSUER',
  APP_STORE_KEY_ID: 'STORE_KEY',
  APP_STORE_KEY_FILE: keyPath,
  APP_STORE_ROOT_CERTIFICATE_FILES: writeFixture('root.cer', rootCertificate),
  GOOGLE_SIGN_IN_CLIENT_ID: 'client.apps.googleusercontent.com',
  GOOGLE_PLAY_PACKAGE_NAME: 'com.example.tidelock',
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeFixture(
    'service-account.json',
    JSON.stringify({ client_email: 'server@example.com', private_key: privateKeyPem }),
  ),
};

it.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/tidelock'],
  ['PORT', 'eighty'],
  ['CORS_ORIGINS', 'example.com'],
  ['ACCOUNT_REQUESTS_PER_MINUTE', '0'],
])('names the server setting %s when it is "%s"', (name, value) => {
  const environment = { DATABASE_URL: 'postgresql://localhost/tidelock', [name]: value };
  expect(() => readServerSettings(environment)).toThrow(name);
});

it('reads the key and certificate files of every provider', () => {
  expect(readProviderSettings(PROVIDER_ENVIRONMENT)).toMatchObject({
    appleSignIn: { keyId: 'SIGN_IN_KEY', privateKey: privateKeyPem },
    appStore: { keyId: 'STORE_KEY', appId: 1234, rootCertificates: [rootCertificate] },
    googlePlay: { clientEmail: 'server@example.com', privateKey: privateKeyPem },
  });
});

it.each([
  ['APPLE_BUNDLE_ID', ''],
  ['APPLE_SIGN_IN_KEY_FILE', 'missing.p8'],
  ['APP_STORE_ENVIRONMENT', 'LocalTesting'],
  ['APP_STORE_KEY_FILE', 'package.json'],
  ['APP_STORE_ROOT_CERTIFICATE_FILES', 'package.json'],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', 'package.json'],
])('names the provider setting %s when it is "%s"', (name, value) => {
  expect(() => readProviderSettings({ ...PROVIDER_ENVIRONMENT, [name]: value })).toThrow(name);
});
