import type {
  CommandReply,
  InputOf,
  OutputOf,
  ServerEvents,
  SocketCommands,
} from '@menkou/contract';

/** One connection attempt. After it closes it is never reopened, so nothing is sent late. */
export interface RealtimeSocket {
  sendCommand<Name extends keyof SocketCommands>(
    name: Name,
    input: InputOf<SocketCommands[Name]>,
  ): Promise<CommandReply<OutputOf<SocketCommands[Name]>>>;
  /** Closes the socket without calling `onClose`. */
  close(): void;
}

interface SocketListener {
  onOpen(): void;
  /** `isUnauthorized` is true when the server refused the access token. */
  onClose(isUnauthorized: boolean): void;
  onEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void;
}

export type OpenSocket = (accessToken: string, listener: SocketListener) => RealtimeSocket;
