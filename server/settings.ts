import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' });
const originSchema = httpUrlSchema.transform((url) => new URL(url).origin);
const ipRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected an IP address or a CIDR range'
);
const appleAppIdSchema = z.string().regex(/^[0-9A-Z]{10}\.[\w.-]+$/, 'expected TEAM_ID.BUNDLE_ID');

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected 32 hex bytes separated by colons');

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXIES: listSchema.pipe(z.array(ipRangeSchema)),
  WEB_ORIGINS: listSchema.pipe(z.array(originSchema)),
  APPLE_APP_IDS: listSchema.pipe(z.array(appleAppIdSchema)),
  ANDROID_PACKAGE: z.string().default('app.wicklight'),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const releaseSettingsSchema = serverSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>;
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Parses `environment`, or throws an error that names every missing or invalid setting. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>
): z.infer<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return values[name] === undefined
      ? `${name} is not set`
      : `${name} is invalid (${issue.message})`;
  });
  throw new Error(problems.join('; '));
}
