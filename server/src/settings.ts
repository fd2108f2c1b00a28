import { z } from 'zod';

/** The operator has to change a setting. The message says which, and holds no secret. */
export class SettingsError extends Error {}

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

// Each message completes the sentence "Set NAME to …".
const settingsSchema = z.object({
  DATABASE_URL: z
    .string(
      'PostgreSQL’s address, such as postgres://user:password@localhost:5432/doorpost',
    )
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error:
      'the mail server’s address, such as smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z
    .string('the sender, such as "Doorpost <doorpost@example.com>"')
    .regex(/\S@\S/),
  AUTH_SECRET: z
    .string(
      'at least 32 random characters, such as `openssl rand -hex 32` prints',
    )
    .min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('a number from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(proxy => proxy.trim()))
    .refine(
      proxies => proxies.every(proxy => proxySchema.safeParse(proxy).success),
      'your proxies’ IP addresses or ranges, such as "loopback" or "10.0.0.0/8,fd00::/8"',
    )
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'debug, info, warn, error or silent',
    )
    .default('info'),
});

export function readSettings(
  env: NodeJS.ProcessEnv,
): z.infer<typeof settingsSchema> {
  // An environment file often lists a setting and leaves it empty.
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) => `Set ${String(path[0])} to ${message}.`,
    );
    throw new SettingsError([...new Set(lines)].join('\n'));
  }
  return data;
}
