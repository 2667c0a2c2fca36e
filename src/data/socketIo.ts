import { ApiError, SECOND_MS } from '@menkou/contract';
import { io } from 'socket.io-client';
import type { OpenSocket } from '../domain/socket';

/** Longer than an unlock token's lifetime, so a command that times out here cannot start later. */
const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;

export function createSocketIoOpener(serverUrl: string): OpenSocket {
  return (accessToken, listener) => {
    const socket = io(serverUrl, {
      transports: ['websocket'],
      auth: { accessToken },
      forceNew: true,
      reconnection: false,
      timeout: COMMAND_TIMEOUT_MS,
    });

    function close(): void {
      socket.off().offAny().disconnect();
    }

    function handleClose(isUnauthorized: boolean): void {
      close();
      listener.onClose(isUnauthorized);
    }

    socket.on('connect', listener.onOpen);
    socket.on('connect_error', error => handleClose(error.message === 'signInRequired'));
    socket.on('disconnect', () => handleClose(false));
    socket.onAny(listener.onEvent);

    return {
      close,
      sendCommand: (name, input) =>
        socket
          .timeout(COMMAND_TIMEOUT_MS)
          .emitWithAck<string>(name, input)
          .catch(() => ({
            error: new ApiError(socket.connected ? 'timeout' : 'offline').toBody(),
          })),
    };
  };
}
