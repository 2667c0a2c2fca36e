import { daySchema, type Barcodes } from '@menkou/contract';

/** The three Code 39 segments that Taiwan's convenience stores collect (超商代收三段式條碼). */

export const BARCODE_SEGMENT_LENGTHS = [9, 16, 15] as const;

/** Segment 1 holds the ROC year modulo 100, and ROC year 100 was 2011. */
const BASE_YEAR = 2011;
const LETTER_VALUES = '12345678912345678923456789';

function getCharacterValue(character: string): number {
  return Number(character >= 'A' ? LETTER_VALUES[character.charCodeAt(0) - 65] : character);
}

/** Sums odd and even positions, counted afresh in each segment, with the check positions as 0. */
function computeCheckCharacters([first, second, third]: Barcodes): string {
  const segments = [first, second, `${third.slice(0, 4)}00${third.slice(6)}`];
  const sumPositions = (parity: number) =>
    segments
      .flatMap(segment => [...segment].filter((_character, index) => index % 2 === parity))
      .reduce((sum, character) => sum + getCharacterValue(character), 0);
  return 'A123456789B'.charAt(sumPositions(0) % 11) + 'X123456789Y'.charAt(sumPositions(1) % 11);
}

export function hasValidCheckCharacters(barcodes: Barcodes): boolean {
  return barcodes[2].slice(4, 6) === computeCheckCharacters(barcodes);
}

export function createBarcodes(fields: {
  collectionCode: string;
  lastDay: string;
  reference: string;
  amount: number;
}): Barcodes {
  const [year, month, day] = fields.lastDay.split('-');
  const rocYear = String((Number(year) - BASE_YEAR + 100) % 100).padStart(2, '0');
  const first = `${rocYear}${month}${day}${fields.collectionCode}`;
  const second = fields.reference.padStart(BARCODE_SEGMENT_LENGTHS[1], '0');
  const createThird = (check: string) =>
    `${month}${day}${check}${String(fields.amount).padStart(9, '0')}`;
  return [first, second, createThird(computeCheckCharacters([first, second, createThird('00')]))];
}

/** Null when segment 1 holds no date, as with a bank's `999999`. */
export function readLastDay([first]: Barcodes): string | null {
  return (
    daySchema.safeParse(
      `${BASE_YEAR + Number(first.slice(0, 2))}-${first.slice(2, 4)}-${first.slice(4, 6)}`,
    ).data ?? null
  );
}

export function readBarcodeAmount(barcodes: Barcodes): number {
  return Number(barcodes[2].slice(6));
}
