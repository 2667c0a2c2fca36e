import type { Server as HttpServer } from 'node:http';
import {
  ApiError,
  MINUTE_MS,
  SECOND_MS,
  socketCommands,
  type CommandReply,
  type SocketCommand,
  type SocketCommands,
} from '@menkou/contract';
import { Server, type Socket } from 'socket.io';
import { assertAccess, type Actor, type Authenticator } from '../actor';
import type { Context } from '../context';
import { parseInput, toApiError } from '../errors';
import { createRateLimiter } from '../rateLimiter';
import type { CommandHandler, CommandHandlers, PresenceListener } from './commands';

const COMMANDS_PER_DEVICE = { maxCount: 300, windowMs: MINUTE_MS };
const CONNECTS_PER_DEVICE = { maxCount: 60, windowMs: MINUTE_MS };
const MAX_MESSAGE_BYTES = 32_000;

interface SocketServerParts {
  authenticator: Authenticator;
  handlers: CommandHandlers<SocketCommands>;
  presenceListeners: PresenceListener[];
}

/** Authenticates sockets and serves every socket command of the contract. */
export function attachSocketServer(
  context: Context,
  httpServer: HttpServer,
  parts: SocketServerParts,
): Server {
  const { clock, connections, logger } = context;
  const { authenticator, handlers, presenceListeners } = parts;
  const commandLimiter = createRateLimiter(clock, COMMANDS_PER_DEVICE);
  const connectLimiter = createRateLimiter(clock, CONNECTS_PER_DEVICE);

  async function authenticateSocket(socket: Socket): Promise<void> {
    const { accessToken } = socket.handshake.auth;
    const { deviceId } = await authenticator.verifyAccessToken(
      typeof accessToken === 'string' ? accessToken : '',
    );
    connectLimiter.consume(deviceId);
    if (connections.isAtSocketLimit(deviceId)) {
      throw new ApiError('rateLimited');
    }
    socket.data.deviceId = authenticator.getActor(deviceId).deviceId;
  }

  async function runCommand(
    deviceId: string,
    name: unknown,
    input: unknown,
  ): Promise<CommandReply<unknown>> {
    try {
      commandLimiter.consume(deviceId);
      if (!isCommandName(name)) {
        throw new ApiError('notFound');
      }
      const command: SocketCommand = socketCommands[name];
      const actor = authenticator.getActor(deviceId);
      assertAccess(actor, command.access);
      // `CommandHandlers` pairs each handler with its command; a union of names loses the pairing.
      const handler = handlers[name] as CommandHandler<SocketCommand>;
      return { data: await handler(parseInput(command.input, input), actor) };
    } catch (error) {
      return { error: toApiError(error, logger).toBody() };
    }
  }

  function unregisterSocket(actor: Actor, socket: Socket, isForced: boolean): void {
    connections.removeSocket(actor.deviceId, socket);
    const hasOtherSocket = !isForced && connections.isDeviceConnected(actor.deviceId);
    for (const listener of presenceListeners) {
      if (hasOtherSocket) {
        listener.handleConnect(actor);
      } else {
        listener.handleDisconnect(actor, isForced);
      }
    }
  }

  function registerSocket(socket: Socket): void {
    // Read again: the session can change between the handshake and this event.
    const actor = authenticator.getActor(socket.data.deviceId);
    connections.addSocket(actor, socket);
    socket.on('disconnect', reason =>
      unregisterSocket(actor, socket, reason === 'server namespace disconnect'),
    );
    socket.onAny(async (name: unknown, input: unknown, acknowledge: unknown) => {
      const reply = await runCommand(actor.deviceId, name, input);
      if (typeof acknowledge === 'function') {
        acknowledge(reply);
      }
    });
    presenceListeners.forEach(listener => listener.handleConnect(actor));
  }

  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: 20 * SECOND_MS,
    pingTimeout: 10 * SECOND_MS,
    connectTimeout: 15 * SECOND_MS,
  });
  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      error => next(new Error(toApiError(error, logger).code)),
    );
  });
  io.on('connection', socket => {
    try {
      registerSocket(socket);
    } catch (error) {
      logger.warn({ err: error }, 'Socket registration failed');
      socket.disconnect(true);
    }
  });
  return io;
}

function isCommandName(name: unknown): name is keyof SocketCommands {
  return typeof name === 'string' && Object.hasOwn(socketCommands, name);
}
