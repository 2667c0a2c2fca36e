import { ApiError, MINUTE_MS, PAIRING_CODE_LENGTH, type DeviceDescription } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { generateDigits, hashSecret } from '../../secrets';
import { createSession, endSessionsOf, type NewSession } from '../sessions/sessions.service';
import { consumePairingCode, setPairingCode } from './stations.repository';

const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS;

const hashPairingCode = ({ secretKey }: Context, code: string) =>
  hashSecret(secretKey, 'pairing-code', code);

export function createPairingCode(context: Context, stationId: string) {
  const code = generateDigits(PAIRING_CODE_LENGTH);
  const expiresAt = getTimestamp(context.clock, PAIRING_CODE_LIFETIME_MS);
  setPairingCode(context.db, stationId, hashPairingCode(context, code), expiresAt);
  return { code, expiresAt };
}

/** Signs a panel in as the station that issued `code`, replacing that station's previous panel. */
export function pairPanel(
  context: Context,
  input: DeviceDescription & { code: string },
): NewSession {
  const { db, clock, connections } = context;
  return db.runTransaction(() => {
    const station = consumePairingCode(
      db,
      hashPairingCode(context, input.code),
      getTimestamp(clock),
    );
    if (!station) {
      throw new ApiError('wrongCode');
    }
    const owner = { memberId: null, stationId: station.id };
    endSessionsOf(context, owner);
    connections.publish('stations', { type: 'staff', id: station.communityId });
    return createSession(context, owner, input);
  });
}
