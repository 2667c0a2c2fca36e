import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE_NAME } from './database';

/** Copies one consistent snapshot, without migrating or blocking the source database. */
export function backUpDatabase(dataDirectory: string, outputDirectory: string): void {
  const outputPath = path.join(outputDirectory, DATABASE_FILE_NAME);
  if (existsSync(outputPath)) {
    throw new Error(`${outputPath} already exists. Back up to a new directory.`);
  }
  const source = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME), { fileMustExist: true });
  mkdirSync(outputDirectory, { recursive: true, mode: 0o700 });
  // Renamed when complete, so that an interrupted backup cannot be mistaken for a whole one.
  const partialPath = `${outputPath}.partial`;
  rmSync(partialPath, { force: true });
  source.prepare('VACUUM INTO ?').run(partialPath);
  source.close();
  renameSync(partialPath, outputPath);
}
