import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

export const APPLICATION_ID = 'app.emberfly';

export interface AppleConfig {
  teamId: string;
  rootCertificate: X509Certificate;
}

export interface GoogleConfig {
  /** SHA-256 fingerprints of the app's signing certificates, as colon-separated hex. */
  certificateFingerprints: string[];
  clientEmail: string;
  privateKeyPem: string;
  tokenUrl: string;
  apiUrl: string;
}

export interface ImageServerConfig {
  /** Includes the version segment, as in `https://host/v1`. */
  url: string;
  apiKey?: string;
  model?: string;
  timeoutMs: number;
}

export interface ServerConfig {
  host: string;
  port: number;
  logLevel: string;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  databaseUrl: string;
  hashSecret: string;
  smtpUrl: string;
  mailFrom: string;
  /** The origin that users reach. Its host name is the passkeys' relying party. */
  publicOrigin: string;
  maxSignInsPerClientPerHour: number;
  apple?: AppleConfig;
  google?: GoogleConfig;
  imageServer?: ImageServerConfig;
}

const listSchema = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()));

/** Parses the file that a variable names. The issue omits the file's content, which can be secret. */
function createFileSchema<Value>(parseFile: (content: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return parseFile(readFileSync(path));
    } catch {
      context.addIssue(`path=${path} is unreadable or has the wrong format`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const coreSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    TRUSTED_PROXIES: listSchema.default([]),
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
    HASH_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    PUBLIC_URL: z.url({ protocol: /^https$/ }),
    MAX_SIGN_INS_PER_CLIENT_PER_HOUR: z.coerce
      .number()
      .int()
      .min(1)
      .default(30),
  })
  .transform(env => ({
    host: env.HOST,
    port: env.PORT,
    logLevel: env.LOG_LEVEL,
    trustedProxies: env.TRUSTED_PROXIES,
    databaseUrl: env.DATABASE_URL,
    hashSecret: env.HASH_SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicOrigin: new URL(env.PUBLIC_URL).origin,
    maxSignInsPerClientPerHour: env.MAX_SIGN_INS_PER_CLIENT_PER_HOUR,
  }));

const appleSchema = z
  .object({
    APPLE_TEAM_ID: z.string().regex(/^[A-Z0-9]{10}$/),
    APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
      content => new X509Certificate(content),
    ),
  })
  .transform(env => ({
    teamId: env.APPLE_TEAM_ID,
    rootCertificate: env.APPLE_ROOT_CERTIFICATE_FILE,
  }));

const googleSchema = z
  .object({
    PLAY_CERTIFICATE_FINGERPRINTS: listSchema.pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
      ),
    ),
    PLAY_SERVICE_ACCOUNT_FILE: createFileSchema(content =>
      serviceAccountSchema.parse(JSON.parse(content.toString())),
    ),
  })
  .transform(env => ({
    certificateFingerprints: env.PLAY_CERTIFICATE_FINGERPRINTS,
    clientEmail: env.PLAY_SERVICE_ACCOUNT_FILE.client_email,
    privateKeyPem: env.PLAY_SERVICE_ACCOUNT_FILE.private_key,
    tokenUrl: env.PLAY_SERVICE_ACCOUNT_FILE.token_uri,
    apiUrl: 'https://androidpublisher.googleapis.com',
  }));

const imageServerSchema = z
  .object({
    IMAGE_SERVER_URL: z.url({ protocol: /^https?$/ }),
    IMAGE_SERVER_API_KEY: z.string().optional(),
    IMAGE_SERVER_MODEL: z.string().optional(),
  })
  .transform(env => ({
    url: env.IMAGE_SERVER_URL.replace(/\/$/, ''),
    apiKey: env.IMAGE_SERVER_API_KEY,
    model: env.IMAGE_SERVER_MODEL,
    // The app stops polling after 60 s.
    timeoutMs: 55000,
  }));

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names each missing or invalid variable, and never a secret. */
export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const problems: string[] = [];

  function parseGroup<Value>(schema: z.ZodType<Value>) {
    const { data, error } = schema.safeParse(variables);
    for (const { path, message } of error?.issues ?? []) {
      const name = String(path[0]);
      problems.push(`${name}: ${name in variables ? message : 'not set'}`);
    }
    return data;
  }

  /** A group is off when none of its variables is set, and must be complete otherwise. */
  function parseOptionalGroup<Value>(
    schema: z.ZodPipe<z.ZodObject, z.ZodType<Value>>,
  ) {
    const isUsed = Object.keys(schema.in.shape).some(name => name in variables);
    return isUsed ? parseGroup<Value>(schema) : undefined;
  }

  const core = parseGroup(coreSchema);
  const apple = parseOptionalGroup<AppleConfig>(appleSchema);
  const google = parseOptionalGroup<GoogleConfig>(googleSchema);
  const imageServer = parseOptionalGroup<ImageServerConfig>(imageServerSchema);
  if (!core || problems.length > 0) {
    throw new ConfigError(['Invalid configuration', ...problems].join('\n  '));
  }
  return { ...core, apple, google, imageServer };
}
