import path from 'node:path';

import * as z from 'zod';

import { OperatorError } from './errors';

const wholeNumber = z.string().regex(/^\d{1,9}$/, 'Not a whole number');
const milliseconds = wholeNumber.transform(Number);
const list = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim().toLowerCase())
    .filter(Boolean),
);

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.transform(Number).pipe(z.number().max(65535)).default(8080),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Not a postgres:// address')
    .optional(),
  SECRET_KEY: z.string().min(32).optional(),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PUSH_IOS_TOPIC: z.string().default('org.faulttracker.app'),
  ROADS_FILE: z.string().optional(),
  WORK_ORDER_BACKOFF_MS: list
    .pipe(z.array(milliseconds).min(1))
    .default([2000, 8000, 30_000]),
  MMS_ALLOWED_HOSTS: list.default([]),
  MMS_SETTLE_MS: milliseconds.default(10 * 60_000),
  MMS_TIMEOUT_MS: milliseconds.default(15_000),
  REMINDER_MS: list
    .pipe(z.array(milliseconds.pipe(z.number().min(100))))
    .pipe(
      z.tuple([z.number(), z.number()], 'Give two intervals: critical, major'),
    )
    .default([5 * 60_000, 15 * 60_000]),
  FEED_SILENCE_MS: milliseconds.default(10 * 60_000),
  TRUST_PROXY: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

/** Reads the settings; an empty variable counts as unset. */
export function loadConfig(env: Record<string, string | undefined>) {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      (issue) => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new OperatorError(`Bad setting. ${faults.join('; ')}`);
  }
  const settings = parsed.data;
  return {
    host: settings.HOST,
    port: settings.PORT,
    dataDir: path.resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    secretKey: settings.SECRET_KEY,
    pushGatewayUrl: settings.PUSH_GATEWAY_URL,
    pushIosTopic: settings.PUSH_IOS_TOPIC,
    roadsFile: settings.ROADS_FILE,
    workOrderBackoffMs: settings.WORK_ORDER_BACKOFF_MS,
    mmsAllowedHosts: settings.MMS_ALLOWED_HOSTS,
    mmsSettleMs: settings.MMS_SETTLE_MS,
    mmsTimeoutMs: settings.MMS_TIMEOUT_MS,
    reminderMs: {
      critical: settings.REMINDER_MS[0],
      major: settings.REMINDER_MS[1],
    },
    feedSilenceMs: settings.FEED_SILENCE_MS,
    trustedProxies: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof loadConfig>;

/** Uploaded files live here, each named by its row of `media`. */
export const mediaDirOf = (config: Pick<Config, 'dataDir'>) =>
  path.join(config.dataDir, 'media');

export const originOf = ({ host, port }: Pick<Config, 'host' | 'port'>) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
