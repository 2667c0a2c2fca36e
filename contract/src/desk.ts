import { z } from 'zod';
import {
  byIdSchema,
  createOptionalTextSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { logFilterSchema } from './doors';
import { STAFF, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';

export const parcelKindSchema = z.enum(['parcel', 'registered', 'chilled']);

export const parcelSchema = z.object({
  id: idSchema,
  home: homeSchema,
  kind: parcelKindSchema,
  carrier: z.string(),
  trackingNumber: z.string(),
  recipient: z.string(),
  photoId: idSchema.nullable(),
  shelfNumber: z.number(),
  /** Shared by all of a home's waiting parcels. */
  pickupCode: z.string(),
  status: z.enum(['waiting', 'collected']),
  loggedAt: z.string(),
  collectedAt: z.string().nullable(),
  collectedBy: z.string().nullable(),
  handedOverBy: z.string().nullable(),
});

export type Parcel = z.infer<typeof parcelSchema>;

const visitorSchema = z.object({
  id: idSchema,
  home: homeSchema,
  name: z.string(),
  purpose: z.string(),
  loggedAt: z.string(),
});
export type Visitor = z.infer<typeof visitorSchema>;

export const MAX_SEARCHED_HOME_COUNT = 30;

const parcelSearchSchema = pageInputSchema.extend({
  /** A pickup code, shelf number, recipient or tracking number. */
  query: createOptionalTextSchema(60),
  /** Comma-separated ids of the homes whose address matches `query`. */
  householdIds: createOptionalTextSchema(37 * MAX_SEARCHED_HOME_COUNT),
});

export type ParcelSearch = z.output<typeof parcelSearchSchema>;

export const deskEndpoints = {
  listParcels: {
    method: 'GET',
    path: '/parcels',
    access: STAFF,
    input: logFilterSchema,
    output: createPageSchema(parcelSchema),
    topics: ['parcels'],
  },
  listWaitingParcels: {
    method: 'GET',
    path: '/waiting-parcels',
    access: STAFF,
    input: parcelSearchSchema,
    output: createPageSchema(parcelSchema),
    topics: ['parcels'],
  },
  getParcel: {
    method: 'GET',
    path: '/parcels/:id',
    access: STAFF,
    input: byIdSchema,
    output: parcelSchema,
    topics: ['parcels'],
  },
  logParcel: {
    method: 'POST',
    path: '/parcels',
    access: STAFF,
    input: z.object({
      householdId: idSchema,
      kind: parcelKindSchema,
      carrier: createOptionalTextSchema(40),
      trackingNumber: createOptionalTextSchema(60),
      recipient: createOptionalTextSchema(60),
      photoId: idSchema.optional(),
    }),
    output: parcelSchema,
  },
  correctParcelHome: {
    method: 'PATCH',
    path: '/parcels/:id',
    access: STAFF,
    input: byIdSchema.extend({ householdId: idSchema }),
    output: parcelSchema,
  },
  deleteParcel: {
    method: 'DELETE',
    path: '/parcels/:id',
    access: STAFF,
    input: byIdSchema,
    output: noOutputSchema,
  },
  handOverParcels: {
    method: 'POST',
    path: '/parcel-handovers',
    access: STAFF,
    input: z.object({
      parcelIds: z.array(idSchema).min(1).max(100),
      collectedBy: createTextSchema(60),
    }),
    output: noOutputSchema,
  },
  listVisitors: {
    method: 'GET',
    path: '/visitors',
    access: STAFF,
    input: logFilterSchema,
    output: createPageSchema(visitorSchema),
    topics: ['visitors'],
  },
  logVisitor: {
    method: 'POST',
    path: '/visitors',
    access: STAFF,
    input: z.object({
      householdId: idSchema,
      name: createTextSchema(60),
      purpose: createOptionalTextSchema(200),
    }),
    output: byIdSchema,
  },
} satisfies EndpointGroup;
