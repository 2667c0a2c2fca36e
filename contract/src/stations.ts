import { z } from 'zod';
import { byIdSchema, createTextSchema, idSchema, noOutputSchema } from './common';
import { relaySchema } from './doors';
import { ADMINS, type EndpointGroup } from './endpoint';

const stationFieldsSchema = z.object({ label: createTextSchema(40), hasVideo: z.boolean() });

const stationSettingsSchema = z.object({
  id: idSchema,
  label: z.string(),
  hasVideo: z.boolean(),
  online: z.boolean(),
  isPaired: z.boolean(),
  relay: relaySchema.omit({ password: true }).nullable(),
  /** The relay addresses that the operator has given to this community. */
  allowedRelayOrigins: z.array(z.string()),
});

export type StationSettings = z.infer<typeof stationSettingsSchema>;

const stationAction = { access: ADMINS, input: byIdSchema, output: noOutputSchema };

export const stationEndpoints = {
  getStation: {
    method: 'GET',
    path: '/door-stations/:id',
    access: ADMINS,
    input: byIdSchema,
    output: stationSettingsSchema,
    topics: ['stations'],
  },
  createStation: {
    method: 'POST',
    path: '/door-stations',
    access: ADMINS,
    input: stationFieldsSchema,
    output: byIdSchema,
  },
  updateStation: {
    ...stationAction,
    method: 'PUT',
    path: '/door-stations/:id',
    input: stationFieldsSchema.extend({ id: idSchema }),
    output: byIdSchema,
  },
  removeStation: { ...stationAction, method: 'DELETE', path: '/door-stations/:id' },
  createPairingCode: {
    ...stationAction,
    method: 'POST',
    path: '/door-stations/:id/pairing-code',
    output: z.object({ code: z.string(), expiresAt: z.string() }),
  },
  revokePanel: { ...stationAction, method: 'DELETE', path: '/door-stations/:id/panel' },
  /** An empty password keeps the stored one. */
  setRelay: {
    ...stationAction,
    method: 'PUT',
    path: '/door-stations/:id/relay',
    input: relaySchema.extend({ id: idSchema }),
  },
  /** Opens the door, and is recorded as an unlock. */
  testRelay: { ...stationAction, method: 'POST', path: '/door-stations/:id/relay-test' },
} satisfies EndpointGroup;
