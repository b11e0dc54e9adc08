import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { commaListSchema, parseSettings, type Environment } from './settings';

/** A path whose file is read and parsed at start. */
function createFileSchema<Value>(description: string, parseFile: (content: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return parseFile(readFileSync(path));
    } catch {
      context.addIssue(`expected the path of ${description}`);
      return z.NEVER;
    }
  });
}

function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

const privateKeyFileSchema = createFileSchema('a PEM private key', (content) =>
  validatePrivateKey(content.toString()),
);
const certificateFileSchema = createFileSchema(
  'an X.509 certificate',
  (content) => new X509Certificate(content).raw,
);
const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z.string().transform(validatePrivateKey),
});

const appleSignInSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_SIGN_IN_TEAM_ID: z.string(),
    APPLE_SIGN_IN_KEY_ID: z.string(),
    APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema,
  })
  .transform((values) => ({
    bundleId: values.APPLE_BUNDLE_ID,
    teamId: values.APPLE_SIGN_IN_TEAM_ID,
    keyId: values.APPLE_SIGN_IN_KEY_ID,
    privateKey: values.APPLE_SIGN_IN_KEY_FILE,
  }));
export type AppleSignInSettings = z.infer<typeof appleSignInSchema>;

const googleSignInSchema = z
  .object({ GOOGLE_SIGN_IN_CLIENT_ID: z.string() })
  .transform((values) => ({ clientId: values.GOOGLE_SIGN_IN_CLIENT_ID }));
export type GoogleSignInSettings = z.infer<typeof googleSignInSchema>;

const appStoreSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    // Apple's library skips signature checks in its two other environments.
    APP_STORE_ENVIRONMENT: z.enum(['Production', 'Sandbox']),
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_FILE: privateKeyFileSchema,
    APP_STORE_ROOT_CERTIFICATE_FILES: commaListSchema.pipe(z.array(certificateFileSchema).min(1)),
  })
  .transform((values) => ({
    bundleId: values.APPLE_BUNDLE_ID,
    environment: values.APP_STORE_ENVIRONMENT,
    appId: values.APP_STORE_APP_ID,
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: values.APP_STORE_KEY_FILE,
    rootCertificates: values.APP_STORE_ROOT_CERTIFICATE_FILES,
    checksCertificateRevocation: true,
  }));
export type AppStoreSettings = z.infer<typeof appStoreSchema>;

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: z.string(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('a service account key', (content) =>
      serviceAccountSchema.parse(JSON.parse(content.toString())),
    ),
  })
  .transform((values) => ({
    packageName: values.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: values.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE.client_email,
    privateKey: values.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE.private_key,
  }));
export type GooglePlaySettings = z.infer<typeof googlePlaySchema>;

/** Each provider is optional, but setting one of its variables requires the rest. */
export function readProviderSettings(environment: Environment) {
  function parseGroup<Settings>(prefix: string, schema: z.ZodType<Settings>) {
    const isConfigured = Object.entries(environment).some(
      ([name, value]) => name.startsWith(prefix) && value,
    );
    return isConfigured ? parseSettings(schema, environment) : undefined;
  }

  const settings = {
    appleSignIn: parseGroup('APPLE_SIGN_IN_', appleSignInSchema),
    googleSignIn: parseGroup('GOOGLE_SIGN_IN_', googleSignInSchema),
    appStore: parseGroup('APP_STORE_', appStoreSchema),
    googlePlay: parseGroup('GOOGLE_PLAY_', googlePlaySchema),
  };
  if (!settings.appleSignIn && !settings.googleSignIn)
    throw new Error('Invalid settings. Set GOOGLE_SIGN_IN_CLIENT_ID, APPLE_SIGN_IN_*, or both.');
  return settings;
}
export type ProviderSettings = ReturnType<typeof readProviderSettings>;
