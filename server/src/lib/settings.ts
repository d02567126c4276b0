import { integerParam } from '@naranhi/core/lib/contract/fields';
import { z } from 'zod';

const MAX_RATE = 1e12;

const databaseSettings = z.object({
  DATABASE_URL: z
    .string('must be set, as in postgres://user:password@host:5432/naranhi')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSettings = databaseSettings
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: integerParam(0, 65_535).default(3000),
    // Mobile carriers put many phones behind one address.
    RATE_LIMIT_PER_MINUTE: integerParam(1, MAX_RATE).default(3000),
    QA_RATE_LIMIT_PER_MINUTE: integerParam(1, MAX_RATE).default(120),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(
        z.array(
          z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an address or subnet'),
        ),
      )
      .default([]),
    LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
    LLM_MODEL: z.string().optional(),
  })
  .refine((settings) => !settings.LLM_BASE_URL === !settings.LLM_MODEL, {
    path: ['LLM_BASE_URL'],
    error: 'and LLM_MODEL must be set together',
  });

export type ServerSettings = z.infer<typeof serverSettings>;
type Environment = Record<string, string | undefined>;

function read<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
  );
}

export function readDatabaseUrl(environment: Environment): string {
  return read(databaseSettings, environment).DATABASE_URL;
}

export function readServerSettings(environment: Environment): ServerSettings {
  return read(serverSettings, environment);
}
