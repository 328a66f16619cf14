import { z } from 'zod';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

/** Parses `environment`, treating empty values as unset. The error names every invalid setting and no value. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedEntries), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`.trim());
  throw new StartupError(`Invalid settings: ${causes.join('; ')}.`);
}

export function hasSettingsWithPrefix(environment: Environment, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
}

export const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const countSchema = z.coerce.number().int().min(1);

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const addressListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (addresses) => addressSchema.array().safeParse(addresses).success,
    'must list IP addresses or CIDR ranges',
  );

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** The address at which contacts and providers reach this server. */
  PUBLIC_URL: baseUrlSchema,
  /** Keys the hashes of phone numbers, addresses and codes, which are too short to hash without a key. */
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: addressListSchema.optional(),
  /** Shown as text on the privacy and terms pages. */
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  /** Messages that one node has in flight at the SMS provider. */
  SMS_CONCURRENCY: countSchema.default(50),
  /** The spending cap: after this many alerts and all-clears in 24 h, new check-ins need the overflow quota. */
  MAX_ALERTS_PER_DAY: countSchema.default(5000),
  MAX_OVERFLOW_ALERTS_PER_DAY: countSchema.default(5000),
  MAX_OVERFLOW_ALERTS_PER_NETWORK_PER_DAY: countSchema.default(25),
  MAX_ALERTS_PER_INSTALL_PER_DAY: countSchema.default(100),
  MAX_ALERTS_PER_ADDRESS_PER_DAY: countSchema.default(500),
  MAX_ALERTS_PER_RECIPIENT_PER_DAY: countSchema.default(50),
  /** Keeps one client from using up the limit of someone else's contact. */
  MAX_ALERTS_PER_ADDRESS_AND_RECIPIENT_PER_DAY: countSchema.default(15),
  MAX_NUMBERS_PER_INSTALL_PER_DAY: countSchema.default(30),
  MAX_NUMBERS_PER_ADDRESS_PER_DAY: countSchema.default(1000),
  /** High enough for an airport's Wi-Fi or a carrier's NAT, where many travellers share one address. */
  MAX_INSTALLS_PER_ADDRESS_PER_HOUR: countSchema.default(300),
  MAX_CHECK_INS_PER_INSTALL_PER_DAY: countSchema.default(500),
  MAX_SMS_CODES_PER_DAY: countSchema.default(500),
  MAX_EMAIL_CODES_PER_DAY: countSchema.default(10_000),
});

export type Config = z.infer<typeof configSchema>;
