import type { Device, DeviceDescription, Identity } from '@menkou/contract';
import type { Actor } from '../../actor';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

export type DeviceOwner =
  { memberId: string; stationId: null } | { memberId: null; stationId: string };

/** Returns nothing when the device is signed out or its member is inactive. */
export function findActor(db: Database, deviceId: string): Actor | undefined {
  return db.selectFirst(
    `SELECT d.id AS deviceId, coalesce(m.role, 'panel') AS role, c.id AS communityId, c.timezone,
            m.id AS memberId, m.display_name AS displayName, m.household_id AS householdId,
            m.occupancy_id AS occupancyId, s.id AS stationId
     FROM devices d
     LEFT JOIN members m ON m.id = d.member_id AND m.active = 1
     LEFT JOIN door_stations s ON s.id = d.station_id
     JOIN communities c ON c.id = coalesce(m.community_id, s.community_id)
     WHERE d.id = @deviceId`,
    { deviceId },
  );
}

export function getDeviceStation(db: Database, deviceId: string): Identity['station'] {
  return db.selectOne(
    `SELECT s.id, s.label, s.has_video AS "hasVideo:boolean"
     FROM devices d JOIN door_stations s ON s.id = d.station_id WHERE d.id = @deviceId`,
    { deviceId },
  );
}

export function insertDevice(
  db: Database,
  device: DeviceOwner & DeviceDescription,
  refreshHash: string,
  now: string,
): string {
  const id = createId();
  db.run(
    `INSERT INTO devices (id, member_id, station_id, name, platform, refresh_hash, last_seen_at)
     VALUES (@id, @memberId, @stationId, @deviceName, @platform, @refreshHash, @now)`,
    { ...device, id, refreshHash, now },
  );
  return id;
}

export function findDeviceByRefreshHash(db: Database, hash: string) {
  return db.selectFirst<{ id: string; isCurrent: boolean }>(
    `SELECT id, refresh_hash = @hash AS "isCurrent:boolean" FROM devices
     WHERE refresh_hash = @hash OR previous_refresh_hash = @hash`,
    { hash },
  );
}

export function rotateRefreshHash(db: Database, id: string, nextHash: string, now: string): void {
  db.run(
    `UPDATE devices SET previous_refresh_hash = refresh_hash, refresh_hash = @nextHash, last_seen_at = @now
     WHERE id = @id`,
    { id, nextHash, now },
  );
}

/** The devices signed in with the number that `memberId` has, most recently seen first. */
export function listDevices(db: Database, memberId: string): Device[] {
  return db.selectAll(
    `SELECT d.id, d.name, d.platform, d.last_seen_at AS lastSeen
     FROM members own JOIN members m ON m.phone = own.phone AND m.active = 1
     JOIN devices d ON d.member_id = m.id
     WHERE own.id = @memberId ORDER BY d.last_seen_at DESC, d.rowid DESC`,
    { memberId },
  );
}

export function listDeviceIds(db: Database, owner: DeviceOwner): string[] {
  const rows = db.selectAll<{ id: string }>(
    'SELECT id FROM devices WHERE member_id = @memberId OR station_id = @stationId',
    owner,
  );
  return rows.map(row => row.id);
}

export function findDeviceMember(db: Database, deviceId: string) {
  return db.selectFirst<{ id: string; communityId: string }>(
    `SELECT m.id, m.community_id AS communityId
     FROM devices d JOIN members m ON m.id = d.member_id WHERE d.id = @deviceId`,
    { deviceId },
  );
}

export function deleteDevice(db: Database, id: string): void {
  db.run('DELETE FROM devices WHERE id = @id', { id });
}

export function deleteAllDevices(db: Database): number {
  return db.run('DELETE FROM devices');
}

export function updateDeviceMember(db: Database, id: string, memberId: string): void {
  db.run('UPDATE devices SET member_id = @memberId WHERE id = @id', { id, memberId });
}

export function ensurePushToken(db: Database, id: string): { pushToken: string } {
  return db.selectOne(
    `UPDATE devices SET push_token = coalesce(push_token, @newToken) WHERE id = @id
     RETURNING push_token AS pushToken`,
    { id, newToken: createId() },
  );
}

export function listDeviceIdsSeenBefore(db: Database, cutoff: string): string[] {
  return db
    .selectAll<{ id: string }>('SELECT id FROM devices WHERE last_seen_at < @cutoff', { cutoff })
    .map(row => row.id);
}

export function markDevicesSeen(db: Database, ids: string[], now: string): void {
  db.run('UPDATE devices SET last_seen_at = @now WHERE id IN (SELECT value FROM json_each(@ids))', {
    ids,
    now,
  });
}
