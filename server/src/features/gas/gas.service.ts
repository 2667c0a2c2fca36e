import { ApiError, toLocalPeriod, type GasStatus, type GasSubmission } from '@menkou/contract';
import type { MemberActor, ResidentActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createId } from '../../ids';
import { setAttachments } from '../attachments/attachments.repository';
import { getHousehold } from '../households/households.repository';
import { listLatestMeterValues, listOwnReadings, upsertReading } from './gas.repository';

export function getGasStatus({ db, clock }: Context, actor: ResidentActor): GasStatus {
  const period = toLocalPeriod(clock.now(), actor.timezone);
  const current =
    listOwnReadings(db, actor.occupancyId, { limit: 1 }).items.find(
      reading => reading.period === period,
    ) ?? null;
  const previous = listLatestMeterValues(db, actor.householdId).find(
    ({ id }) => id !== current?.id,
  );
  return {
    period,
    current,
    previous: previous ? { period: previous.period, value: previous.tenths / 10 } : null,
  };
}

export function saveGasReading(
  context: Context,
  actor: MemberActor,
  householdId: string,
  submission: GasSubmission,
): void {
  const { db, clock, connections } = context;
  const { period, value: tenths } = submission;
  const household = getHousehold(db, actor.communityId, householdId);
  const latestValues = listLatestMeterValues(db, householdId);
  const currentPeriod = toLocalPeriod(clock.now(), actor.timezone);
  // The office may still fill a past month's gap, as long as nothing was read since.
  const fillsGap =
    actor.role === 'admin' &&
    period < currentPeriod &&
    latestValues.every(reading => reading.period < period);
  if (period !== currentPeriod && !fillsGap) {
    throw new ApiError('periodEnded');
  }
  const previous = latestValues.find(reading => reading.period < period);
  // The last occupants' reading of this month is not a typo of the new ones.
  const lowerBound = latestValues.find(
    reading => reading === previous || reading.occupancyId !== household.occupancyId,
  );
  const isMeterReplaced = lowerBound !== undefined && tenths < lowerBound.tenths;
  if (isMeterReplaced && !submission.isMeterReplaced) {
    throw new ApiError('readingLower');
  }
  const id = latestValues.find(reading => reading.period === period)?.id ?? createId();
  const usageTenths = previous && !isMeterReplaced ? tenths - previous.tenths : null;
  upsertReading(db, household, {
    id,
    period,
    tenths,
    usageTenths,
    isMeterReplaced,
    memberId: actor.memberId,
    now: getTimestamp(clock),
  });
  setAttachments(db, actor, [submission.photoId], {
    recordId: id,
    readers: 'admins',
    occupancyId: household.occupancyId,
  });
  connections.publishToHomeAndStaff('gas', household);
}
