import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  createTextSchema,
  displayNameSchema,
  emailSchema,
  mobileNumberSchema,
} from '@menkou/contract';
import { z } from 'zod';
import { createContext, type Context } from './context';
import { backUpDatabase } from './db/backup';
import { DATABASE_FILE_NAME } from './db/database';
import {
  allowRelayOrigin,
  listRelayOrigins,
  removeRelayOrigin,
} from './features/doors/relayOrigins';
import { listCommunities } from './features/households/communities.repository';
import { deleteAllDevices } from './features/sessions/devices.repository';
import { createProductionParts } from './productionParts';
import { readSettings } from './settings';
import { createCommunity, grantAdmin } from './workflows/operator';

const USAGE = `Usage: npm run cli -- COMMAND
  create-community --name N --admin-name A --admin-phone P [--admin-email E]
  restore-admin [--community ID] --admin-name A --admin-phone P [--admin-email E]
  list-communities
  allow-relay [--community ID] ADDRESS
  disallow-relay ADDRESS
  backup FOLDER
  sign-out-all`;

const textOption = { type: 'string' } as const;

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      name: textOption,
      community: textOption,
      'admin-name': textOption,
      'admin-phone': textOption,
      'admin-email': textOption,
    },
  });
  return { ...values, commandName: positionals[0] ?? '', operand: positionals[1] };
}

type CliArguments = ReturnType<typeof parseArguments>;

function parseArgument<Value>(
  name: string,
  schema: z.ZodType<Value>,
  text: string | undefined,
): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new Error(text ? `${name} is not valid: ${text}` : `${name} is required`);
  }
  return result.data;
}

function readAdmin({ gateways }: Context, args: CliArguments) {
  const admin = {
    displayName: parseArgument('--admin-name', displayNameSchema, args['admin-name']),
    phone: parseArgument('--admin-phone', mobileNumberSchema, args['admin-phone']),
    email: parseArgument('--admin-email', emailSchema, args['admin-email'] ?? ''),
  };
  if (!admin.email && !gateways.sms) {
    throw new Error(
      '--admin-email is required unless GATEWAYS_MODULE exports sms, or the admin could not receive a sign-in code',
    );
  }
  return admin;
}

function readCommunityId({ db }: Context, args: CliArguments): string {
  const [match, ...others] = listCommunities(db).filter(({ id }) => id === (args.community ?? id));
  if (!match || others.length > 0) {
    throw new Error('--community must be an id from list-communities');
  }
  return match.id;
}

function readRelayOrigin({ operand }: CliArguments): string {
  return new URL(
    parseArgument('ADDRESS (http://host:port)', z.url({ protocol: /^https?$/ }), operand),
  ).origin;
}

/** Each command returns the text to print. */
const DATABASE_COMMANDS: Record<string, (context: Context, args: CliArguments) => string> = {
  'create-community'(context, args) {
    const name = parseArgument('--name', createTextSchema(60), args.name);
    return `Created community ${createCommunity(context, name, readAdmin(context, args))}`;
  },
  'restore-admin'(context, args) {
    grantAdmin(context, readCommunityId(context, args), readAdmin(context, args));
    return `${args['admin-name']} can now sign in as an admin`;
  },
  'list-communities': ({ db }) =>
    listCommunities(db)
      .map(({ id, name }) => [id, name, ...listRelayOrigins(db, id)].join('\t'))
      .join('\n'),
  'allow-relay'(context, args) {
    const origin = readRelayOrigin(args);
    if (!allowRelayOrigin(context.db, readCommunityId(context, args), origin)) {
      throw new Error(`${origin} belongs to another community`);
    }
    return `Allowed ${origin}`;
  },
  'disallow-relay'({ db }, args) {
    const origin = readRelayOrigin(args);
    if (!removeRelayOrigin(db, origin)) {
      throw new Error(`${origin} is not an allowed relay address`);
    }
    return `Disallowed ${origin}`;
  },
  'sign-out-all': ({ db }) => `Signed out ${deleteAllDevices(db)} devices`,
};

async function runCommand(args: CliArguments): Promise<string> {
  const command = DATABASE_COMMANDS[args.commandName];
  if (!command && args.commandName !== 'backup') {
    throw new Error(USAGE);
  }
  const settings = readSettings(process.env);
  if (
    args.commandName !== 'create-community' &&
    !existsSync(path.join(settings.DATA_DIR, DATABASE_FILE_NAME))
  ) {
    throw new Error(`DATA_DIR holds no database: ${settings.DATA_DIR}`);
  }
  if (!command) {
    backUpDatabase(settings.DATA_DIR, parseArgument('FOLDER', z.string(), args.operand));
    return `Backed up to ${args.operand}`;
  }
  const context = createContext(await createProductionParts(settings));
  const output = context.db.runTransaction(() => command(context, args));
  context.db.close();
  return output;
}

async function main(): Promise<void> {
  console.log(await runCommand(parseArguments()));
}

main()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => process.exit());
