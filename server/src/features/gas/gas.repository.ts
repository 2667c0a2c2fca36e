import type { GasPeriod, GasReading, HomeReading, Page, PageInput } from '@menkou/contract';
import type { Database } from '../../db/database';
import { selectAttachmentId } from '../attachments/attachments.repository';
import {
  ADDRESS_ORDER,
  countHouseholds,
  PAGE_BY_ADDRESS,
  type HouseholdRow,
} from '../households/households.repository';

const READING_JSON = `json_object(
  'id', g.id, 'period', g.period, 'value', g.tenths / 10.0, 'usage', g.usage_tenths / 10.0,
  'isMeterReplaced', json(iif(g.is_meter_replaced, 'true', 'false')),
  'photoId', ${selectAttachmentId('g.id')}, 'submittedAt', g.submitted_at)`;

const SELECT_HOME_READINGS = `
  h.id, h.building, h.floor, h.unit, iif(g.id IS NULL, NULL, ${READING_JSON}) AS "reading:json"
  FROM households h LEFT JOIN gas_readings g ON g.household_id = h.id AND g.period = @period
  WHERE h.community_id = @communityId`;

export function listOwnReadings(
  db: Database,
  occupancyId: string,
  page: PageInput,
): Page<GasReading> {
  const { items, nextCursor } = db.selectPage<{ reading: GasReading }>(
    `SELECT g.seq, ${READING_JSON} AS "reading:json" FROM gas_readings g
     WHERE g.occupancy_id = @occupancyId AND g.seq < @cursor ORDER BY g.seq DESC LIMIT @limit`,
    page,
    { occupancyId },
  );
  return { items: items.map(item => item.reading), nextCursor };
}

/** The meter's two latest readings, newest first, whoever lived there. */
export function listLatestMeterValues(db: Database, householdId: string) {
  return db.selectAll<{ id: string; occupancyId: string; period: string; tenths: number }>(
    `SELECT id, occupancy_id AS occupancyId, period, tenths FROM gas_readings
     WHERE household_id = @householdId ORDER BY period DESC LIMIT 2`,
    { householdId },
  );
}

export function listHomeReadings(
  db: Database,
  communityId: string,
  { period, missing, ...page }: PageInput & { period: string; missing: boolean },
): Page<HomeReading> {
  return db.selectPage(
    `SELECT h.rowid AS seq, ${SELECT_HOME_READINGS} AND (g.id IS NULL) = @missing AND ${PAGE_BY_ADDRESS}`,
    page,
    { communityId, period, missing },
  );
}

export function listAllHomeReadings(
  db: Database,
  communityId: string,
  period: string,
): HomeReading[] {
  return db.selectAll(`SELECT ${SELECT_HOME_READINGS} ORDER BY ${ADDRESS_ORDER}`, {
    communityId,
    period,
  });
}

export function listHomesWithoutReading(
  db: Database,
  communityId: string,
  period: string,
): { occupancyId: string }[] {
  return db.selectAll(
    `SELECT h.occupancy_id AS occupancyId, ${SELECT_HOME_READINGS} AND g.id IS NULL`,
    { communityId, period },
  );
}

export function getGasPeriod(db: Database, communityId: string, period: string): GasPeriod {
  const submittedCount = db.selectCount(
    'SELECT count(*) AS count FROM gas_readings WHERE community_id = @communityId AND period = @period',
    { communityId, period },
  );
  return { submittedCount, missingCount: countHouseholds(db, communityId) - submittedCount };
}

interface ReadingRow {
  id: string;
  period: string;
  tenths: number;
  usageTenths: number | null;
  isMeterReplaced: boolean;
  memberId: string;
  now: string;
}

export function upsertReading(
  db: Database,
  { id: householdId, communityId, occupancyId }: HouseholdRow,
  reading: ReadingRow,
): void {
  db.run(
    `REPLACE INTO gas_readings (id, community_id, household_id, occupancy_id, period, tenths,
                                usage_tenths, is_meter_replaced, submitted_by, submitted_at)
     VALUES (@id, @communityId, @householdId, @occupancyId, @period, @tenths,
             @usageTenths, @isMeterReplaced, @memberId, @now)`,
    { ...reading, householdId, communityId, occupancyId },
  );
}
