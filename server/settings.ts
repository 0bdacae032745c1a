import { createPublicKey, X509Certificate } from 'node:crypto';
import fs from 'node:fs';

import { z } from 'zod';

import type { PremiumSettings } from './premium/purchaseVerifier';
import { DEFAULT_TIMINGS } from './rooms/room';

/** A fault that the operator can correct. It is printed without a stack. */
export class StartupError extends Error {}

/** A text setting that `parseValue` turns into a value, or rejects by throwing. */
function createConvertedSchema<Value>(expectation: string, parseValue: (text: string) => Value) {
  return z.string(expectation).transform((text, context) => {
    try {
      return parseValue(text);
    } catch {
      context.addIssue(expectation);
      return z.NEVER;
    }
  });
}

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const addressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected IP addresses or CIDR ranges, separated by commas',
);
const durationSchema = z.coerce.number().int().min(100).max(120_000);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('Required, such as postgresql://user:password@host/database')
      .regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
    TRUSTED_PROXIES: listSchema.pipe(z.array(addressSchema)).optional(),
    EDITIONS_DIRECTORY: z
      .string()
      .refine((directory) => fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory(), {
        message: 'Expected an existing directory',
      })
      .optional(),
    ROUND_MS: durationSchema.default(DEFAULT_TIMINGS.roundMs),
    LEADERBOARD_MS: durationSchema.default(DEFAULT_TIMINGS.leaderboardMs),
    APP_ID: z.string().optional(),
    PREMIUM_PRODUCT_ID: z.string().optional(),
    APP_STORE_ROOT_CERTIFICATE: createConvertedSchema(
      'Expected the path of a DER or PEM certificate',
      (filePath) => new X509Certificate(fs.readFileSync(filePath)),
    ).optional(),
    APP_STORE_ENVIRONMENTS: listSchema
      .pipe(z.array(z.enum(['Production', 'Sandbox'])))
      .default(['Production']),
    GOOGLE_PLAY_PUBLIC_KEY: createConvertedSchema('Expected a Base64 RSA public key', (base64) =>
      createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' }),
    )
      .refine((key) => key.asymmetricKeyType === 'rsa', 'Expected an RSA key')
      .optional(),
  })
  .superRefine((variables, context) => {
    if (!variables.APP_STORE_ROOT_CERTIFICATE && !variables.GOOGLE_PLAY_PUBLIC_KEY) return;
    for (const name of ['APP_ID', 'PREMIUM_PRODUCT_ID'] as const) {
      if (variables[name]) continue;
      context.addIssue({ code: 'custom', path: [name], message: "Required with a store's key" });
    }
  });

function getPremiumSettings(variables: z.infer<typeof environmentSchema>) {
  if (!variables.APP_ID || !variables.PREMIUM_PRODUCT_ID) return undefined;
  return {
    appId: variables.APP_ID,
    productId: variables.PREMIUM_PRODUCT_ID,
    appStoreRoot: variables.APP_STORE_ROOT_CERTIFICATE,
    appStoreEnvironments: variables.APP_STORE_ENVIRONMENTS,
    googlePlayKey: variables.GOOGLE_PLAY_PUBLIC_KEY,
  } satisfies PremiumSettings;
}

/** An empty variable counts as unset. The error names every invalid one, and quotes no value. */
export function readSettings(environment: Record<string, string | undefined>) {
  const entries = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data: variables, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
    throw new StartupError(['Invalid settings (see docs/server.md):', ...lines].join('\n'));
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    editionsDirectory: variables.EDITIONS_DIRECTORY,
    timings: { roundMs: variables.ROUND_MS, leaderboardMs: variables.LEADERBOARD_MS },
    premium: getPremiumSettings(variables),
  };
}
