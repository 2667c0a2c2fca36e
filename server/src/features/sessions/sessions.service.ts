import { randomBytes } from 'node:crypto';
import {
  ApiError,
  type DeviceDescription,
  type Identity,
  type SessionTokens,
} from '@menkou/contract';
import type { Actor, MemberActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { hashSecret } from '../../secrets';
import { getCommunity } from '../households/communities.repository';
import { listMemberships, markMemberSignedIn } from '../households/members.repository';
import { signAccessToken } from './accessTokens';
import * as devices from './devices.repository';

const MAX_DEVICES_PER_NUMBER = 10;

export interface NewSession {
  deviceId: string;
  refreshToken: string;
}

const hashRefreshToken = ({ secretKey }: Context, refreshToken: string) =>
  hashSecret(secretKey, 'refresh-token', refreshToken);

export function createSession(
  context: Context,
  owner: devices.DeviceOwner,
  { deviceName, platform }: DeviceDescription,
): NewSession {
  const { db, clock } = context;
  const refreshToken = randomBytes(32).toString('base64url');
  const refreshHash = hashRefreshToken(context, refreshToken);
  const deviceId = devices.insertDevice(
    db,
    { ...owner, deviceName, platform },
    refreshHash,
    getTimestamp(clock),
  );
  if (owner.memberId) {
    markMemberSignedIn(db, owner.memberId);
    for (const device of devices.listDevices(db, owner.memberId).slice(MAX_DEVICES_PER_NUMBER)) {
      endSession(context, device.id);
    }
  }
  publishDeviceChange(context, deviceId);
  return { deviceId, refreshToken };
}

export async function issueTokens(
  context: Context,
  { deviceId, refreshToken }: NewSession,
): Promise<SessionTokens> {
  return { accessToken: await signAccessToken(context, deviceId), refreshToken };
}

/**
 * The next refresh token is derived from the presented one, and the previous token stays
 * valid until its successor is used. So parallel or repeated requests all get the same token.
 */
export function rotateRefreshToken(context: Context, presentedToken: string): NewSession {
  const { db, clock, secretKey } = context;
  const device = devices.findDeviceByRefreshHash(db, hashRefreshToken(context, presentedToken));
  if (!device || !devices.findActor(db, device.id)) {
    throw new ApiError('signInRequired');
  }
  const refreshToken = hashSecret(secretKey, 'next-refresh-token', presentedToken);
  try {
    if (device.isCurrent) {
      devices.rotateRefreshHash(
        db,
        device.id,
        hashRefreshToken(context, refreshToken),
        getTimestamp(clock),
      );
    }
    return { deviceId: device.id, refreshToken };
  } catch (error) {
    // On a full disk the device keeps its token, so that it can still connect and ring.
    context.logger.error({ err: error }, 'Rotating a refresh token failed');
    return { deviceId: device.id, refreshToken: presentedToken };
  }
}

function publishDeviceChange({ db, connections }: Context, deviceId: string): void {
  const owner = devices.findDeviceMember(db, deviceId);
  if (owner) {
    connections.publish('devices', { type: 'member', id: owner.id });
    // Staff see which homes have nobody on the app.
    connections.publish('households', { type: 'staff', id: owner.communityId });
  }
}

export function endSession(context: Context, deviceId: string): void {
  publishDeviceChange(context, deviceId);
  devices.deleteDevice(context.db, deviceId);
  context.connections.disconnect({ type: 'device', id: deviceId });
}

export function endSessionsOf(context: Context, owner: devices.DeviceOwner): void {
  devices.listDeviceIds(context.db, owner).forEach(deviceId => endSession(context, deviceId));
}

export function endSessionByToken(context: Context, refreshToken: string): void {
  const device = devices.findDeviceByRefreshHash(
    context.db,
    hashRefreshToken(context, refreshToken),
  );
  if (device) {
    endSession(context, device.id);
  }
}

export function getIdentity({ db }: Context, actor: Actor): Identity {
  const memberships = actor.memberId ? listMemberships(db, actor.memberId) : [];
  return {
    deviceId: actor.deviceId,
    community: getCommunity(db, actor.communityId),
    member: memberships.find(({ id }) => id === actor.memberId) ?? null,
    otherMemberships: memberships.filter(({ id }) => id !== actor.memberId),
    station: actor.role === 'panel' ? devices.getDeviceStation(db, actor.deviceId) : null,
  };
}

/** Makes the device act as another membership of the same number. */
export function switchMembership(
  { db, connections }: Context,
  actor: MemberActor,
  memberId: string,
): void {
  if (!listMemberships(db, actor.memberId).some(({ id }) => id === memberId)) {
    throw new ApiError('notFound');
  }
  devices.updateDeviceMember(db, actor.deviceId, memberId);
  markMemberSignedIn(db, memberId);
  connections.disconnect({ type: 'device', id: actor.deviceId });
  connections.publish('households', { type: 'staff', id: actor.communityId });
}
