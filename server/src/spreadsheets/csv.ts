import { ApiError, type FileReply } from '@menkou/contract';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow } from './headers';
import type { Sheet } from './workbook';

const MAX_LINE_LENGTH = 20_000;
const DELIMITERS = [',', '\t', ';', '|'];

function parseRows(text: string, delimiter: string, maxRowCount: number) {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: maxRowCount });
}

/** The delimiter that splits a header best. Title rows and `2,400` mislead a guess by cell counts. */
function selectDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter =>
    Math.max(0, ...parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).data.map(scoreHeaderRow)),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Reads at most `maxRowCount` rows. */
export function readCsv(file: Buffer, maxRowCount: number): Sheet {
  const { encoding } = detect(file, { detectEncodings: ['UTF-8', 'Big5', 'UTF-16'] });
  const text = new TextDecoder(String(encoding))
    .decode(file)
    .replace(/\r\n?/g, '\n')
    // Some systems write every cell as ="value" to stop Excel from converting it.
    .replace(/(^|[,;\t|]) ?=?"/gm, '$1"')
    .trimEnd();
  if (text.split('\n', maxRowCount).some(line => line.length > MAX_LINE_LENGTH)) {
    throw new ApiError('unreadableFile');
  }
  const {
    data,
    errors: [quoteError],
  } = parseRows(text, selectDelimiter(text), maxRowCount);
  // An unclosed quote swallows the rows after it.
  if (quoteError) {
    throw new ApiError('unclosedQuote', { rowNumbers: [(quoteError.row ?? 0) + 1] });
  }
  return { name: '', rows: data };
}

/** A CSV file for Excel: UTF-8 with a byte order mark, and no cell that can run as a formula. */
export function createCsvFile(
  name: string,
  rows: (string | number | null | undefined)[][],
): FileReply {
  const text = Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@＝＋－＠]|^[\t\r]/ });
  return { name: `${name}.csv`, mediaType: 'text/csv', bytes: Buffer.from(`\uFEFF${text}\r\n`) };
}
