import { z } from 'zod';
import {
  byIdSchema,
  createListSchema,
  createOptionalTextSchema,
  emptySchema,
  idSchema,
  noOutputSchema,
} from './common';
import { MEMBERS, MEMBERS_AND_PANELS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';
import { mobileNumberSchema } from './phoneNumber';

export const SIGN_IN_CODE_LENGTH = 6;

export const memberRoleSchema = z.enum(['resident', 'guard', 'admin']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

const devicePlatformSchema = z.enum(['android', 'ios', 'web']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

const deviceDescriptionSchema = z.object({
  platform: devicePlatformSchema.default('web'),
  deviceName: createOptionalTextSchema(60),
});

export type DeviceDescription = z.output<typeof deviceDescriptionSchema>;

const createDigitCodeSchema = (length: number) =>
  z
    .string()
    .max(40)
    .transform(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${length}}$`)));

export const PAIRING_CODE_LENGTH = 12;

const sessionTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const communitySchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  officePhone: z.string(),
  coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

export type Community = z.infer<typeof communitySchema>;

const membershipSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  phone: z.string(),
  role: memberRoleSchema,
  home: homeSchema.nullable(),
});

export type Membership = z.infer<typeof membershipSchema>;

/** Who a session acts as: a member or a door station, never both. */
const identitySchema = z.object({
  deviceId: idSchema,
  community: communitySchema,
  member: membershipSchema.nullable(),
  /** The same number's memberships of other homes. */
  otherMemberships: z.array(membershipSchema),
  station: z.object({ id: idSchema, label: z.string(), hasVideo: z.boolean() }).nullable(),
});

export type Identity = z.infer<typeof identitySchema>;

const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  platform: devicePlatformSchema,
  lastSeen: z.string(),
});

export type Device = z.infer<typeof deviceSchema>;

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    input: z.object({ phone: mobileNumberSchema }),
    output: z.object({ channel: z.enum(['sms', 'email']), resendAfterSeconds: z.number() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    input: deviceDescriptionSchema.extend({
      phone: mobileNumberSchema,
      code: createDigitCodeSchema(SIGN_IN_CODE_LENGTH),
    }),
    output: sessionTokensSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    input: z.object({ refreshToken: z.string().max(200) }),
    output: sessionTokensSchema,
  },
  /** Takes the refresh token, so a device that signed out offline can send it later. */
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    input: z.object({ refreshToken: z.string().max(200) }),
    output: noOutputSchema,
  },
} satisfies EndpointGroup;

export const pairingEndpoints = {
  pairPanel: {
    method: 'POST',
    path: '/auth/pair',
    access: 'public',
    input: deviceDescriptionSchema.extend({ code: createDigitCodeSchema(PAIRING_CODE_LENGTH) }),
    output: sessionTokensSchema,
  },
} satisfies EndpointGroup;

export const accountEndpoints = {
  getIdentity: {
    method: 'GET',
    path: '/session',
    access: MEMBERS_AND_PANELS,
    input: emptySchema,
    output: identitySchema,
    topics: ['session'],
  },
  switchMembership: {
    method: 'PUT',
    path: '/session/member',
    access: MEMBERS,
    input: z.object({ memberId: idSchema }),
    output: noOutputSchema,
  },
  /** Turns push on for this device, and returns the token that the server will send to. */
  enablePush: {
    method: 'PUT',
    path: '/session/push',
    access: MEMBERS,
    input: emptySchema,
    output: z.object({ pushToken: z.string() }),
  },
  listDevices: {
    method: 'GET',
    path: '/devices',
    access: MEMBERS,
    input: emptySchema,
    output: createListSchema(deviceSchema),
    topics: ['devices'],
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    access: MEMBERS,
    input: byIdSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
