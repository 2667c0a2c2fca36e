import type { PushMessage } from '@menkou/contract';
import type { Platform } from '../../src/domain/platform';
import type { OpenSocket } from '../../src/domain/socket';

/** A push gateway that delivers the socket's own notifications. The app receives each twice. */
export function createSocketPush(openSocket: OpenSocket): Pick<Platform, 'openSocket' | 'push'> {
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    push: {
      async register() {
        isRegistered = true;
      },
      onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    },
    openSocket: (accessToken, listener) =>
      openSocket(accessToken, {
        ...listener,
        onEvent(name, payload) {
          if (isRegistered && 'target' in payload) {
            handlers.forEach(handler => handler({ type: 'notification', notification: payload }));
          }
          listener.onEvent(name, payload);
        },
      }),
  };
}
