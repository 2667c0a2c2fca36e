import type { Actor } from '../../actor';
import type { Context } from '../../context';
import type { PresenceListener } from '../../realtime/commands';

export function isStationOnline({ connections }: Context, stationId: string): boolean {
  return connections.listActors({ type: 'station', id: stationId }).length > 0;
}

export function createStationPresenceListener({ connections }: Context): PresenceListener {
  function publishStationState(actor: Actor): void {
    if (actor.role === 'panel') {
      connections.publish('stations', { type: 'community', id: actor.communityId });
    }
  }
  return { handleConnect: publishStationState, handleDisconnect: publishStationState };
}
