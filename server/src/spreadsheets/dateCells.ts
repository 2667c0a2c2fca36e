import { addDays, daySchema, type ImportColumn } from '@menkou/contract';
import { RowFault, type TableRow } from './tableRow';

const ROC_YEAR_OFFSET = 1911;
const EXCEL_EPOCH = '1899-12-30';
const MONTH_NAMES = [
  'JAN',
  'FEB',
  'MAR',
  'APR',
  'MAY',
  'JUN',
  'JUL',
  'AUG',
  'SEP',
  'OCT',
  'NOV',
  'DEC',
];

/** A three-digit year counts from the founding of the Republic of China: 116 is 2027. */
function buildDay(yearText = '', month: string | number = '', day = ''): string | null {
  const year = Number(yearText) + (/^0?\d{3}$/.test(yearText) ? ROC_YEAR_OFFSET : 0);
  const text = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year >= 2000 && year < 2100 && daySchema.safeParse(text).success ? text : null;
}

/** Splits into numbers, without any time of day. An English month name is returned apart. */
function splitDate(text: string) {
  const words = text
    .replace(/^民國|[\sT]*[上下]?午?\s*\d{1,2}:\d\d.*$/g, '')
    .split(/[\s/.,年月日份-]+/)
    .filter(Boolean);
  const monthWord = words.find(word => MONTH_NAMES.includes(word.slice(0, 3)));
  return {
    parts: words.filter(word => word !== monthWord),
    namedMonth: MONTH_NAMES.indexOf(monthWord?.slice(0, 3) ?? '') + 1,
  };
}

/** Every day that `text` can mean: none, one, or two when day and month could be swapped. */
function listDayReadings(text: string): (string | null)[] {
  const { parts, namedMonth } = splitDate(text);
  const [first = '', second, third] = parts;
  if (namedMonth) {
    return parts.length === 2
      ? [buildDay(second, namedMonth, first), buildDay(first, namedMonth, second)]
      : [];
  }
  if (parts.length === 3) {
    return [
      buildDay(first, second, third),
      buildDay(third, second, first),
      buildDay(third, first, second),
    ];
  }
  if (parts.length === 1 && /^[4-6]\d{4}$/.test(first)) {
    return [addDays(EXCEL_EPOCH, Number(first))];
  }
  return parts.length === 1
    ? [buildDay(first.slice(0, -4), first.slice(-4, -2), first.slice(-2))]
    : [];
}

function listPeriodReadings(text: string): (string | null)[] {
  const { parts, namedMonth } = splitDate(text);
  const [first = '', second] = parts;
  const days = listDayReadings(text);
  if (parts.length === 1) {
    // Excel shows 2027-01 as Jan-27.
    days.push(
      namedMonth
        ? buildDay(first.padStart(4, '20'), namedMonth, '1')
        : buildDay(first.slice(0, -2), first.slice(-2), '1'),
    );
  } else if (parts.length === 2 && !namedMonth) {
    // Excel shows 116.10 as 116.1.
    days.push(
      buildDay(first, second, '1'),
      buildDay(second, first, '1'),
      text.endsWith('.1') ? buildDay(first, 10, '1') : null,
    );
  }
  return days.map(day => day && day.slice(0, 7));
}

function readUnambiguous(
  row: TableRow,
  column: ImportColumn,
  listReadings: typeof listDayReadings,
): string {
  return row.readRequired(
    column,
    text => {
      const [reading = null, ...others] = new Set(listReadings(text).filter(Boolean));
      if (others.length > 0) {
        throw new RowFault('ambiguousDate', column);
      }
      return reading;
    },
    'invalidDate',
  );
}

export const readDay = (row: TableRow, column: ImportColumn) =>
  readUnambiguous(row, column, listDayReadings);

export const readPeriod = (row: TableRow) => readUnambiguous(row, 'period', listPeriodReadings);
