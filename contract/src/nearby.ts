import { z } from 'zod';
import {
  byIdSchema,
  createListSchema,
  createOptionalTextSchema,
  createPageSchema,
  createTextSchema,
  daySchema,
  emptySchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { coordinatesSchema } from './coordinates';
import { ADMINS, RESIDENTS_AND_ADMINS, type EndpointGroup } from './endpoint';

export const merchantCategorySchema = z.enum([
  'food',
  'clothing',
  'housing',
  'transport',
  'education',
  'leisure',
]);
export type MerchantCategory = z.infer<typeof merchantCategorySchema>;

const merchantSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: merchantCategorySchema,
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  phone: z.string(),
  /** Both are null once the promotion's last day has ended. */
  promo: z.string().nullable(),
  promoUntil: z.string().nullable(),
});

export type Merchant = z.infer<typeof merchantSchema>;

const merchantFieldsSchema = z.object({
  name: createTextSchema(60),
  category: merchantCategorySchema,
  coordinates: coordinatesSchema,
  address: createOptionalTextSchema(100),
  phone: createOptionalTextSchema(30),
  promo: createOptionalTextSchema(200),
  /** Empty for a promotion with no last day. */
  promoUntil: daySchema.or(z.literal('')).default(''),
});

export type MerchantFields = z.output<typeof merchantFieldsSchema>;

export const adScreenSchema = z.enum(['home', 'nearby']);

const adFieldsSchema = z.object({
  merchantId: idSchema.nullable().default(null),
  imageId: idSchema,
  screen: adScreenSchema,
  activeUntil: daySchema,
});

export const adSlotSchema = adFieldsSchema.extend({
  id: idSchema,
  merchantName: z.string().nullable(),
});
export type AdSlot = z.infer<typeof adSlotSchema>;

export const nearbyEndpoints = {
  /** Takes no position: the device works out distances itself. */
  listMerchants: {
    method: 'GET',
    path: '/merchants',
    access: RESIDENTS_AND_ADMINS,
    input: emptySchema,
    output: createListSchema(merchantSchema).extend({ ad: adSlotSchema.nullable() }),
    topics: ['nearby'],
  },
  getMerchant: {
    method: 'GET',
    path: '/merchants/:id',
    access: RESIDENTS_AND_ADMINS,
    input: byIdSchema,
    output: merchantSchema,
    topics: ['nearby'],
  },
  createMerchant: {
    method: 'POST',
    path: '/merchants',
    access: ADMINS,
    input: merchantFieldsSchema,
    output: byIdSchema,
  },
  updateMerchant: {
    method: 'PUT',
    path: '/merchants/:id',
    access: ADMINS,
    input: merchantFieldsSchema.extend({ id: idSchema }),
    output: byIdSchema,
  },
  /** Also deletes the merchant's ads. */
  deleteMerchant: {
    method: 'DELETE',
    path: '/merchants/:id',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
  listAds: {
    method: 'GET',
    path: '/ads',
    access: ADMINS,
    input: pageInputSchema,
    output: createPageSchema(adSlotSchema),
    topics: ['nearby'],
  },
  createAd: {
    method: 'POST',
    path: '/ads',
    access: ADMINS,
    input: adFieldsSchema,
    output: byIdSchema,
  },
  updateAd: {
    method: 'PUT',
    path: '/ads/:id',
    access: ADMINS,
    input: adFieldsSchema.extend({ id: idSchema }),
    output: byIdSchema,
  },
  deleteAd: {
    method: 'DELETE',
    path: '/ads/:id',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
