import type { z } from 'zod';

/**
 * Who may use an endpoint or socket command. `resident` is any member with a
 * home, so an admin who lives in the building holds both `admin` and `resident`.
 */
export type AccessRole = 'resident' | 'guard' | 'admin' | 'panel';

export const RESIDENTS = ['resident'] as const;
export const ADMINS = ['admin'] as const;
export const STAFF = ['guard', 'admin'] as const;
export const RESIDENTS_AND_ADMINS = ['resident', 'admin'] as const;
export const MEMBERS = ['resident', 'guard', 'admin'] as const;
export const MEMBERS_AND_PANELS = [...MEMBERS, 'panel'] as const;

/** A group of records. The server publishes a topic when one of its records changes. */
export type Topic =
  | 'session'
  | 'devices'
  | 'households'
  | 'calls'
  | 'stations'
  | 'doorEvents'
  | 'inbox'
  | 'members'
  | 'audit'
  | 'notices'
  | 'schedules'
  | 'parcels'
  | 'visitors'
  | 'votes'
  | 'gas'
  | 'issues'
  | 'bills'
  | 'phone'
  | 'phoneRates'
  | 'nearby';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: 'public' | readonly AccessRole[];
  /** Path parameters, query and body, merged into one object. */
  input: z.ZodType<object, object>;
  output: z.ZodType;
  /** The app refetches this endpoint when one of these topics is published. */
  topics?: readonly Topic[];
  /** Set on endpoints that take one multipart `file`. */
  maxUploadBytes?: number;
}

export type EndpointGroup = Record<string, Endpoint>;

type Schemas = Pick<Endpoint, 'input' | 'output'>;

/** The input as a client sends it. */
export type InputOf<E extends Schemas> = z.input<E['input']>;
/** The input after validation, with defaults and conversions applied. */
export type ParsedInputOf<E extends Schemas> = z.output<E['input']>;
export type OutputOf<E extends Schemas> = z.output<E['output']>;
