import type { Language } from '@menkou/contract';
import type { LoginName } from '../../dev/sample/logins';
import { createFormatter } from '../../src/i18n/formatter';

/** A control to press, found by its role and part of its name. */
export interface TourStep {
  role: 'tab' | 'button';
  name: string;
}

export interface TourStop {
  name: string;
  login: LoginName | 'panel' | 'signedOut';
  steps: TourStep[];
}

const selectTab = (name: string): TourStep => ({ role: 'tab', name });

function createStops(
  login: TourStop['login'],
  firstSteps: TourStep[],
  stepsByName: Record<string, (TourStep | string)[]>,
): TourStop[] {
  return Object.entries(stepsByName).map(([name, steps]) => ({
    name,
    login,
    steps: [
      ...firstSteps,
      ...steps.map((step): TourStep =>
        typeof step === 'string' ? { role: 'button', name: step } : step,
      ),
    ],
  }));
}

/**
 * The way from the first screen to every screen, in the sample community with its activity.
 * A stop's name starts with its screen's name. A plain string presses a button.
 */
export function listTourStops(language: Language): TourStop[] {
  const { t, formatHome } = createFormatter(language, 'Asia/Taipei');
  const intercomTab = selectTab(t('calls.title'));
  const inboxTab = selectTab(t('inbox.title'));
  const accountTab = selectTab(t('account.title'));
  return [
    ...createStops('signedOut', [], { SignIn: [], 'SignIn-pairing': [t('signIn.pairLink')] }),
    ...createStops('panel', [], { Panel: [], 'Panel-floors': ['88號'] }),
    ...createStops('resident', [], {
      Home: [],
      Intercom: [intercomTab],
      'Intercom-recent': [intercomTab, selectTab(t('calls.recent'))],
      DoorEvents: [t('doors.title')],
      Inbox: [inboxTab],
      Message: [inboxTab, 'Main gate'],
      'Inbox-schedule': [t('inbox.kind_scheduled')],
      'Message-parcel': [t('desk.parcels'), t('inbox.arrived_chilled')],
      Notices: [t('notices.title')],
      Notice: [t('notices.title'), '水塔'],
      'Notice-report': [t('notices.title'), selectTab(t('notices.kind_report')), '收支'],
      Votes: [t('votes.title')],
      Vote: ['充電'],
      'Vote-closed': [t('votes.title'), '頂樓'],
      Gas: [t('gas.title')],
      Issues: [t('issues.title')],
      Issue: [t('issues.title'), '滲水'],
      IssueForm: [t('issues.title'), t('issues.report')],
      Bills: [t('bills.title')],
      Bill: [t('bills.title'), 'NT$2,400'],
      Dialer: [t('phone.title'), ...'0912345678'],
      'Dialer-history': [t('phone.title'), selectTab(t('phone.history'))],
      TopUp: [t('phone.title'), t('phone.topUp')],
      Nearby: [t('nearby.title')],
      Merchant: [t('nearby.title'), '豆漿'],
      Account: [accountTab],
      RingCheck: [accountTab, t('ringCheck.title')],
      Devices: [accountTab, t('account.devices')],
      OwnHousehold: [accountTab, t('office.household')],
    }),
    ...createStops('guard', [], {
      Desk: [],
      'Desk-parcels': [selectTab(t('desk.waitingParcels'))],
      MessageForm: [t('inbox.write')],
      Log: [selectTab(t('desk.log'))],
      Parcel: [selectTab(t('desk.waitingParcels')), t('desk.details', { number: 1 })],
    }),
    ...createStops('admin', [selectTab(t('office.title'))], {
      Office: [],
      MerchantForm: [t('nearby.title'), t('nearby.addMerchant')],
      Ads: [t('nearby.ads')],
      AdForm: [t('nearby.ads'), '豆漿'],
      Treasury: [t('bills.title')],
      'Treasury-owing': [t('bills.title'), selectTab(t('treasury.owing'))],
      BillForm: [t('bills.title'), t('bills.add')],
      BillReason: [t('bills.title'), 'NT$', t('bills.voidBill')],
      CopyBills: [t('bills.title'), t('treasury.copy')],
      Payments: [t('treasury.paymentsToSettle')],
      Settlement: [t('treasury.paymentsToSettle'), t('treasury.problem_short')],
      BillingSettings: [t('treasury.settings')],
      PhoneRates: [t('phone.rates')],
      PhoneRateForm: [t('phone.rates'), t('phone.addRate')],
      PhoneBalances: [t('phone.balances')],
      CashTopUp: [t('phone.balances'), t('phone.cashTopUp')],
      'Vote-admin': [t('votes.title'), '充電'],
      VoteForm: [t('votes.title'), t('votes.add')],
      GasPeriod: [t('gas.title')],
      GasEntry: [t('gas.title'), formatHome({ building: 'A', floor: 2, unit: '1' })],
      'Issues-queue': [t('issues.title')],
      NoticeForm: [t('notices.title'), selectTab(t('notices.kind_report')), t('notices.write')],
      Schedules: [t('schedules.title')],
      ScheduleForm: [t('schedules.title'), '資源回收'],
      Households: [t('office.households')],
      Household: [t('office.households'), formatHome({ building: 'A', floor: 2, unit: '1' })],
      HouseholdForm: [t('office.households'), t('office.addHousehold')],
      Members: [t('office.members')],
      Member: [t('office.members'), selectTab(t('office.filter_staff')), '王淑芬'],
      MemberForm: [t('office.members'), t('office.addMember')],
      Import: [t('imports.title_roster')],
      AuditLog: [t('audit.title')],
      Stations: [t('stations.title')],
      Station: [t('stations.title'), 'Main gate'],
      StationForm: [t('stations.title'), t('stations.add')],
      RelayForm: [t('stations.title'), 'Main gate', t('stations.setRelay')],
      CommunityForm: [t('office.community')],
    }),
  ];
}
