import type { Logger } from 'pino';
import type { Clock } from './clock';
import { Database } from './db/database';
import type { Gateways } from './gateways/gateways';
import { Connections } from './realtime/connections';
import { loadSecretKey } from './secrets';

/** The parts that every feature may use. */
export interface Context {
  db: Database;
  clock: Clock;
  logger: Logger;
  gateways: Gateways;
  connections: Connections;
  /** Signs access tokens and keys the hashes of codes and refresh tokens. */
  secretKey: Buffer;
}

export interface ContextParts extends Pick<Context, 'clock' | 'logger' | 'gateways'> {
  dataDirectory: string;
}

export function createContext({ dataDirectory, clock, logger, gateways }: ContextParts): Context {
  const db = new Database(dataDirectory);
  return {
    db,
    clock,
    logger,
    gateways,
    connections: new Connections(db),
    secretKey: loadSecretKey(db),
  };
}
