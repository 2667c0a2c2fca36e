import type { AuditEntry, Relay, stationEndpoints, StationSettings } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { recordAudit } from '../audit/audit.service';
import { listDeviceIds } from '../sessions/devices.repository';
import { endSessionsOf } from '../sessions/sessions.service';
import { getDoorEventScope } from './doorEvents.service';
import type { DoorLocks } from './doorLocks';
import { createPairingCode } from './pairing.service';
import { assertRelayAllowed, listRelayOrigins } from './relayOrigins';
import { isStationOnline } from './stationPresence';
import * as stations from './stations.repository';

export function createStationRoutes(
  context: Context,
  locks: DoorLocks,
): Routes<typeof stationEndpoints> {
  const { db, clock, connections } = context;

  /** Loads the actor's station, and records and publishes the change about to be made to it. */
  function beginChange(
    actor: MemberActor,
    id: string,
    action: AuditEntry['action'],
  ): stations.StationRow {
    const station = stations.getStation(db, actor.communityId, id);
    recordAudit(context, actor, action, { subject: station.label });
    connections.publish('stations', { type: 'community', id: actor.communityId });
    return station;
  }

  function revokePanel(stationId: string): void {
    stations.setPairingCode(db, stationId, null, null);
    endSessionsOf(context, { memberId: null, stationId });
  }

  return {
    getStation({ id }, { communityId }) {
      const { label, hasVideo, relay } = stations.getStation(db, communityId, id);
      return {
        id,
        label,
        hasVideo,
        online: isStationOnline(context, id),
        isPaired: listDeviceIds(db, { memberId: null, stationId: id }).length > 0,
        relay: relay && omitPassword(relay),
        allowedRelayOrigins: listRelayOrigins(db, communityId),
      };
    },
    createStation(fields, actor) {
      const id = stations.insertStation(db, {
        ...fields,
        communityId: actor.communityId,
        relay: null,
      });
      beginChange(actor, id, 'stationAdded');
      return { id };
    },
    updateStation(fields, actor) {
      stations.updateStation(db, { ...beginChange(actor, fields.id, 'stationChanged'), ...fields });
      connections.publish('session', { type: 'station', id: fields.id });
      return { id: fields.id };
    },
    removeStation({ id }, actor) {
      revokePanel(beginChange(actor, id, 'stationRemoved').id);
      stations.markStationRemoved(db, id, getTimestamp(clock));
    },
    createPairingCode: {
      // Not a plain handler, whose reply would be stored in the clear with the Idempotency-Key.
      runAsync: async ({ id }, actor) =>
        db.runTransaction(() =>
          createPairingCode(context, beginChange(actor, id, 'pairingCodeIssued').id),
        ),
    },
    revokePanel: ({ id }, actor) => revokePanel(beginChange(actor, id, 'panelRevoked').id),
    setRelay({ id, ...relay }, actor) {
      const station = beginChange(actor, id, 'relayChanged');
      assertRelayAllowed(db, actor.communityId, relay);
      const password = relay.password || (station.relay?.password ?? '');
      stations.updateStation(db, { ...station, relay: { ...relay, password } });
    },
    testRelay: {
      runAsync: ({ id }, actor) => locks.openDoor(actor, getDoorEventScope(actor.communityId, id)),
    },
  };
}

function omitPassword({ password, ...relay }: Relay): StationSettings['relay'] {
  return relay;
}
