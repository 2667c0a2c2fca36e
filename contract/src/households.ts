import { z } from 'zod';
import { addressSchema } from './addresses';
import {
  byIdSchema,
  createListSchema,
  createOptionalTextSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { coordinatesSchema } from './coordinates';
import { ADMINS, RESIDENTS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';
import { mobileNumberSchema } from './phoneNumber';
import { memberRoleSchema } from './sessions';
import { isTimeZone } from './time';

export const MAX_HOUSEHOLD_SIZE = 8;

export const displayNameSchema = createTextSchema(60);

/** Empty text means no address. */
export const emailSchema = z
  .string()
  .trim()
  .max(200)
  .refine(text => text === '' || z.regexes.email.test(text), 'invalidEmail')
  .transform(text => text.toLowerCase() || null)
  .nullable();

const memberSchema = z.object({
  id: idSchema,
  householdId: idSchema.nullable(),
  home: homeSchema.nullable(),
  phone: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  role: memberRoleSchema,
  active: z.boolean(),
  isVoter: z.boolean(),
  hasSignedIn: z.boolean(),
  /** False when the server has no SMS gateway and this number has no e-mail address. */
  canReceiveCode: z.boolean(),
});

export type Member = z.infer<typeof memberSchema>;

const householdSchema = homeSchema.extend({
  communityId: idSchema,
  voterMemberId: idSchema.nullable(),
  members: z.array(memberSchema),
});

export type Household = z.infer<typeof householdSchema>;

const memberFieldsSchema = z.object({
  householdId: idSchema.nullable().optional(),
  phone: mobileNumberSchema,
  email: emailSchema.optional(),
  displayName: displayNameSchema,
  role: memberRoleSchema.optional(),
});

export const memberFilterSchema = z.enum(['all', 'staff', 'neverSignedIn', 'inactive']);
export type MemberFilter = z.infer<typeof memberFilterSchema>;

export const householdEndpoints = {
  getOwnHousehold: {
    method: 'GET',
    path: '/household',
    access: RESIDENTS,
    input: emptySchema,
    output: createListSchema(
      memberSchema.pick({ id: true, displayName: true, phone: true, isVoter: true }),
    ),
    topics: ['members'],
  },
  getHousehold: {
    method: 'GET',
    path: '/households/:id',
    access: ADMINS,
    input: byIdSchema,
    output: householdSchema,
    topics: ['members', 'households'],
  },
  createHousehold: {
    method: 'POST',
    path: '/households',
    access: ADMINS,
    input: addressSchema,
    output: householdSchema,
  },
  updateHousehold: {
    method: 'PATCH',
    path: '/households/:id',
    access: ADMINS,
    input: addressSchema
      .partial()
      .extend({ id: idSchema, voterMemberId: idSchema.nullable().optional() }),
    output: householdSchema,
  },
  deleteHousehold: {
    method: 'DELETE',
    path: '/households/:id',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    access: ADMINS,
    input: pageInputSchema.extend({
      query: createOptionalTextSchema(60),
      filter: memberFilterSchema.default('all'),
    }),
    output: createPageSchema(memberSchema),
    topics: ['members', 'households'],
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    access: ADMINS,
    input: byIdSchema,
    output: memberSchema,
    topics: ['members', 'households'],
  },
  createMember: {
    method: 'POST',
    path: '/members',
    access: ADMINS,
    input: memberFieldsSchema,
    output: memberSchema,
  },
  updateCommunity: {
    method: 'PUT',
    path: '/community',
    access: ADMINS,
    input: z.object({
      name: createTextSchema(60),
      timezone: z.string().max(60).refine(isTimeZone),
      officePhone: createOptionalTextSchema(30),
      coordinates: z
        .string()
        .trim()
        .transform((text): string | number | null => text || null)
        .pipe(coordinatesSchema.nullable()),
      buildings: z
        .array(z.object({ name: z.string().max(60), streetNumber: createOptionalTextSchema(40) }))
        .max(200),
    }),
    output: noOutputSchema,
  },
} satisfies EndpointGroup;

/** Changes that also end or interrupt sessions. */
export const membershipEndpoints = {
  updateMember: {
    method: 'PATCH',
    path: '/members/:id',
    access: ADMINS,
    input: memberFieldsSchema.extend({ active: z.boolean() }).partial().extend({ id: idSchema }),
    output: memberSchema,
  },
  moveOut: {
    method: 'POST',
    path: '/households/:id/move-out',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
