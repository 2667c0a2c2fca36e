import {
  normalizeText,
  type ColumnIndexes,
  type ImportColumn,
  type RowReason,
} from '@menkou/contract';

/** Thrown while reading a row, to report that row as faulty. */
export class RowFault extends Error {
  readonly reason: RowReason;
  readonly column: ImportColumn | undefined;

  constructor(reason: RowReason, column?: ImportColumn) {
    super(`Faulty row: ${reason}`);
    this.reason = reason;
    this.column = column;
  }
}

export class TableRow {
  readonly rowNumber: number;
  private readonly cells: string[];
  private readonly columns: ColumnIndexes;

  constructor(rowNumber: number, cells: string[], columns: ColumnIndexes) {
    this.rowNumber = rowNumber;
    this.cells = cells;
    this.columns = columns;
  }

  hasColumn(column: ImportColumn): boolean {
    return typeof this.columns[column] === 'number';
  }

  getRawText(column: ImportColumn): string {
    return this.cells[this.columns[column] ?? -1] ?? '';
  }

  /** Cells past the header mean that an unquoted separator has shifted the row. */
  assertWithinWidth(columnCount: number): void {
    if (this.cells.slice(columnCount).some(Boolean)) {
      throw new RowFault('malformedRow');
    }
  }

  /** The cell as typed. Empty when the file has no such column. */
  getText(column: ImportColumn, maxLength = 200): string {
    const text = this.getRawText(column);
    // Big5 puts characters that it lacks in the private use area, or replaces them.
    if (/[\uFFFD\uE000-\uF8FF]/.test(text)) {
      throw new RowFault('unreadableText', column);
    }
    if (text.length > maxLength) {
      throw new RowFault('tooLong', column);
    }
    return text;
  }

  /** Returns null for an empty cell. `parse` gets normalised text, and returns null to refuse it. */
  readOptional<Value>(
    column: ImportColumn,
    parse: (text: string) => Value | null,
    reason: RowReason,
  ): Value | null {
    const text = normalizeText(this.getText(column));
    if (/^\d([.,]\d+)?E\+\d+$/.test(text)) {
      throw new RowFault('shortenedNumber', column);
    }
    const value = text === '' ? null : parse(text);
    if (text !== '' && value === null) {
      throw new RowFault(reason, column);
    }
    return value;
  }

  readRequired<Value>(
    column: ImportColumn,
    parse: (text: string) => Value | null,
    reason: RowReason,
  ): Value {
    const value = this.readOptional(column, parse, reason);
    if (value === null) {
      throw new RowFault('required', column);
    }
    return value;
  }
}
