import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../../test/support/temporaryDirectory';
import { Database, DATABASE_FILE_NAME } from './database';
import { MIGRATIONS_DIRECTORY } from './migrate';

const DUMPS_DIRECTORY = 'test/formats';
const DUMP_NAMES = readdirSync(DUMPS_DIRECTORY);
let directory, databasePath;

beforeEach(() => {
  directory = createTemporaryDirectory();
  databasePath = path.join(directory, DATABASE_FILE_NAME);
});
afterEach(() => removeDirectory(directory));

function readAllRows(connection) {
  const tableNames = connection
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map(name => [name, connection.prepare(`SELECT * FROM ${name}`).all()]),
  );
}

/** Returns the rows that were restored. */
function restoreDump(name, extraSql = '') {
  const connection = new Sqlite(databasePath).exec(
    readFileSync(path.join(DUMPS_DIRECTORY, name), 'utf8') + extraSql,
  );
  const rows = readAllRows(connection);
  connection.close();
  return rows;
}

test.each(DUMP_NAMES)('%s opens with every row intact', name => {
  const expectedRows = restoreDump(name);
  const { connection } = new Database(directory);
  expect(readAllRows(connection)).toMatchObject(expectedRows);
  expect(connection.pragma('foreign_key_check')).toEqual([]);
});

test.each(DUMP_NAMES)('%s migrates to the same schema as a new database', name => {
  restoreDump(name);
  const readSchema = dataDirectory =>
    new Database(dataDirectory).selectAll('SELECT name, sql FROM sqlite_schema ORDER BY name');
  expect(readSchema(directory)).toEqual(readSchema(path.join(directory, 'new')));
});

test('a failed migration leaves the file as it was', () => {
  restoreDump(DUMP_NAMES[0]);
  const expectedBytes = readFileSync(databasePath);
  const migrationsDirectory = path.join(directory, 'migrations');
  cpSync(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
  writeFileSync(
    path.join(migrationsDirectory, '998_valid.sql'),
    "UPDATE members SET display_name = 'Changed';",
  );
  writeFileSync(path.join(migrationsDirectory, '999_broken.sql'), 'DROP TABLE missing;');
  expect(() => new Database(directory, migrationsDirectory)).toThrow('no such table');
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('a database from a newer version is refused untouched', () => {
  restoreDump(DUMP_NAMES[0], 'PRAGMA user_version = 999;');
  const expectedBytes = readFileSync(databasePath);
  expect(() => new Database(directory)).toThrow('schema version 999');
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});
