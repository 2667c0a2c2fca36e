import {
  toLocalDay,
  type AdSlot,
  type MerchantFields,
  type nearbyEndpoints,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createId } from '../../ids';
import { deleteAttachments, setAttachments } from '../attachments/attachments.repository';
import * as nearby from './nearby.repository';

export function getNearbyScope(
  { clock }: Context,
  { communityId, timezone }: MemberActor,
): nearby.NearbyScope {
  return { communityId, today: toLocalDay(clock.now(), timezone) };
}

export function createNearbyRoutes(context: Context): Routes<typeof nearbyEndpoints> {
  const { db, connections } = context;
  const getMerchant = (actor: MemberActor, id: string) =>
    nearby.getMerchant(db, getNearbyScope(context, actor), id);
  const publishChange = (actor: MemberActor) =>
    connections.publish('nearby', { type: 'community', id: actor.communityId });

  function saveMerchant(actor: MemberActor, id: string, fields: MerchantFields) {
    nearby.upsertMerchant(db, actor.communityId, id, fields);
    publishChange(actor);
    return { id };
  }

  function saveAd(actor: MemberActor, ad: Omit<AdSlot, 'merchantName'>) {
    nearby.upsertAd(db, actor.communityId, {
      ...ad,
      merchantId: ad.merchantId && getMerchant(actor, ad.merchantId).id,
    });
    setAttachments(db, actor, [ad.imageId], {
      recordId: ad.id,
      readers: 'community',
      occupancyId: null,
    });
    publishChange(actor);
    return { id: ad.id };
  }

  return {
    listMerchants(_input, actor) {
      const scope = getNearbyScope(context, actor);
      return {
        items: nearby.listMerchants(db, scope),
        ad: nearby.selectActiveAd(db, scope, 'nearby'),
      };
    },
    getMerchant: ({ id }, actor) => getMerchant(actor, id),
    createMerchant: (fields, actor) => saveMerchant(actor, createId(), fields),
    updateMerchant: ({ id, ...fields }, actor) =>
      saveMerchant(actor, getMerchant(actor, id).id, fields),
    deleteMerchant({ id }, actor) {
      nearby
        .deleteMerchant(db, getMerchant(actor, id).id)
        .forEach(adId => deleteAttachments(db, adId));
      publishChange(actor);
    },
    listAds: (page, actor) => nearby.listAds(db, actor.communityId, page),
    createAd: (fields, actor) => saveAd(actor, { ...fields, id: createId() }),
    updateAd: (ad, actor) =>
      saveAd(actor, { ...nearby.getAd(db, actor.communityId, ad.id), ...ad }),
    deleteAd({ id }, actor) {
      nearby.deleteAd(db, nearby.getAd(db, actor.communityId, id).id);
      deleteAttachments(db, id);
      publishChange(actor);
    },
  };
}
