import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { createParsedTextSchema } from './common';

/** Returns the E.164 form of one mobile number as people type it, or null. */
export function parseMobileNumber(text: string): string | null {
  const normalized = text.normalize('NFKC').trim();
  const parsed = parsePhoneNumberFromString(normalized, { defaultCountry: 'TW', extract: false });
  // Two numbers joined by a semicolon parse as one number with an extension.
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

/** Formats an E.164 number: national form in Taiwan, international elsewhere. */
export function formatPhoneNumber(e164: string): string {
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed) {
    return e164;
  }
  return parsed.countryCallingCode === '886'
    ? parsed.formatNational()
    : parsed.formatInternational();
}

export const mobileNumberSchema = createParsedTextSchema(parseMobileNumber, 'invalidPhone');
