import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import {
  ApiError,
  endpoints,
  type InputOf,
  type OutputOf,
  type ServerEvents,
  type SessionTokens,
  type SocketCommands,
} from '@menkou/contract';
import { createHttpClient } from '../src/data/httpClient';
import { createSocketIoOpener } from '../src/data/socketIo';
import { createTokenManager } from '../src/data/tokenManager';
import type { PickedFile } from '../src/domain/files';
import type { RealtimeSocket } from '../src/domain/socket';
import { createService } from '../src/infrastructure/services/service';
import { createMemorySecretStorage } from './standIns/memoryStorage';

export const createPublicApi = (serverUrl: string) =>
  createService(createHttpClient(serverUrl), endpoints);

/** A signed-in device with no screen, for sample data, tests and benchmarks. */
export class ApiDevice {
  readonly api;
  readonly tokens;
  readonly initialTokens: SessionTokens;
  /** Emits each server event by name, and `open` and `close`. */
  readonly emitter = new EventEmitter();
  readonly receivedEvents: { name: string; payload: unknown }[] = [];
  private readonly serverUrl: string;
  private socket: RealtimeSocket | null = null;

  constructor(serverUrl: string, initialTokens: SessionTokens) {
    this.serverUrl = serverUrl;
    this.initialTokens = initialTokens;
    this.tokens = createTokenManager({
      client: createHttpClient(serverUrl),
      storage: createMemorySecretStorage(JSON.stringify(initialTokens)),
      initialTokens,
      onSessionEnded() {},
    });
    this.api = createService(this.tokens.authorizedClient, endpoints);
  }

  async connect(): Promise<this> {
    try {
      await this.openSocket();
    } catch {
      await this.tokens.refreshAccessToken();
      await this.openSocket();
    }
    return this;
  }

  disconnect(): void {
    this.socket?.close();
    this.socket = null;
  }

  async waitForClose(): Promise<void> {
    if (this.socket) {
      await once(this.emitter, 'close');
    }
  }

  async sendCommand<Name extends keyof SocketCommands>(
    name: Name,
    input: InputOf<SocketCommands[Name]>,
  ): Promise<OutputOf<SocketCommands[Name]>> {
    if (!this.socket) {
      throw new ApiError('offline');
    }
    const reply = await this.socket.sendCommand(name, input);
    if ('error' in reply) {
      throw ApiError.fromBody(reply.error);
    }
    return reply.data;
  }

  /** Makes a round trip first, so the result includes every event that the server has sent. */
  async listEvents<Name extends keyof ServerEvents>(name: Name): Promise<ServerEvents[Name][]> {
    await this.sendCommand('endCall', { callId: randomUUID() });
    return this.receivedEvents
      .filter(event => event.name === name)
      .map(event => event.payload as ServerEvents[Name]);
  }

  async getCall() {
    return (await this.listEvents('callState')).at(-1)?.call ?? null;
  }

  private openSocket(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket = createSocketIoOpener(this.serverUrl)(this.tokens.getAccessToken(), {
        onOpen: resolve,
        onClose: isUnauthorized => {
          this.socket = null;
          this.emitter.emit('close');
          reject(new ApiError(isUnauthorized ? 'signInRequired' : 'offline'));
        },
        onEvent: (name, payload) => {
          this.receivedEvents.push({ name, payload });
          this.emitter.emit(name, payload);
        },
      });
    });
  }
}

export function createUpload(content: string | Uint8Array): PickedFile {
  const file = new File([Buffer.from(content)], 'upload');
  return { name: file.name, sizeBytes: file.size, formPart: file };
}
