import { z } from 'zod';

const createPortSchema = (min: number) =>
  z.coerce.number('must be a port number').int().min(min).max(65535);
const ipAddressSchema = z.union([z.ipv4(), z.ipv6()], 'must be an IP address');

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ipAddressSchema,
  z.cidrv4(),
  z.cidrv6(),
]);

const settingsSchema = z
  .object({
    DATA_DIR: z.string('is required'),
    HOST: z
      .union([ipAddressSchema, z.hostname()], 'must be an IP address or host name')
      .default('127.0.0.1'),
    PORT: createPortSchema(0).default(8080),
    MEDIA_HOST: ipAddressSchema.optional(),
    MEDIA_PORT: createPortSchema(1).default(10000),
    MEDIA_PUBLIC_ADDRESS: ipAddressSchema.optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/\S+@\S+/, 'must hold an e-mail address')
      .optional(),
    GATEWAYS_MODULE: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        list => list.split(',').every(entry => proxySchema.safeParse(entry.trim()).success),
        'must list IP addresses or subnets',
      )
      .default('loopback'),
    LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
  });

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names every faulty setting. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
    );
  }
  return result.data;
}

/** Runs a start-up step, and names the settings that it depends on if it fails. */
export async function runWithSettings<Result>(
  settingNames: string,
  step: () => Result,
): Promise<Awaited<Result>> {
  try {
    return await step();
  } catch (error) {
    throw new Error(`${settingNames}: ${error instanceof Error ? error.message : error}`, {
      cause: error,
    });
  }
}
