import { randomUUID } from 'node:crypto';
import type { Community, Directory } from '@menkou/contract';
import type { Database } from '../../db/database';

export function insertCommunity(db: Database, name: string): string {
  const id = randomUUID();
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
