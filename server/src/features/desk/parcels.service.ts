import {
  ApiError,
  toLocalDay,
  type deskEndpoints,
  type Parcel,
  type ParsedInputOf,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createId } from '../../ids';
import { generateDigits } from '../../secrets';
import { deleteAttachments, setAttachments } from '../attachments/attachments.repository';
import { getHousehold } from '../households/households.repository';
import {
  sendMessage,
  updateMessage,
  withdrawMessage,
  type MessageAudience,
} from '../inbox/inbox.service';
import * as parcels from './parcels.repository';

const PICKUP_CODE_LENGTH = 6;

function generatePickupCode(db: Database, communityId: string): string {
  const code = generateDigits(PICKUP_CODE_LENGTH);
  return parcels.isPickupCodeInUse(db, communityId, code)
    ? generatePickupCode(db, communityId)
    : code;
}

function getParcelAddress(
  db: Database,
  communityId: string,
  householdId: string,
): parcels.ParcelAddress {
  const { occupancyId } = getHousehold(db, communityId, householdId);
  const pickupCode =
    parcels.listPickupCodes(db, occupancyId)[0] ?? generatePickupCode(db, communityId);
  return { householdId, occupancyId, pickupCode };
}

/** Loads a parcel that is about to change, with its message and the home that received it. */
function getWaitingParcel({ db }: Context, actor: MemberActor, id: string) {
  const parcel = parcels.getParcel(db, actor.communityId, id);
  if (parcel.status !== 'waiting') {
    throw new ApiError('parcelCollected');
  }
  const { occupancyId, messageId } = parcels.getParcelMessage(db, id);
  const audience: MessageAudience = { type: 'occupancy', id: occupancyId };
  return { parcel, audience, messageId };
}

function announceParcel(
  context: Context,
  actor: MemberActor,
  id: string,
  { occupancyId }: parcels.ParcelAddress,
  photoId: string | undefined,
): Parcel {
  setAttachments(context.db, actor, [photoId], { recordId: id, readers: 'staff', occupancyId });
  const parcel = parcels.getParcel(context.db, actor.communityId, id);
  const messageId = sendMessage(context, { type: 'occupancy', id: occupancyId }, 'parcel', {
    type: 'parcel',
    parcel,
  });
  parcels.setParcelMessage(context.db, id, messageId);
  context.connections.publish('parcels', { type: 'staff', id: actor.communityId });
  return parcel;
}

export function logParcel(
  context: Context,
  actor: MemberActor,
  input: ParsedInputOf<typeof deskEndpoints.logParcel>,
): Parcel {
  const { db, clock } = context;
  const { communityId, timezone } = actor;
  const id = createId();
  const address = getParcelAddress(db, communityId, input.householdId);
  const loggedAt = getTimestamp(clock);
  parcels.insertParcel(db, {
    ...input,
    ...address,
    id,
    communityId,
    shelfNumber: parcels.findFreeShelfNumber(db, communityId),
    loggedAt,
    localDay: toLocalDay(loggedAt, timezone),
  });
  return announceParcel(context, actor, id, address, input.photoId);
}

export function correctParcelHome(
  context: Context,
  actor: MemberActor,
  id: string,
  householdId: string,
): Parcel {
  const { parcel, audience, messageId } = getWaitingParcel(context, actor, id);
  const address = getParcelAddress(context.db, actor.communityId, householdId);
  withdrawMessage(context, audience, messageId);
  parcels.updateParcelAddress(context.db, id, address);
  return announceParcel(context, actor, id, address, parcel.photoId ?? undefined);
}

export function removeParcel(context: Context, actor: MemberActor, id: string): void {
  const { audience, messageId } = getWaitingParcel(context, actor, id);
  withdrawMessage(context, audience, messageId);
  deleteAttachments(context.db, id);
  parcels.deleteParcel(context.db, id);
  context.connections.publish('parcels', { type: 'staff', id: actor.communityId });
}

export function handOverParcel(
  context: Context,
  actor: MemberActor,
  id: string,
  collectedBy: string,
): void {
  const { db, clock, connections } = context;
  const { audience, messageId } = getWaitingParcel(context, actor, id);
  parcels.markParcelCollected(db, {
    id,
    collectedAt: getTimestamp(clock),
    collectedBy,
    handedOverBy: actor.displayName,
  });
  updateMessage(context, audience, messageId, {
    type: 'parcel',
    parcel: parcels.getParcel(db, actor.communityId, id),
  });
  connections.publish('parcels', { type: 'staff', id: actor.communityId });
}
