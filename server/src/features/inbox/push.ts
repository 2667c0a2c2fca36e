import type { PushMessage } from '@menkou/contract';
import type { Context } from '../../context';
import type { Audience } from '../../realtime/connections';

const AUDIENCE_CONDITIONS: Partial<Record<Audience['type'], string>> = {
  member: 'm.id = @id',
  occupancy: 'm.occupancy_id = @id',
  guards: "m.community_id = @id AND m.role = 'guard'",
  residents: 'm.community_id = @id AND m.occupancy_id IS NOT NULL',
};

/** The audience's devices that have a push token and no socket. */
export function listPushDevices({ db, connections, gateways }: Context, { type, id }: Audience) {
  const condition = AUDIENCE_CONDITIONS[type];
  if (!gateways.push || !condition) {
    return [];
  }
  const devices = db.selectAll<{ id: string; memberId: string; pushToken: string }>(
    `SELECT d.id, m.id AS memberId, d.push_token AS pushToken
     FROM members m JOIN devices d ON d.member_id = m.id
     WHERE ${condition} AND m.active = 1 AND d.push_token IS NOT NULL`,
    { id },
  );
  return devices.filter(device => !connections.isDeviceConnected(device.id));
}

/** Sends after the commit, and does not wait for the gateway. */
export function sendPush(context: Context, audience: Audience, message: PushMessage): void {
  const { db, gateways, logger } = context;
  for (const { pushToken } of listPushDevices(context, audience)) {
    db.runAfterCommit(async () => {
      try {
        await gateways.push?.send(pushToken, message);
      } catch (error) {
        logger.warn({ err: error }, 'Push failed');
      }
    });
  }
}
