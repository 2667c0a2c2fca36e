import { getLastDayOfMonth } from '@menkou/contract';
import sharp from 'sharp';
import { createUpload, type ApiDevice } from '../apiDevice';
import { SAMPLE_BILLING_SETTINGS } from './moneyEvents';
import { uploadPicture } from './pictures';

/** Text that marks a record by the widest group that may read it. */
export const MARKERS = {
  community: 'for-community',
  staff: 'for-staff',
  admins: 'for-admins',
  home: 'for-home',
};

const drawDot = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

async function createCommunityRecords(admin: ApiDevice, lastDay: string) {
  const { api } = admin;
  const title = MARKERS.community;
  const merchantId = (
    await api.createMerchant({ name: title, category: 'food', coordinates: '25, 121' })
  ).id;
  const adImageId = await uploadPicture(admin, drawDot());
  await api.updateBillingSettings(SAMPLE_BILLING_SETTINGS);
  await api.savePhoneRate({ prefix: '+886', destination: title, centsPerMin: 100 });
  return {
    merchantId,
    adImageId,
    adId: (
      await api.createAd({ merchantId, imageId: adImageId, screen: 'home', activeUntil: lastDay })
    ).id,
    noticeId: (await api.publishNotice({ kind: 'announcement', title })).id,
    scheduleId: (
      await api.createSchedule({
        title,
        rule: { frequency: 'monthly', weekdays: [], monthDay: 1, time: '09:00' },
      })
    ).id,
    voteId: (
      await api.createVote({
        title,
        body: '',
        opensAt: '2020-01-01T00:00:00Z',
        closesAt: '2099-01-01T00:00:00Z',
      })
    ).id,
    rateId: getFirstId(await api.listPhoneRates({})),
    stationId: getFirstId(await api.listStations({})),
  };
}

const getFirstId = ({ items }: { items: { id: string }[] }) => items[0]?.id ?? '';

async function createMoneyRecords({ api }: ApiDevice, householdId: string, period: string) {
  const fields = { householdId, period, amount: 1000, dueDate: getLastDayOfMonth(period) };
  const reference = householdId.slice(-12);
  const paidBill = await api.createBill({ ...fields, item: MARKERS.admins, reference });
  const file = createUpload(
    `reference,amount paid,paid on\n${reference},1000,${period}-01\n${reference},1000,${period}-02`,
  );
  await api.importFile({ kind: 'payments', commit: true }, { file });
  return {
    paidBillId: paidBill.id,
    unpaidBillId: (await api.createBill({ ...fields, item: 'Unpaid' })).id,
    paymentId: getFirstId(await api.listPayments({ unsettled: true })),
  };
}

/** Creates one record of every kind, the private ones in the resident's home. */
export async function createRecords(admin: ApiDevice, resident: ApiDevice) {
  const { member, deviceId } = await resident.api.getIdentity({});
  const { period } = await resident.api.getGasStatus({});
  const memberId = member?.id ?? '';
  const householdId = member?.home?.id ?? '';
  const photoId = await uploadPicture(resident, drawDot());
  const gasPhotoId = await uploadPicture(resident, drawDot());
  const parcelPhotoId = await uploadPicture(admin, drawDot());
  await resident.api.submitGasReading({ period, value: 8000, photoId: gasPhotoId });
  await admin.api.logVisitor({ householdId, name: MARKERS.staff });
  await admin.api.topUpInCash({ id: memberId, amount: 1000 });
  return {
    ...(await createCommunityRecords(admin, getLastDayOfMonth(period))),
    ...(await createMoneyRecords(admin, householdId, period)),
    period,
    householdId,
    memberId,
    deviceId,
    photoId,
    gasPhotoId,
    parcelPhotoId,
    messageId: (await admin.api.sendMessage({ householdId, title: MARKERS.home })).id,
    parcelId: (
      await admin.api.logParcel({
        householdId,
        kind: 'parcel',
        recipient: MARKERS.staff,
        photoId: parcelPhotoId,
      })
    ).id,
    issueId: (
      await resident.api.createIssue({
        category: 'noise',
        text: MARKERS.admins,
        photoIds: [photoId],
      })
    ).id,
  };
}
