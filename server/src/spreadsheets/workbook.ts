import { ApiError } from '@menkou/contract';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = 30_000_000;
const MAX_ENTRY_COUNT = 1000;
/** Formatting alone can fill the 65,536 rows of an old worksheet. */
const MAX_ROW_ELEMENT_COUNT = 70_000;
const MAX_SHEET_COUNT = 60;
/** The reader allocates every cell up to a sheet's last row and column, even empty ones. */
const MAX_ALLOCATED_CELL_COUNT = 6_000_000;
/** Excel keeps 15 significant digits, so a longer number has already lost its end. */
const FIRST_IMPRECISE_NUMBER = 1e15;

/** `r="B7"` on a cell or `r="7"` on a row, but not the `xmlns:r` namespace. */
const ADDRESS_ATTRIBUTE = /\br\s*=\s*["'](?![^"']*relationships)([^\d"']*)([^"']*)/g;

export interface Sheet {
  name: string;
  rows: string[][];
}

/** fflate inflates no more than each entry's declared size, so the declared total is a true limit. */
function unpackXmlEntries(file: Buffer): Unzipped {
  let unpackedBytes = 0;
  let entryCount = 0;
  return unzipSync(file, {
    filter({ name, size, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      unpackedBytes += isXml ? Math.max(size, originalSize) : 0;
      if (unpackedBytes > MAX_UNPACKED_BYTES || ++entryCount > MAX_ENTRY_COUNT) {
        throw new ApiError('tooManyRows');
      }
      return isXml;
    },
  });
}

function countAllocatedCells(sheetXml: string): number {
  let lastRow = 0;
  let lastCellRow = sheetXml.split(/<(?:\w+:)?row\b/, MAX_ROW_ELEMENT_COUNT).length;
  if (lastCellRow === MAX_ROW_ELEMENT_COUNT) {
    return Infinity;
  }
  let lastColumn = 0;
  for (const [, letters = '', digits] of sheetXml.matchAll(ADDRESS_ATTRIBUTE)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (letters) {
      lastCellRow = Math.max(lastCellRow, lastRow);
      lastColumn = Math.max(
        lastColumn,
        [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
      );
    }
  }
  return lastRow + lastCellRow * lastColumn;
}

function assertBoundedSheets(entries: Unzipped): void {
  const documents = Object.values(entries).map(bytes => Buffer.from(bytes).toString('latin1'));
  const sheetCount = documents.reduce(
    (sum, xml) => sum + xml.split(/<(?:\w+:)?sheet\s/).length - 1,
    0,
  );
  const cellCounts = documents.filter(xml => xml.includes('sheetData')).map(countAllocatedCells);
  // Negated so that NaN, from a malformed cell address, is refused too.
  if (
    sheetCount > MAX_SHEET_COUNT ||
    !(sheetCount * Math.max(0, ...cellCounts) <= MAX_ALLOCATED_CELL_COUNT)
  ) {
    throw new ApiError('tooManyRows');
  }
}

function convertCellToText(value: unknown): string {
  if (typeof value === 'number') {
    return Math.abs(value) >= FIRST_IMPRECISE_NUMBER
      ? value.toExponential()
      : String(Number(value.toPrecision(15)));
  }
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  const entries = unpackXmlEntries(file);
  assertBoundedSheets(entries);
  // Repacked, so that the reader sees only the bytes that were checked.
  const sheets = await readExcelFile(Buffer.from(zipSync(entries, { level: 0 })));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(row => row.map(convertCellToText)),
  }));
}
