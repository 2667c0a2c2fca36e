import type { fallbackEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { getFallbackSettings, setMemberFallback, setSmsFallback } from './fallback.repository';

export function createFallbackRoutes(context: Context): Routes<typeof fallbackEndpoints> {
  const { db, connections, gateways } = context;
  return {
    getFallbackSettings(_input, actor) {
      const settings = getFallbackSettings(context, actor.memberId);
      return { ...settings, isSmsOn: gateways.sms ? settings.isSmsOn : null };
    },
    setOwnFallback({ isOn }, { memberId }) {
      setMemberFallback(db, memberId, isOn);
      connections.publish('session', { type: 'member', id: memberId });
    },
    setSmsFallback({ isOn }, { communityId }) {
      setSmsFallback(db, communityId, isOn);
      connections.publish('session', { type: 'community', id: communityId });
    },
  };
}
