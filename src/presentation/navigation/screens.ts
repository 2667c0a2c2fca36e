import type { ComponentType } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DevicesScreen } from '../screens/account/DevicesScreen';
import { RingCheckScreen } from '../screens/account/RingCheckScreen';
import { BillFormScreen } from '../screens/bills/BillFormScreen';
import { BillReasonScreen } from '../screens/bills/BillReasonScreen';
import { BillScreen } from '../screens/bills/BillScreen';
import { BillsScreen } from '../screens/bills/BillsScreen';
import { DeskScreen } from '../screens/desk/DeskScreen';
import { LogScreen } from '../screens/desk/LogScreen';
import { ParcelScreen } from '../screens/desk/ParcelScreen';
import { DoorEventsScreen } from '../screens/doors/DoorEventsScreen';
import { GasEntryScreen } from '../screens/gas/GasEntryScreen';
import { GasPeriodScreen } from '../screens/gas/GasPeriodScreen';
import { GasScreen } from '../screens/gas/GasScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HouseholdFormScreen } from '../screens/households/HouseholdFormScreen';
import { HouseholdScreen } from '../screens/households/HouseholdScreen';
import { HouseholdsScreen } from '../screens/households/HouseholdsScreen';
import { MemberFormScreen } from '../screens/households/MemberFormScreen';
import { MemberScreen } from '../screens/households/MemberScreen';
import { MembersScreen } from '../screens/households/MembersScreen';
import { OwnHouseholdScreen } from '../screens/households/OwnHouseholdScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MessageFormScreen } from '../screens/inbox/MessageFormScreen';
import { MessageScreen } from '../screens/inbox/MessageScreen';
import { IntercomScreen } from '../screens/intercom/IntercomScreen';
import { IssueFormScreen } from '../screens/issues/IssueFormScreen';
import { IssueScreen } from '../screens/issues/IssueScreen';
import { IssuesScreen } from '../screens/issues/IssuesScreen';
import { AdFormScreen } from '../screens/nearby/AdFormScreen';
import { AdsScreen } from '../screens/nearby/AdsScreen';
import { MerchantFormScreen } from '../screens/nearby/MerchantFormScreen';
import { MerchantScreen } from '../screens/nearby/MerchantScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { NoticeFormScreen } from '../screens/notices/NoticeFormScreen';
import { NoticeScreen } from '../screens/notices/NoticeScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { AuditLogScreen } from '../screens/office/AuditLogScreen';
import { CommunityFormScreen } from '../screens/office/CommunityFormScreen';
import { OfficeScreen } from '../screens/office/OfficeScreen';
import { CashTopUpScreen } from '../screens/phone/CashTopUpScreen';
import { DialerScreen } from '../screens/phone/DialerScreen';
import { PhoneBalancesScreen } from '../screens/phone/PhoneBalancesScreen';
import { PhoneRateFormScreen } from '../screens/phone/PhoneRateFormScreen';
import { PhoneRatesScreen } from '../screens/phone/PhoneRatesScreen';
import { TopUpScreen } from '../screens/phone/TopUpScreen';
import { ScheduleFormScreen } from '../screens/schedules/ScheduleFormScreen';
import { SchedulesScreen } from '../screens/schedules/SchedulesScreen';
import { RelayFormScreen } from '../screens/stations/RelayFormScreen';
import { StationFormScreen } from '../screens/stations/StationFormScreen';
import { StationScreen } from '../screens/stations/StationScreen';
import { StationsScreen } from '../screens/stations/StationsScreen';
import { BillingSettingsScreen } from '../screens/treasury/BillingSettingsScreen';
import { CopyBillsScreen } from '../screens/treasury/CopyBillsScreen';
import { PaymentsScreen } from '../screens/treasury/PaymentsScreen';
import { SettlementScreen } from '../screens/treasury/SettlementScreen';
import { TreasuryScreen } from '../screens/treasury/TreasuryScreen';
import { VoteFormScreen } from '../screens/votes/VoteFormScreen';
import { VoteScreen } from '../screens/votes/VoteScreen';
import { VotesScreen } from '../screens/votes/VotesScreen';
import type { ScreenName, ScreenProps } from './screenParams';

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  Intercom: IntercomScreen,
  DoorEvents: DoorEventsScreen,
  Inbox: InboxScreen,
  Message: MessageScreen,
  Account: AccountScreen,
  Devices: DevicesScreen,
  Office: OfficeScreen,
  AuditLog: AuditLogScreen,
  CommunityForm: CommunityFormScreen,
  OwnHousehold: OwnHouseholdScreen,
  Households: HouseholdsScreen,
  Household: HouseholdScreen,
  HouseholdForm: HouseholdFormScreen,
  Members: MembersScreen,
  Member: MemberScreen,
  MemberForm: MemberFormScreen,
  Stations: StationsScreen,
  Station: StationScreen,
  StationForm: StationFormScreen,
  RelayForm: RelayFormScreen,
  Import: ImportScreen,
  Notices: NoticesScreen,
  Notice: NoticeScreen,
  NoticeForm: NoticeFormScreen,
  Schedules: SchedulesScreen,
  ScheduleForm: ScheduleFormScreen,
  MessageForm: MessageFormScreen,
  Desk: DeskScreen,
  Log: LogScreen,
  Parcel: ParcelScreen,
  Votes: VotesScreen,
  Vote: VoteScreen,
  VoteForm: VoteFormScreen,
  Gas: GasScreen,
  GasPeriod: GasPeriodScreen,
  GasEntry: GasEntryScreen,
  Issues: IssuesScreen,
  Issue: IssueScreen,
  IssueForm: IssueFormScreen,
  Bills: BillsScreen,
  Bill: BillScreen,
  BillForm: BillFormScreen,
  BillReason: BillReasonScreen,
  Treasury: TreasuryScreen,
  CopyBills: CopyBillsScreen,
  Payments: PaymentsScreen,
  Settlement: SettlementScreen,
  BillingSettings: BillingSettingsScreen,
  Dialer: DialerScreen,
  TopUp: TopUpScreen,
  PhoneRates: PhoneRatesScreen,
  PhoneRateForm: PhoneRateFormScreen,
  PhoneBalances: PhoneBalancesScreen,
  CashTopUp: CashTopUpScreen,
  Nearby: NearbyScreen,
  Merchant: MerchantScreen,
  MerchantForm: MerchantFormScreen,
  Ads: AdsScreen,
  AdForm: AdFormScreen,
  RingCheck: RingCheckScreen,
};
