import type { z } from 'zod';

/** Every error code with its HTTP status and English message. Status 0 never reaches HTTP. */
export const ERRORS = {
  offline: [0, 'No connection to the server'],
  timeout: [0, 'The server took too long to answer'],
  unexpected: [0, 'Something went wrong — try again'],
  microphoneDenied: [0, 'Microphone access is off — allow it in settings to talk'],
  invalidInput: [400, 'Some fields are not valid'],
  signInRequired: [401, 'Please sign in again'],
  forbidden: [403, 'You are not allowed to do this'],
  notFound: [404, 'This item no longer exists'],
  alreadySaved: [403, 'Your earlier attempt was saved — check it before sending this one'],
  tooLarge: [413, 'This is too large to send'],
  rateLimited: [429, 'Too many attempts — try again later'],
  internal: [500, 'Something went wrong on the server'],
  storageFull: [507, 'The server cannot save anything right now — contact your community office'],

  notRegistered: [403, 'Not registered — contact your community office'],
  wrongCode: [403, 'That code is not right'],
  codeExpired: [403, 'That code has expired — ask for a new one'],
  noCodeAddress: [403, 'No e-mail address to send your code to — contact your community office'],
  codeNotSent: [502, 'The code could not be sent — try again or contact your community office'],

  deviceBusy: [403, 'This device is already on a call'],
  targetBusy: [403, 'Busy — try again in a moment'],
  ownHome: [403, 'You cannot call your own home'],
  callOver: [403, 'This call is no longer ringing'],
  stationOffline: [403, 'Door station offline'],
  unlockNotAllowed: [403, 'You can unlock only while this door is calling your home'],
  unlockExpired: [403, 'The unlock request arrived too late — try again'],
  relayNotSet: [403, 'This door has no lock relay — contact your community office'],
  relayFailed: [502, 'The lock did not confirm that it opened'],

  householdFull: [403, 'Household full (8)'],
  homeExists: [403, 'That home already exists'],
  homeInUse: [403, 'A home with members or history cannot be deleted'],
  alreadyMember: [403, 'That number is already registered here'],
  phoneInOtherCommunity: [403, 'That number is registered with another community'],
  memberInactive: [403, 'Reactivate this member before moving them'],
  guardWithHome: [403, 'A guard has no home — add the same number to the home as a resident'],
  lastAdmin: [403, 'The last admin cannot be removed'],
  voterNotMember: [403, 'The voter must be an active member of this home'],
  relayNotAllowed: [403, 'The server’s operator has not allowed this relay address'],
  fileTooLarge: [413, 'The file is larger than 5 MB'],
  tooManyRows: [413, 'The spreadsheet is too large: the limit is 20,000 rows'],
  unreadableFile: [400, 'The file cannot be read — save it as .xlsx or CSV, with no password'],
  emptyFile: [400, 'The file has no rows below its header'],
  unclosedQuote: [400, 'A quotation mark in the file is not closed'],
  importUnresolved: [400, 'Choose the sheet and columns first'],
  importFaulty: [400, 'Nothing was imported, because some rows are faulty'],

  cameraDenied: [0, 'Camera access is off — allow it in settings, or add a saved photo'],
  unreadablePhoto: [
    400,
    'That file is not a readable JPEG, PNG or WebP photo of up to 50 megapixels',
  ],
  unreadablePdf: [400, 'That file is not a PDF'],
  parcelCollected: [403, 'That parcel has already been collected'],

  voteNotOpen: [403, 'This vote has not opened yet'],
  voteClosed: [403, 'This vote has closed'],
  voteFixed: [403, 'Once a vote opens, only its deadline can be extended'],
  notVoter: [403, 'Only your household’s voter can vote'],
  noVoter: [403, 'Your home has no voter — contact your community office'],
  periodEnded: [403, 'This month is no longer open for readings'],
  readingLower: [403, 'This is lower than the last reading — meter replaced?'],

  billExists: [403, 'This period already has a bill with that home and item, or that reference'],
  billNotUnpaid: [403, 'This bill is already paid or void'],
  billNotPaid: [403, 'This bill is not marked as paid'],
  nothingToCopy: [403, 'Last period has no bills that are not already here'],
  noOutsideLine: [403, 'This community has no outside line'],
  invalidNumber: [400, 'Enter the whole number, starting with 0 or +'],
  premiumNumber: [403, 'Premium numbers cannot be called'],
  noRate: [403, 'This community has no rate for that number'],
  balanceTooLow: [403, 'Your balance is too low — top up first'],
  alreadyOnCall: [403, 'You are already on a call'],
  topUpAtOffice: [403, 'Stores cannot collect this top-up — pay at the office'],

  phoneOfOtherPerson: [403, 'That number is registered under another name and e-mail address'],
  homeHasNewOccupants: [
    403,
    'Other people now live in that home — add this person as a new member instead',
  ],
  paymentAlreadyApplied: [403, 'This payment already pays a bill'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'tooLong',
  'outOfRange',
  'invalidPhone',
  'invalidEmail',
  'invalidFloor',
  'invalidCoordinates',
  'closesTooEarly',
  'invalidReading',
  'invalidAmount',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export interface ErrorDetails {
  /** Field path → field error code. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  /** The faulty rows of an uploaded spreadsheet. */
  rowNumbers?: number[];
}

export interface ErrorBody extends ErrorDetails {
  code: ErrorCode;
  message: string;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}, message: string = ERRORS[code][1]) {
    super(message);
    this.code = code;
    this.details = details;
  }

  static fromBody({ code, message, ...details }: ErrorBody): ApiError {
    return new ApiError(code, details, message);
  }

  static forField(field: string, code: FieldErrorCode): ApiError {
    return new ApiError('invalidInput', { fields: { [field]: code } });
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** A zod error map: issue messages become codes, which the app translates. */
export function getFieldErrorCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  const { input, code } = issue;
  if (input === undefined || input === null || input === '') {
    return 'required';
  }
  if (code === 'too_big' || code === 'too_small') {
    if (typeof input === 'number') {
      return 'outOfRange';
    }
    return code === 'too_big' ? 'tooLong' : 'required';
  }
  return 'invalid';
}
