import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { baseUrlSchema } from '../../config';

/** A setting that names files. They are read at start-up, so a wrong path stops the server and not a purchase. */
function defineFileSetting<Value>(expected: string, load: (path: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((path, context) => {
    try {
      return load(path);
    } catch {
      context.addIssue(`must name ${expected}`);
      return z.NEVER;
    }
  });
}

const privateKeyFileSchema = defineFileSetting('a readable PEM private key', (path) =>
  createPrivateKey(readFileSync(path)),
);

const certificateFilesSchema = defineFileSetting('readable certificates, separated by commas', (paths) =>
  paths.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw),
);

export const appStoreSettingsSchema = z
  .object({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.string().regex(/^\d+$/, 'must be a number').transform(Number),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_PRIVATE_KEY_FILE: privateKeyFileSchema,
    APP_STORE_ROOT_CERTIFICATE_FILES: certificateFilesSchema,
    APP_STORE_API_URL: baseUrlSchema.optional(),
    APP_STORE_SANDBOX_API_URL: baseUrlSchema.optional(),
  })
  .refine(
    (settings) => settings.APP_STORE_API_URL ?? settings.APP_STORE_SANDBOX_API_URL,
    'APP_STORE_API_URL or APP_STORE_SANDBOX_API_URL must be set',
  );

export type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;

export const playStoreSettingsSchema = z.object({
  PLAY_STORE_PACKAGE_NAME: z.string(),
  PLAY_STORE_API_URL: baseUrlSchema,
  PLAY_STORE_TOKEN_URL: baseUrlSchema,
  PLAY_STORE_CLIENT_EMAIL: z.string(),
  PLAY_STORE_PRIVATE_KEY_FILE: privateKeyFileSchema,
  PLAY_STORE_PUSH_JWKS_URL: baseUrlSchema,
  PLAY_STORE_PUSH_AUDIENCE: z.string(),
  PLAY_STORE_PUSH_EMAIL: z.string(),
  PLAY_STORE_ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
});

export type PlayStoreSettings = z.infer<typeof playStoreSettingsSchema>;
