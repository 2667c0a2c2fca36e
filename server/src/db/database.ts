import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { ApiError, type Page, type PageInput } from '@menkou/contract';
import Sqlite from 'better-sqlite3';
import { applyMigrations, MIGRATIONS_DIRECTORY } from './migrate';
import { prepareQuery, type Query } from './query';

export const DATABASE_FILE_NAME = 'menkou.sqlite';
/** Holds the pages that an import of 5,000 bills changes. */
const PAGE_CACHE_KILOBYTES = 64_000;

/** Plain SQL with named parameters. Each statement is prepared once. */
export class Database {
  readonly connection: Sqlite.Database;
  private readonly queries = new Map<string, Query>();
  private commitCallbacks = new Map<unknown, () => void>();

  constructor(dataDirectory: string, migrationsDirectory = MIGRATIONS_DIRECTORY) {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    this.connection = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME));
    this.connection.pragma('foreign_keys = ON');
    applyMigrations(this.connection, migrationsDirectory);
    this.connection.pragma('journal_mode = WAL');
    this.connection.pragma('synchronous = FULL');
    this.connection.pragma('secure_delete = ON');
    this.connection.pragma(`cache_size = -${PAGE_CACHE_KILOBYTES}`);
    this.connection.pragma('temp_store = MEMORY');
  }

  /** Returns the number of changed rows. */
  run(sql: string, parameters: object = {}): number {
    return this.getQuery(sql).run(parameters);
  }

  selectAll<Row>(sql: string, parameters: object = {}): Row[] {
    return this.getQuery(sql).selectAll<Row>(parameters);
  }

  selectFirst<Row>(sql: string, parameters: object = {}): Row | undefined {
    return this.selectAll<Row>(sql, parameters)[0];
  }

  /** Throws `notFound` when the query returns no row. */
  selectOne<Row>(sql: string, parameters: object = {}): Row {
    const row = this.selectFirst<Row>(sql, parameters);
    if (!row) {
      throw new ApiError('notFound');
    }
    return row;
  }

  /** Runs a query whose only column is named `count`. */
  selectCount(sql: string, parameters: object = {}): number {
    return this.selectOne<{ count: number }>(sql, parameters).count;
  }

  /** `sql` selects a `seq` column and ends like `seq < @cursor ORDER BY seq DESC LIMIT @limit`. */
  selectPage<Item>(sql: string, { cursor, limit }: PageInput, parameters: object): Page<Item> {
    const rows = this.selectAll<Item & { seq?: number }>(sql, {
      ...parameters,
      cursor: cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor),
      limit: limit + 1,
    });
    const items = rows.slice(0, limit);
    const nextCursor = rows.length > limit ? String(items.at(-1)?.seq) : null;
    for (const item of items) {
      item.seq = undefined;
    }
    return { items, nextCursor };
  }

  /** Runs `action` atomically. A nested call joins the outer transaction. */
  runTransaction<Result>(action: () => Result): Result {
    if (this.connection.inTransaction) {
      return action();
    }
    const callbacks = new Map<unknown, () => void>();
    this.commitCallbacks = callbacks;
    const result = this.connection.transaction(action).immediate();
    callbacks.forEach(callback => callback());
    return result;
  }

  /** Runs `action` and undoes all of its writes. */
  runAndRollBack<Result>(action: () => Result): Result {
    this.connection.exec('BEGIN IMMEDIATE');
    try {
      return action();
    } finally {
      this.commitCallbacks = new Map();
      // SQLite has already rolled back after some errors, such as a full disk.
      if (this.connection.inTransaction) {
        this.connection.exec('ROLLBACK');
      }
    }
  }

  /**
   * Defers `callback` until the current transaction commits. A rollback discards it.
   * Of several callbacks with the same `key`, one runs.
   */
  runAfterCommit(callback: () => void, key: unknown = callback): void {
    if (this.connection.inTransaction) {
      this.commitCallbacks.set(key, callback);
    } else {
      callback();
    }
  }

  close(): void {
    this.connection.close();
  }

  private getQuery(sql: string): Query {
    let query = this.queries.get(sql);
    if (!query) {
      query = prepareQuery(this.connection, sql);
      this.queries.set(sql, query);
    }
    return query;
  }
}
