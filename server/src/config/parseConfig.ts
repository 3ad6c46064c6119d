import { z } from 'zod';
import { appleKeyFileSchema, googleKeyFileSchema } from './keyFiles';

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['error', 'warn', 'info'] as const;
const PORT_MESSAGE = 'must be an integer from 1 to 65535';

function createUrlSchema(protocols: string[]) {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    abort: true,
    error: `must be a URL that starts with ${protocols.map(name => `${name}://`).join(' or ')}`,
  });
}

const requiredTextSchema = z.string('is required');
const httpUrlSchema = createUrlSchema(['https', 'http']);
const listSchema = z.string().transform(text => text.split(',').map(item => item.trim()));

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal", separated by commas',
);

const coreSchema = z.object({
  // Not checked as a URL: the form for a Unix socket has no host.
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: httpUrlSchema
    .refine(url => new URL(url).pathname === '/', 'must be an origin, without a path')
    .transform(url => new URL(url).origin),
  SMTP_URL: createUrlSchema(['smtps', 'smtp']),
  MAIL_FROM: requiredTextSchema.includes('@', 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_MESSAGE).int().min(1).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxyAddressSchema)).default(['loopback']),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  S3_REGION: z.string().default('us-east-1'),
  APP_ID: z.string().default('app.foilio'),
  GOOGLE_CLIENT_IDS: listSchema.optional(),
  GOOGLE_PLAY_KEY_FILE: googleKeyFileSchema.optional(),
});

const s3Schema = z.object({
  S3_ENDPOINT: httpUrlSchema,
  S3_BUCKET: requiredTextSchema,
  S3_ACCESS_KEY_ID: requiredTextSchema,
  S3_SECRET_ACCESS_KEY: requiredTextSchema,
});

const appleSignInSchema = z.object({
  APPLE_TEAM_ID: requiredTextSchema,
  APPLE_SIGN_IN_KEY_ID: requiredTextSchema,
  APPLE_SIGN_IN_KEY_FILE: requiredTextSchema.pipe(appleKeyFileSchema),
});

const appStoreSchema = z.object({
  APP_STORE_ISSUER_ID: requiredTextSchema,
  APP_STORE_KEY_ID: requiredTextSchema,
  APP_STORE_KEY_FILE: requiredTextSchema.pipe(appleKeyFileSchema),
});

const configSchema = z.object({
  core: coreSchema,
  s3: s3Schema.optional(),
  appleSignIn: appleSignInSchema.optional(),
  appStore: appStoreSchema.optional(),
});

export type Config = z.output<typeof configSchema>;

/** Setting one variable of an optional group makes the others required. */
function selectGroup(variables: Environment, schema: z.ZodObject): Environment | undefined {
  return Object.keys(schema.shape).some(name => name in variables) ? variables : undefined;
}

/** The error names every invalid variable and none of the values, which can be secrets. */
export function parseConfig(environment: Environment): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse({
    core: variables,
    s3: selectGroup(variables, s3Schema),
    appleSignIn: selectGroup(variables, appleSignInSchema),
    appStore: selectGroup(variables, appStoreSchema),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[1])} ${message}`);
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}
