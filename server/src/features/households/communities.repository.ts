import type { Community, Directory } from '@menkou/contract';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

export function insertCommunity(db: Database, name: string): string {
  const id = createId();
  db.run('INSERT INTO communities (id, name) VALUES (@id, @name)', { id, name });
  return id;
}

export function getCommunity(db: Database, id: string): Community {
  return db.selectOne(
    `SELECT id, name, timezone, office_phone AS officePhone,
            iif(lat IS NULL, NULL, json_object('lat', lat, 'lng', lng)) AS "coordinates:json"
     FROM communities WHERE id = @id`,
    { id },
  );
}

export function listBuildings(db: Database, communityId: string): Directory['buildings'] {
  return db.selectAll(
    `SELECT h.building AS name, coalesce(b.street_number, '') AS streetNumber
     FROM (SELECT DISTINCT building FROM households WHERE community_id = @communityId) h
     LEFT JOIN buildings b ON b.community_id = @communityId AND b.name = h.building
     ORDER BY h.building`,
    { communityId },
  );
}

export function listCommunities(db: Database): { id: string; name: string }[] {
  return db.selectAll('SELECT id, name FROM communities ORDER BY rowid');
}

export function updateCommunity(
  db: Database,
  { coordinates, ...community }: Community,
  buildings: Directory['buildings'],
): void {
  db.run(
    `UPDATE communities SET name = @name, timezone = @timezone, office_phone = @officePhone,
                            lat = @lat, lng = @lng WHERE id = @id`,
    { ...community, lat: coordinates?.lat, lng: coordinates?.lng },
  );
  for (const building of buildings) {
    db.run(
      'REPLACE INTO buildings (community_id, name, street_number) VALUES (@id, @name, @streetNumber)',
      { ...building, id: community.id },
    );
  }
}
