import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { SettingsError } from '../settings';
import { createAppStoreVerifier } from './appStore';
import { createPlayStoreVerifier } from './playStore';
import type { StoreVerifier, StoreVerifiers } from './storeVerifier';

type Env = NodeJS.ProcessEnv;

const required = z.string('is missing').trim().min(1, 'is missing');

/** A setting that names files, which `read` turns into their content. */
const fromFile = <T>(what: string, read: (path: string) => T) =>
  required.transform((path, context) => {
    try {
      return read(path);
    } catch {
      context.addIssue(`must name ${what}`);
      return z.NEVER;
    }
  });

const appleSchema = z.object({
  APPLE_PRODUCT_ID: required,
  APPLE_BUNDLE_ID: required,
  APPLE_APP_ID: required.regex(/^\d*$/, 'must be a number').transform(Number),
  APPLE_ISSUER_ID: required,
  APPLE_KEY_ID: required,
  APPLE_KEY_FILE: fromFile('a readable .p8 key', path =>
    createPrivateKey(readFileSync(path))
      .export({ type: 'pkcs8', format: 'pem' })
      .toString(),
  ),
  APPLE_ROOT_CERTIFICATE_FILES: fromFile('readable certificates', paths =>
    paths
      .split(',')
      .map(path => new X509Certificate(readFileSync(path.trim())).raw),
  ),
});

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

const googleSchema = z.object({
  GOOGLE_PLAY_PRODUCT_ID: required,
  GOOGLE_PLAY_PACKAGE_NAME: required,
  GOOGLE_PLAY_KEY_FILE: fromFile('a service account’s JSON key', path =>
    serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8'))),
  ),
});

/** A store has all of its settings or none, so that a slip shows at start and not at a purchase. */
function readStoreSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: Env,
): z.output<Schema> | undefined {
  if (!Object.keys(schema.shape).some(name => env[name])) {
    return undefined;
  }
  const result = schema.safeParse(env);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join()} ${message}.`,
    );
    throw new SettingsError(problems.join('\n'));
  }
  return result.data;
}

function connectToApple(settings: z.output<typeof appleSchema>): StoreVerifier {
  const checkRevocationOnline = true;
  // Never add Xcode or LocalTesting: the library checks no signature in those.
  const environments = [Environment.PRODUCTION, Environment.SANDBOX].map(
    name => ({
      name,
      api: new AppStoreServerAPIClient(
        settings.APPLE_KEY_FILE,
        settings.APPLE_KEY_ID,
        settings.APPLE_ISSUER_ID,
        settings.APPLE_BUNDLE_ID,
        name,
      ),
      signatures: new SignedDataVerifier(
        settings.APPLE_ROOT_CERTIFICATE_FILES,
        checkRevocationOnline,
        name,
        settings.APPLE_BUNDLE_ID,
        settings.APPLE_APP_ID,
      ),
    }),
  );
  return createAppStoreVerifier(environments, settings.APPLE_PRODUCT_ID);
}

function connectToGoogle(
  settings: z.output<typeof googleSchema>,
): StoreVerifier {
  // Not GoogleAuth, which would look for credentials of its own on the host and its network.
  const serviceAccount = new auth.JWT({
    email: settings.GOOGLE_PLAY_KEY_FILE.client_email,
    key: settings.GOOGLE_PLAY_KEY_FILE.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
  return createPlayStoreVerifier(
    androidpublisher({ version: 'v3', auth: serviceAccount }),
    {
      packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
      productId: settings.GOOGLE_PLAY_PRODUCT_ID,
    },
  );
}

export function verifiersFromSettings(env: Env): StoreVerifiers {
  const apple = readStoreSettings(appleSchema, env);
  const google = readStoreSettings(googleSchema, env);
  return {
    ios: apple && connectToApple(apple),
    android: google && connectToGoogle(google),
  };
}
