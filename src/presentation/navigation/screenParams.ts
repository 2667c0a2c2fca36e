import type {
  AdSlot,
  Bill,
  Home,
  HomeReading,
  ImportKind,
  Member,
  Merchant,
  MessageKind,
  Notice,
  NoticeKind,
  Payment,
  PhoneRate,
  Schedule,
  StationSettings,
  Vote,
} from '@menkou/contract';

interface ById {
  id: string;
}

/** Every screen with its route parameters, which the screen receives as props. */
export type ScreenParams = {
  Home: undefined;
  Intercom: undefined;
  DoorEvents: undefined;
  Inbox: { kind?: MessageKind } | undefined;
  Message: ById;
  Account: undefined;
  Devices: undefined;
  Office: undefined;
  AuditLog: undefined;
  CommunityForm: undefined;
  OwnHousehold: undefined;
  Households: undefined;
  Household: ById;
  HouseholdForm: { home?: Home };
  Members: undefined;
  Member: ById;
  MemberForm: { member?: Member; householdId?: string | null };
  Stations: undefined;
  Station: ById;
  StationForm: { station?: StationSettings };
  RelayForm: { station: StationSettings };
  Import: { kind: ImportKind };
  Notices: undefined;
  Notice: ById;
  NoticeForm: { kind: NoticeKind; notice?: Notice };
  Schedules: undefined;
  ScheduleForm: { schedule?: Schedule };
  MessageForm: undefined;
  Desk: undefined;
  Log: undefined;
  Parcel: ById;
  Votes: undefined;
  Vote: ById;
  VoteForm: { vote?: Vote };
  Gas: undefined;
  GasPeriod: undefined;
  GasEntry: { period: string; home: HomeReading };
  Issues: { isQueue: boolean };
  Issue: ById;
  IssueForm: undefined;
  Bills: { home?: Home };
  Bill: ById;
  BillForm: { period: string; bill?: Bill };
  BillReason: { bill: Bill; action: 'reopenBill' | 'voidBill' };
  Treasury: undefined;
  CopyBills: { period: string };
  Payments: undefined;
  Settlement: { payment: Payment };
  BillingSettings: undefined;
  Dialer: undefined;
  TopUp: undefined;
  PhoneRates: undefined;
  PhoneRateForm: { rate?: PhoneRate };
  PhoneBalances: undefined;
  CashTopUp: undefined;
  Nearby: undefined;
  Merchant: ById;
  MerchantForm: { merchant?: Merchant };
  Ads: undefined;
  AdForm: { ad?: AdSlot };
  RingCheck: undefined;
};

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = [ScreenParams[Name]] extends [undefined]
  ? object
  : NonNullable<ScreenParams[Name]>;

export type DetailScreenName = {
  [Name in ScreenName]: ScreenParams[Name] extends ById ? Name : never;
}[ScreenName];

/** The screens that are the root of a tab. */
export type TabRootName = 'Home' | 'Intercom' | 'Inbox' | 'Office' | 'Desk' | 'Log' | 'Account';
