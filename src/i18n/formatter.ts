import 'dayjs/locale/zh-tw';
import {
  ERRORS,
  FIELD_ERROR_CODES,
  formatBuilding,
  formatFloor,
  formatHome,
  formatPhoneNumber,
  parseDay,
  toLocalDay,
  toLocalPeriod,
  toLocalTime,
  type HomeAddress,
  type Language,
  type Party,
} from '@menkou/contract';
import type { Dayjs } from 'dayjs';
import type { TFunction } from 'i18next';
import { toApiError } from '../domain/errors';
import { getTranslateFunction } from './translator';

export function describeError(t: TFunction, thrown: unknown): string {
  const { code, message, details } = toApiError(thrown);
  if (details.retryAfterSeconds) {
    return t('common.retryAfterMinutes', { count: Math.ceil(details.retryAfterSeconds / 60) });
  }
  const rows =
    details.rowNumbers && t('imports.row', { number: details.rowNumbers.slice(0, 10).join(', ') });
  // A newer server may send a code that this version of the app does not know.
  return joinDetails(code in ERRORS ? t(`errors.${code}`) : message, rows);
}

export function describeFieldError(t: TFunction, code: string | undefined): string {
  return t(`fieldErrors.${FIELD_ERROR_CODES.find(known => known === code) ?? 'invalid'}`);
}

/** `m:ss`. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Joins the parts of a row's second line, skipping empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats values in one language, and instants in the community's time zone. */
export function createFormatter(language: Language, timezone: string) {
  const t = getTranslateFunction(language);
  const getToday = () => toLocalDay(Date.now(), timezone);
  const applyPattern = (date: Dayjs, pattern: string) =>
    date.locale(language.toLowerCase()).format(pattern);

  function formatCalendarDate(date: Dayjs): string {
    const isThisYear = getToday().startsWith(String(date.year()));
    return applyPattern(date, t(isThisYear ? 'common.dayPattern' : 'common.dayWithYearPattern'));
  }

  function formatInstant(instant: string): string {
    const local = toLocalTime(instant, timezone);
    const day =
      local.format('YYYY-MM-DD') === getToday() ? t('common.today') : formatCalendarDate(local);
    return `${day} ${local.format('HH:mm')}`;
  }

  function formatParty(party: Party): string {
    switch (party.kind) {
      case 'home':
        return formatHome(party.home, language);
      case 'outside':
        return formatPhoneNumber(party.number);
      case 'station':
        return party.label;
      default:
        return t(`calls.party_${party.kind}`);
    }
  }

  return {
    t,
    getToday,
    formatInstant,
    formatParty,
    formatDay: (day: string) => formatCalendarDate(parseDay(day)),
    formatWeekday: (weekday: number) => applyPattern(parseDay(getToday()).day(weekday), 'ddd'),
    getThisMonth: () => toLocalPeriod(Date.now(), timezone),
    formatMonth: (period: string) => applyPattern(parseDay(period), t('common.monthPattern')),
    formatHome: (home: HomeAddress) => formatHome(home, language),
    formatBuilding: (building: string) => formatBuilding(building, language),
    formatFloor: (floor: number) => formatFloor(floor, language),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
