import type { ComponentType } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DevicesScreen } from '../screens/account/DevicesScreen';
import { DoorEventsScreen } from '../screens/doors/DoorEventsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MessageScreen } from '../screens/inbox/MessageScreen';
import { IntercomScreen } from '../screens/intercom/IntercomScreen';
import type { ScreenName, ScreenProps } from './screenParams';

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  Intercom: IntercomScreen,
  DoorEvents: DoorEventsScreen,
  Inbox: InboxScreen,
  Message: MessageScreen,
  Account: AccountScreen,
  Devices: DevicesScreen,
};
