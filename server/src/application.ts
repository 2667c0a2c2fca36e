import { MINUTE_MS, SECOND_MS, type endpoints, type SocketCommands } from '@menkou/contract';
import type { Context } from './context';
import { createAttachmentRoutes } from './features/attachments/attachments.routes';
import { createAuditRoutes } from './features/audit/audit.routes';
import { createBillRoutes } from './features/bills/bills.routes';
import { createTreasuryRoutes } from './features/bills/treasury.routes';
import { CallManager } from './features/calls/callManager';
import { closeInterruptedCalls } from './features/calls/calls.repository';
import { createCallCommands, createCallRoutes } from './features/calls/calls.routes';
import { createDeskRoutes } from './features/desk/desk.routes';
import { createDoorCalls } from './features/doors/doorCalls';
import { createDoorLocks } from './features/doors/doorLocks';
import { createDoorCommands, createDoorRoutes } from './features/doors/doors.routes';
import { createStationPresenceListener } from './features/doors/stationPresence';
import { createStationRoutes } from './features/doors/stations.routes';
import { createUnlockService } from './features/doors/unlock.service';
import { createGasRoutes } from './features/gas/gas.routes';
import { createDirectoryRoutes } from './features/households/directory.routes';
import { createHouseholdRoutes } from './features/households/households.routes';
import { createFallbackRoutes } from './features/inbox/fallback.routes';
import { createFallbackSender } from './features/inbox/fallback.service';
import { createInboxRoutes } from './features/inbox/inbox.routes';
import { createIssueRoutes } from './features/issues/issues.routes';
import { createNearbyRoutes } from './features/nearby/nearby.routes';
import { createNoticeRoutes } from './features/notices/notices.routes';
import { createPhoneCommands } from './features/phone/phone.commands';
import { createPhoneRoutes } from './features/phone/phone.routes';
import { createScheduleRoutes } from './features/schedules/schedules.routes';
import { sendDueSchedules } from './features/schedules/schedules.service';
import { createAccountRoutes, createAuthRoutes } from './features/sessions/sessions.routes';
import { createVoteRoutes } from './features/votes/votes.routes';
import { advanceVotes } from './features/votes/votes.service';
import type { Routes } from './http/routes';
import { startJobs } from './jobs';
import type { MediaServer } from './media/media';
import type { CommandHandlers } from './realtime/commands';
import { createImportRoutes } from './workflows/imports/imports.routes';
import { createMembershipRoutes } from './workflows/membership';
import { createOverviewRoutes } from './workflows/overview';
import { deleteExpiredData } from './workflows/retention';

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
    ...createAttachmentRoutes(context),
    ...createNoticeRoutes(context),
    ...createScheduleRoutes(context),
    ...createDeskRoutes(context),
    ...createOverviewRoutes(context),
    ...createVoteRoutes(context),
    ...createGasRoutes(context),
    ...createIssueRoutes(context),
    ...createBillRoutes(context),
    ...createTreasuryRoutes(context),
    ...createPhoneRoutes(context),
    ...createNearbyRoutes(context),
    ...createFallbackRoutes(context),
  };
  const handlers: CommandHandlers<SocketCommands> = {
    ...createCallCommands(context, calls),
    ...createDoorCommands(doorCalls, unlocks),
    ...createPhoneCommands(context, calls),
  };
  const stopJobs = startJobs(context, [
    { intervalMs: SECOND_MS, run: sendDueSchedules },
    { intervalMs: SECOND_MS, run: advanceVotes },
    { intervalMs: SECOND_MS, run: createFallbackSender() },
    { intervalMs: 10 * MINUTE_MS, run: deleteExpiredData },
  ]);

  return {
    routes,
    handlers,
    presenceListeners: [calls, createStationPresenceListener(context)],
    stop() {
      stopJobs();
      calls.finishAllCalls();
    },
  };
}
