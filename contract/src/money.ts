import { normalizeText } from './addresses';
import { createParsedTextSchema } from './common';

export const MAX_AMOUNT = 999_999_999;

/** Reads whole New Taiwan dollars: `2400`, `2,400.00`, `NT$ 2,400`, `2400元`. */
export function parseAmount(text: string): number | null {
  const match =
    /^(?:NT\$?|NTD|TWD|\$)?\s*(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.00?)?\s*(?:元整?|NTD|TWD)?$/.exec(
      normalizeText(text),
    );
  const amount = Number(match?.[1]?.replace(/\D/g, ''));
  return amount <= MAX_AMOUNT ? amount : null;
}

/** `NT$2,400`, with cents only when there are some. */
export function formatMoney(dollars: number): string {
  const digits = Math.abs(dollars)
    .toFixed(2)
    .replace(/\.00$/, '')
    .replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${dollars < 0 ? '−' : ''}NT$${digits}`;
}

export const formatCents = (cents: number) => formatMoney(cents / 100);

/** Whole dollars above zero. */
export const amountSchema = createParsedTextSchema(
  text => parseAmount(text) || null,
  'invalidAmount',
);
