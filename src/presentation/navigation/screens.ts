import type { ComponentType } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DevicesScreen } from '../screens/account/DevicesScreen';
import { DoorEventsScreen } from '../screens/doors/DoorEventsScreen';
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
import { MessageScreen } from '../screens/inbox/MessageScreen';
import { IntercomScreen } from '../screens/intercom/IntercomScreen';
import { AuditLogScreen } from '../screens/office/AuditLogScreen';
import { CommunityFormScreen } from '../screens/office/CommunityFormScreen';
import { OfficeScreen } from '../screens/office/OfficeScreen';
import { RelayFormScreen } from '../screens/stations/RelayFormScreen';
import { StationFormScreen } from '../screens/stations/StationFormScreen';
import { StationScreen } from '../screens/stations/StationScreen';
import { StationsScreen } from '../screens/stations/StationsScreen';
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
};
