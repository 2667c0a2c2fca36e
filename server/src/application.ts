import { createDoorCalls } from './features/doors/doorCalls';
import { createUnlockService } from './features/doors/unlock.service';
import type { endpoints, SocketCommands } from '@menkou/contract';
import type { Context } from './context';
import { CallManager } from './features/calls/callManager';
import { closeInterruptedCalls } from './features/calls/calls.repository';
import { createCallCommands, createCallRoutes } from './features/calls/calls.routes';
import { createDoorLocks } from './features/doors/doorLocks';
import { createDoorCommands, createDoorRoutes } from './features/doors/doors.routes';
import { createStationPresenceListener } from './features/doors/stationPresence';
import { createDirectoryRoutes } from './features/households/directory.routes';
import { createInboxRoutes } from './features/inbox/inbox.routes';
import { createAccountRoutes, createAuthRoutes } from './features/sessions/sessions.routes';
import type { Routes } from './http/routes';
import type { MediaServer } from './media/media';
import type { CommandHandlers } from './realtime/commands';

/** Puts the features together. The compiler checks that every endpoint and command has a handler. */
export function createApplication(context: Context, media: MediaServer) {
  closeInterruptedCalls(context.db);
  const calls = new CallManager(context, media);
  const locks = createDoorLocks(context);
  const doorCalls = createDoorCalls(context, calls);
  const unlocks = createUnlockService(context, calls, doorCalls, locks);

  const routes: Routes<typeof endpoints> = {
    ...createAuthRoutes(context),
    ...createAccountRoutes(context),
    ...createDirectoryRoutes(context),
    ...createCallRoutes(context),
    ...createDoorRoutes(context, unlocks),
    ...createInboxRoutes(context),
  };
  const handlers: CommandHandlers<SocketCommands> = {
    ...createCallCommands(context, calls),
    ...createDoorCommands(doorCalls, unlocks),
  };

  return {
    routes,
    handlers,
    presenceListeners: [calls, createStationPresenceListener(context)],
    stop() {
      calls.finishAllCalls();
    },
  };
}
