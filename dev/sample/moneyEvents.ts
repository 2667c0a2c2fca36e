import { formatHome, getLastDayOfMonth, SECOND_MS, type ImportKind } from '@menkou/contract';
import { createUpload } from '../apiDevice';
import { LINE_ANSWER_DELAY_MS } from '../standIns/telephony';
import { createEvent, type SampleActors, type SampleEvent } from './timeline';

/** `TST` is not a real collection code, so no store accepts the sample's barcodes. */
export const SAMPLE_BILLING_SETTINGS = {
  collectionCode: 'TST',
  graceDays: 60,
  maxAmount: 20_000,
  topUpPrefix: '',
};

const RATES = [
  { prefix: '+886', destination: '國內市話', centsPerMin: 60 },
  { prefix: '+8869', destination: '國內行動', centsPerMin: 250 },
  { prefix: '+81', destination: '日本', centsPerMin: 320 },
  { prefix: '+1', destination: '美國、加拿大', centsPerMin: 150 },
];

export function listBillEvents({ admin, otherHomes, getDay }: SampleActors): SampleEvent[] {
  const uploadRows = (kind: ImportKind, rows: unknown[][]) =>
    admin.api.importFile(
      { kind, commit: true },
      { file: createUpload(rows.map(row => row.join()).join('\n')) },
    );

  function listBills(dayOffset: number) {
    const period = getDay(dayOffset).slice(0, 7);
    const items = [
      { home: 'A 12F-3', item: '車位清潔費', amount: 500 },
      { home: 'A 12F-3', item: '管理費', amount: 2400 },
      ...otherHomes.map(home => ({
        home: formatHome(home, 'en'),
        item: '管理費',
        amount: 1500 + 300 * Number(home.unit),
      })),
    ];
    return items.map((bill, index) => ({
      ...bill,
      period,
      reference: `700100${period.replace('-', '')}${1000 + index}`,
    }));
  }

  const issueBills = (dayOffset: number) =>
    createEvent(dayOffset, '10:00', () =>
      uploadRows('bills', [
        ['unit', 'period', 'item', 'amount', 'due date', 'reference'],
        ...listBills(dayOffset).map(({ home, period, item, amount, reference }) => [
          home,
          period,
          item,
          amount,
          getLastDayOfMonth(period),
          reference,
        ]),
      ]),
    );

  const uploadPayments = (dayOffset: number, payments: { reference: string; amount: number }[]) =>
    createEvent(dayOffset, '16:00', () =>
      uploadRows('payments', [
        ['reference', 'amount paid', 'paid on'],
        ...payments.map(({ reference, amount }) => [reference, amount, getDay(dayOffset)]),
      ]),
    );

  const shortPayments = listBills(0)
    .slice(5, 6)
    .map(bill => ({ ...bill, amount: bill.amount - 200 }));
  return [
    createEvent(-63, '10:00', () => admin.api.updateBillingSettings(SAMPLE_BILLING_SETTINGS)),
    issueBills(-62),
    uploadPayments(-58, listBills(-62)),
    issueBills(-31),
    uploadPayments(-27, listBills(-31).slice(0, -3)),
    issueBills(0),
    uploadPayments(0, [...listBills(0).slice(30, 80), ...shortPayments]),
  ];
}

export function listPhoneEvents({ server, admin, resident }: SampleActors): SampleEvent[] {
  return [
    createEvent(-20, '11:00', async () => {
      await Promise.all(RATES.map(rate => admin.api.savePhoneRate(rate)));
      await admin.api.topUpInCash({
        id: (await resident.api.getIdentity({})).member?.id ?? '',
        amount: 100,
      });
    }),
    createEvent(-7, '20:10', async () => {
      const call = await resident.sendCommand('dialOutside', { number: '+81312345678' });
      server.clock.advanceBy(LINE_ANSWER_DELAY_MS);
      server.clock.advanceBy(263 * SECOND_MS);
      await resident.sendCommand('endCall', call);
      await resident.api.markKindRead({ kind: 'personal' });
    }),
  ];
}
