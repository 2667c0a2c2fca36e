import {
  ApiError,
  SECOND_MS,
  type InputOf,
  type OutputOf,
  type ServerEvents,
  type SocketCommands,
} from '@menkou/contract';
import { createStore } from 'zustand/vanilla';
import type { TokenManager } from '../data/tokenManager';
import { ignoreError } from '../domain/errors';
import type { Platform, Unsubscribe } from '../domain/platform';
import type { RealtimeSocket } from '../domain/socket';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;

/** `connecting` lasts only until the first attempt ends, so that start-up shows no banner. */
type ConnectionStatus = 'connecting' | 'online' | 'offline';

type EventListeners = { [Name in keyof ServerEvents]: Set<(payload: ServerEvents[Name]) => void> };

/** Exponential, with jitter so that devices do not all return at once after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps one socket open for the session, reconnecting with backoff. */
export class Connection {
  readonly store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  private readonly platform: Pick<Platform, 'openSocket' | 'network'>;
  private readonly tokens: TokenManager;
  private readonly listeners: EventListeners = {
    callState: new Set(),
    topicChanged: new Set(),
    notification: new Set(),
    notificationWithdrawn: new Set(),
    doorOpened: new Set(),
  };
  private socket: RealtimeSocket | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** Null while stopped. */
  private unsubscribeNetwork: Unsubscribe | null = null;

  constructor(platform: Pick<Platform, 'openSocket' | 'network'>, tokens: TokenManager) {
    this.platform = platform;
    this.tokens = tokens;
  }

  start(): void {
    this.unsubscribeNetwork = this.platform.network.subscribe(isConnected => {
      if (isConnected) {
        this.failureCount = 0;
        this.reconnect();
      } else {
        this.scheduleRetry();
      }
    });
    this.reconnect();
  }

  stop(): void {
    this.unsubscribeNetwork?.();
    this.unsubscribeNetwork = null;
    this.closeSocket();
  }

  /** Replaces the socket at once. */
  reconnect(): void {
    this.closeSocket();
    if (!this.unsubscribeNetwork) {
      return;
    }
    this.socket = this.platform.openSocket(this.tokens.getAccessToken(), {
      onOpen: () => {
        this.failureCount = 0;
        this.store.setState({ status: 'online' });
      },
      onClose: isUnauthorized => this.handleClose(isUnauthorized),
      onEvent: (name, payload) => this.listeners[name]?.forEach(listener => listener(payload)),
    });
  }

  subscribe<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe {
    this.listeners[name].add(listener);
    return () => this.listeners[name].delete(listener);
  }

  subscribeToOpen(listener: () => void): Unsubscribe {
    return this.store.subscribe(
      ({ status }, previous) => status === 'online' && previous.status !== 'online' && listener(),
    );
  }

  /** Rejects with `offline` while disconnected. A command is never queued or retried. */
  async sendCommand<Name extends keyof SocketCommands>(
    name: Name,
    input: InputOf<SocketCommands[Name]>,
  ): Promise<OutputOf<SocketCommands[Name]>> {
    const { socket } = this;
    if (!socket || this.store.getState().status !== 'online') {
      throw new ApiError('offline');
    }
    const reply = await socket.sendCommand(name, input);
    if (!('error' in reply)) {
      return reply.data;
    }
    if (reply.error.code === 'timeout' && socket === this.socket) {
      this.reconnect();
    }
    throw ApiError.fromBody(reply.error);
  }

  private closeSocket(): void {
    clearTimeout(this.retryTimer);
    this.socket?.close();
    this.socket = null;
    if (this.store.getState().status === 'online') {
      this.store.setState({ status: 'offline' });
    }
  }

  private scheduleRetry(): void {
    this.closeSocket();
    this.store.setState({ status: 'offline' });
    if (this.unsubscribeNetwork) {
      this.retryTimer = setTimeout(() => this.reconnect(), getRetryDelayMs(this.failureCount++));
    }
  }

  private async handleClose(isUnauthorized: boolean): Promise<void> {
    if (!isUnauthorized) {
      this.scheduleRetry();
      return;
    }
    await this.tokens.refreshAccessToken().catch(ignoreError);
    // An expired access token is routine, so the first retry does not wait.
    if (this.failureCount++ === 0) {
      this.reconnect();
    } else {
      this.scheduleRetry();
    }
  }
}
