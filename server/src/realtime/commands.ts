import type { OutputOf, ParsedInputOf, SocketCommand } from '@menkou/contract';
import type { Actor, ActorFor } from '../actor';

export type CommandHandler<Command extends SocketCommand> = (
  input: ParsedInputOf<Command>,
  actor: ActorFor<Command['access']>,
) => OutputOf<Command> | Promise<OutputOf<Command>>;

export type CommandHandlers<Group extends Record<string, SocketCommand>> = {
  [Name in keyof Group]: CommandHandler<Group[Name]>;
};

export interface PresenceListener {
  /** Also called when a device's newest socket closes and an older one remains. */
  handleConnect(actor: Actor): void;
  /** `isForced` is true when the server closed the socket because the actor's rights changed. */
  handleDisconnect(actor: Actor, isForced: boolean): void;
}
