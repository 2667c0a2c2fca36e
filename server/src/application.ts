import type { endpoints, SocketCommands } from '@menkou/contract';
import type { Context } from './context';
import { createAuditRoutes } from './features/audit/audit.routes';
import { CallManager } from './features/calls/callManager';
import { closeInterruptedCalls } from './features/calls/calls.repository';
import { createCallCommands, createCallRoutes } from './features/calls/calls.routes';
import { createDoorCalls } from './features/doors/doorCalls';
import { createDoorLocks } from './features/doors/doorLocks';
import { createDoorCommands, createDoorRoutes } from './features/doors/doors.routes';
import { createStationPresenceListener } from './features/doors/stationPresence';
import { createStationRoutes } from './features/doors/stations.routes';
import { createUnlockService } from './features/doors/unlock.service';
import { createDirectoryRoutes } from './features/households/directory.routes';
import { createHouseholdRoutes } from './features/households/households.routes';
import { createInboxRoutes } from './features/inbox/inbox.routes';
import { createAccountRoutes, createAuthRoutes } from './features/sessions/sessions.routes';
import type { Routes } from './http/routes';
import type { MediaServer } from './media/media';
import type { CommandHandlers } from './realtime/commands';
import { createImportRoutes } from './workflows/imports/imports.routes';
import { createMembershipRoutes } from './workflows/membership';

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
    ...createHouseholdRoutes(context),
    ...createMembershipRoutes(context),
    ...createAuditRoutes(context),
    ...createStationRoutes(context, locks),
    ...createImportRoutes(context),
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
