import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { OperatorError } from './operator-error';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  regionDir: string;
  /** Where the operator's own texts for the public pages lie. */
  pagesDir: string;
  /** Named on the public pages. */
  operator: Partial<Record<'name' | 'address' | 'email', string>>;
  databaseUrl: string | null;
  trustProxy: string;
  rateLimits: boolean;
  logLevel: (typeof LOG_LEVELS)[number];
}

/** The Expo project. The packaged program in `dist/` lies at the same depth as this file. */
export const APP_PROJECT_DIR = fileURLToPath(new URL('../../mobile', import.meta.url));
export const WEB_APP_DIR = join(APP_PROJECT_DIR, 'dist');

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST    where to listen; 3000 and 127.0.0.1
  DATA_DIR      the folder of the SQLite database and the region; ./data
  DATABASE_URL  a PostgreSQL address, used in place of SQLite
  TRUST_PROXY   whose X-Forwarded-For is believed; loopback
  RATE_LIMITS   on, or off for load tests
  LOG_LEVEL     ${LOG_LEVELS.join(', ')}; info
  OPERATOR_NAME, OPERATOR_ADDRESS, OPERATOR_EMAIL
                who runs the service, for the privacy, terms and contact pages`;

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environmentSchema = z.object({
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) < 2 ** 16, 'a number from 0 to 65535')
    .default('3000'),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .refine(
      (url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url),
      'an address like postgres://user:password@host/database, with signs in the password percent-encoded',
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
      'addresses or ranges like 10.0.0.0/8, or loopback, with commas between them',
    )
    .default('loopback'),
  RATE_LIMITS: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['on', 'off'], 'on or off'))
    .default('on'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z
    .email({ pattern: z.regexes.unicodeEmail, error: 'an e-mail address' })
    .optional(),
});

/** A setting that is blank counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `${String(path[0])} must be ${message}.`,
    );
    throw new OperatorError(faults.join(' '));
  }
  const dataDir = resolve(data.DATA_DIR);
  return {
    port: Number(data.PORT),
    host: data.HOST,
    dataDir,
    regionDir: join(dataDir, 'region'),
    pagesDir: join(dataDir, 'pages'),
    operator: {
      name: data.OPERATOR_NAME,
      address: data.OPERATOR_ADDRESS,
      email: data.OPERATOR_EMAIL,
    },
    databaseUrl: data.DATABASE_URL ?? null,
    trustProxy: data.TRUST_PROXY,
    rateLimits: data.RATE_LIMITS === 'on',
    logLevel: data.LOG_LEVEL,
  };
}
