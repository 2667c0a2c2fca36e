import type Sqlite from 'better-sqlite3';

/**
 * A prepared statement that converts the two types SQLite lacks. Boolean and object
 * parameters are bound as 0/1 and JSON. A column aliased `"name:boolean"` or
 * `"name:json"` is converted back and returned as `name`.
 */
export interface Query {
  run(parameters: object): number;
  selectAll<Row>(parameters: object): Row[];
}

function encodeValue(value: unknown): unknown {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  const isJson = typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);
  return isJson ? JSON.stringify(value) : value;
}

function decodeValue(value: unknown, type: string | undefined): unknown {
  if (type === 'boolean') {
    return Boolean(value);
  }
  return type === 'json' && typeof value === 'string' ? JSON.parse(value) : value;
}

function encodeParameters(parameters: object): Record<string, unknown> {
  const encoded: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(parameters)) {
    encoded[name] = encodeValue(value);
  }
  return encoded;
}

export function prepareQuery(connection: Sqlite.Database, sql: string): Query {
  // SQLite plans a statement again on every run if a bare parameter is its LIMIT or could match
  // a partial index. A unary plus prevents that, and leaves the value as it is.
  const statement = connection.prepare<[object], unknown[]>(sql.replace(/@\w+/g, '+$&'));
  const columns = (statement.reader ? statement.raw().columns() : []).map(column => {
    const [name = '', type] = column.name.split(':');
    return { name, type };
  });

  function decodeRow(values: unknown[]): Record<string, unknown> {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, type }, index) => {
      row[name] = decodeValue(values[index], type);
    });
    return row;
  }

  return {
    run: parameters => statement.run(encodeParameters(parameters)).changes,
    selectAll: <Row>(parameters: object) =>
      statement.all(encodeParameters(parameters)).map(decodeRow) as Row[],
  };
}
