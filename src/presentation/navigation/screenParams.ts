import type { MessageKind } from '@menkou/contract';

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
};

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = [ScreenParams[Name]] extends [undefined]
  ? object
  : NonNullable<ScreenParams[Name]>;

export type DetailScreenName = {
  [Name in ScreenName]: ScreenParams[Name] extends ById ? Name : never;
}[ScreenName];

/** The screens that are the root of a tab. */
export type TabRootName = 'Home' | 'Intercom' | 'Inbox' | 'Account';
