import { z } from 'zod';
import { createParsedTextSchema } from './common';

const CHINESE_DIGITS = '一二三四五六七八九';
const MAX_FLOOR = 120;
const MAX_BASEMENT_DEPTH = 10;

export const normalizeText = (text: string) => text.normalize('NFKC').trim().toUpperCase();

/** Rewrites Chinese numerals from 1 to 99 as digits: `十二樓` → `12樓`. */
export function replaceChineseNumerals(text: string): string {
  const toDigit = (character = '') => (character ? CHINESE_DIGITS.indexOf(character) + 1 : 0);
  return text
    .replace(
      /([一二三四五六七八九])?十([一二三四五六七八九])?/g,
      (_match, tens?: string, ones?: string) => String((toDigit(tens) || 1) * 10 + toDigit(ones)),
    )
    .replace(/[一二三四五六七八九]/g, character => String(toDigit(character)));
}

export function normalizeBuilding(text: string): string {
  return normalizeText(text).replace(/\s*棟$/, '');
}

export function normalizeUnit(text: string): string {
  return normalizeText(text)
    .replace(/^[之\s-]+|[號室戶]$/g, '')
    .replace(/^0+(?=\d)/, '')
    .replace(/^[一二三四五六七八九十]+$/, replaceChineseNumerals);
}

/** Reads `12`, `12F`, `十二樓`, and basements as `B1`, `地下1樓` or `-1`. */
export function parseFloor(text: string): number | null {
  const match = /^(B|地下|-)?\s*(\d+)\s*[F樓層]?$/.exec(
    replaceChineseNumerals(normalizeText(text)),
  );
  const level = Number(match?.[2]);
  const isBasement = match?.[1] !== undefined;
  if (!(level >= 1 && level <= (isBasement ? MAX_BASEMENT_DEPTH : MAX_FLOOR))) {
    return null;
  }
  return isBasement ? -level : level;
}

export const MAX_ADDRESS_PART_LENGTH = 16;

const addressPartSchema = z
  .union([z.string().max(MAX_ADDRESS_PART_LENGTH), z.int32().nonnegative()])
  .transform(String);

/** Building and unit may be empty: a community with one building, a floor with one home. */
export const addressSchema = z.object({
  building: addressPartSchema.transform(normalizeBuilding),
  floor: createParsedTextSchema(parseFloor, 'invalidFloor'),
  unit: addressPartSchema.transform(normalizeUnit),
});
