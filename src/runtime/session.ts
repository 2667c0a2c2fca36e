import { ApiError, type Identity, type SessionTokens } from '@menkou/contract';
import { createStore } from 'zustand/vanilla';
import type { HttpClient } from '../data/httpClient';
import { openOfflineCache } from '../data/offlineCache';
import type { Resource } from '../data/resource';
import { createResourceRegistry } from '../data/resourceRegistry';
import { createTokenManager } from '../data/tokenManager';
import type { Platform } from '../domain/platform';
import type { Formatter } from '../i18n/formatter';
import { createServices } from '../infrastructure/services/services';
import { CallController } from './callController';
import { Connection } from './connection';
import { startNotifications } from './notifications';
import { syncSystemCalls } from './systemCallSync';

interface SessionParts {
  platform: Platform;
  client: HttpClient;
  initialTokens: SessionTokens;
  createFormatter(timezone: string): Formatter;
  onSessionEnded(): void;
  /** The session now acts as another member, home or role, so its data no longer applies. */
  onScopeChanged(): void;
}

function getScopeKey({ deviceId, member }: Identity): string {
  return [deviceId, member?.id, member?.role, member?.home?.id].join();
}

/** Uses the cached identity when there is one, so the app starts without a network. */
async function loadIdentity(resource: Resource<Identity>): Promise<Identity> {
  if (!resource.store.getState().data) {
    await resource.refresh();
  }
  const { data, error } = resource.store.getState();
  if (!data) {
    throw error ?? new ApiError('unexpected');
  }
  return data;
}

/** Everything that belongs to one signed-in member or panel. */
export async function openSession(parts: SessionParts) {
  const { platform, onScopeChanged } = parts;
  const tokens = createTokenManager({ ...parts, storage: platform.secretStorage });
  const services = createServices(tokens.authorizedClient);
  const resources = createResourceRegistry(await openOfflineCache(platform.storage));
  const identityResource = resources.defineResource(services.account.getIdentity, {
    isOffline: true,
  })({});
  const initialIdentity = await loadIdentity(identityResource);
  const identity = createStore<Identity>(() => initialIdentity);
  const connection = new Connection(platform, tokens);
  const call = new CallController(
    platform,
    connection,
    () => identity.getState().station?.hasVideo ?? false,
  );

  const getFormatter = () => parts.createFormatter(identity.getState().community.timezone);
  const notifications = startNotifications({
    // Nothing is pushed to a door panel.
    platform: initialIdentity.member ? platform : { ...platform, push: undefined },
    connection,
    getFormatter,
    fetchPushToken: () => services.account.enablePush({}),
  });

  const unsubscribeIdentity = identityResource.store.subscribe(({ data }, previous) => {
    if (data && getScopeKey(data) !== getScopeKey(initialIdentity)) {
      onScopeChanged();
    } else if (data && JSON.stringify(data) !== JSON.stringify(previous.data)) {
      identity.setState(data);
    }
  });
  if (platform.systemCalls) {
    syncSystemCalls(platform.systemCalls, call, getFormatter);
  }
  identityResource.retain();
  connection.subscribe('topicChanged', ({ topic }) => resources.invalidateTopic(topic));
  connection.subscribeToOpen(resources.refreshAll);
  connection.start();

  function dispose(): void {
    unsubscribeIdentity();
    call.endCall();
    connection.stop();
    notifications.stop();
    resources.dispose();
    tokens.dispose();
  }

  return { identity, services, resources, connection, call, notifications, getFormatter, dispose };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
