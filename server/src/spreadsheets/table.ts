import {
  ApiError,
  IMPORT_COLUMNS,
  MAX_IMPORT_ROW_COUNT,
  normalizeText,
  type ColumnIndexes,
  type ImportColumn,
  type ImportKind,
  type ImportPreview,
} from '@menkou/contract';
import { readCsv } from './csv';
import {
  hasSimilarHeader,
  HEADER_SEARCH_ROW_COUNT,
  listHeaderIndexes,
  scoreHeaderRow,
} from './headers';
import { TableRow } from './tableRow';
import { readWorkbook, type Sheet } from './workbook';

const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
const MAX_COLUMN_COUNT = 300;
const TOTAL_LABEL = /^(合\s*計|小\s*計|總\s*計|(SUB|GRAND )?TOTAL)\s*:?$/;
const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface Table extends Pick<
  ImportPreview,
  'sheetChoices' | 'headers' | 'columns' | 'unresolvedColumns'
> {
  rows: TableRow[];
}

interface TableOptions {
  kind: ImportKind;
  sheet?: string;
  columns?: ColumnIndexes;
}

async function readSheets(file: Buffer): Promise<Sheet[]> {
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ApiError('unreadableFile');
  }
  try {
    return signature === ZIP_SIGNATURE
      ? await readWorkbook(file)
      : [readCsv(file, MAX_SHEET_ROW_COUNT + 1)];
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('unreadableFile');
  }
}

/** Removes invisible characters, line breaks, Excel's text apostrophe, and the `.0` of a whole number. */
function cleanCell(cell: string): string {
  return cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\r\n\u00A0]+/g, ' ')
    .trim()
    .replace(/^'/, '')
    .replace(/^(\d+)\.00?$/, '$1');
}

function mapColumns(headers: string[], { kind, columns: chosenColumns = {} }: TableOptions) {
  const columns: ColumnIndexes = {};
  const unresolvedColumns: ImportColumn[] = [];
  for (const column of IMPORT_COLUMNS[kind].all) {
    const chosenIndex = chosenColumns[column];
    const [index = null, ...otherIndexes] =
      chosenIndex === undefined ? listHeaderIndexes(headers, column) : [chosenIndex];
    const isExpected =
      IMPORT_COLUMNS[kind].required.includes(column) ||
      (chosenIndex === undefined && hasSimilarHeader(headers, column));
    if (otherIndexes.length > 0 || (index === null && isExpected)) {
      unresolvedColumns.push(column);
    } else {
      columns[column] = index;
    }
  }
  return { columns, unresolvedColumns };
}

function isDataRow(cells: string[], headers: string[]): boolean {
  const firstText = cells.find(Boolean);
  const repeatsHeader = headers.every((header, index) => header === (cells[index] ?? ''));
  return firstText !== undefined && !repeatsHeader && !TOTAL_LABEL.test(normalizeText(firstText));
}

/** Reads a workbook or CSV file as a table: finds its header, and drops empty rows and totals. */
export async function readTable(file: Buffer, options: TableOptions): Promise<Table> {
  const sheets = (await readSheets(file)).filter(
    ({ name, rows }) => name === (options.sheet ?? name) && rows.some(row => row.some(Boolean)),
  );
  const [sheet] = sheets;
  if (!sheet) {
    throw new ApiError('emptyFile');
  }
  if (sheets.length > 1) {
    return {
      sheetChoices: sheets.map(({ name }) => name),
      headers: [],
      columns: {},
      unresolvedColumns: [],
      rows: [],
    };
  }
  const scores = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow);
  const headerIndex = scores.indexOf(Math.max(...scores));
  if (
    sheet.rows.length - headerIndex - 1 > MAX_IMPORT_ROW_COUNT ||
    sheet.rows.some(row => row.length > MAX_COLUMN_COUNT)
  ) {
    throw new ApiError('tooManyRows');
  }
  const [headers = [], ...bodyRows] = sheet.rows.slice(headerIndex).map(row => row.map(cleanCell));
  const { columns, unresolvedColumns } = mapColumns(headers, options);
  const rows = bodyRows.flatMap((cells, index) =>
    isDataRow(cells, headers) ? [new TableRow(headerIndex + index + 2, cells, columns)] : [],
  );
  if (rows.length === 0) {
    throw new ApiError('emptyFile');
  }
  return {
    sheetChoices: [],
    headers,
    columns,
    unresolvedColumns,
    rows: unresolvedColumns.length > 0 ? [] : rows,
  };
}
