import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

/** Applies all pending migrations in one transaction. `user_version` counts the applied files. */
export function applyMigrations(connection: Sqlite.Database, directory: string): void {
  const fileNames = readdirSync(directory).sort();
  const version = Number(connection.pragma('user_version', { simple: true }));
  if (version > fileNames.length) {
    throw new Error(
      `The database has schema version ${version}, but this server supports up to ${fileNames.length}. Upgrade the server.`,
    );
  }
  if (version === fileNames.length) {
    return;
  }
  connection
    .transaction(() => {
      for (const fileName of fileNames.slice(version)) {
        connection.exec(readFileSync(path.join(directory, fileName), 'utf8'));
      }
      connection.pragma(`user_version = ${fileNames.length}`);
    })
    .immediate();
}
