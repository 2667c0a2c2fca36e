import { SAMPLE_BILLING_SETTINGS } from '../../dev/sample/moneyEvents';

export const MOBILE_NUMBER = '0912345678';
export const MOBILE_CENTS_PER_MIN = 250;

export async function setUpPhoneService(admin) {
  await admin.api.updateBillingSettings(SAMPLE_BILLING_SETTINGS);
  await admin.api.savePhoneRate({ prefix: '+886', destination: 'Taiwan', centsPerMin: 60 });
  await admin.api.savePhoneRate({
    prefix: '+8869',
    destination: 'Taiwan mobile',
    centsPerMin: MOBILE_CENTS_PER_MIN,
  });
}
