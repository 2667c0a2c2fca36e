import type { Endpoint, Topic } from '@menkou/contract';
import type { OfflineCache } from './offlineCache';
import { createResource, isPage, type Resource } from './resource';

const MAX_RESOURCE_COUNT = 200;

export interface Fetcher<Input, Data> {
  (input: Input): Promise<Data>;
  endpoint: Endpoint;
}

interface ResourceOptions {
  /** Keeps the reply on the device, for reading offline. */
  isOffline?: boolean;
  /** A list whose items equal this endpoint's reply. Its copy is shown until the fetch ends. */
  listedBy?: { endpoint: Endpoint };
}

interface RegistryEntry {
  endpoint: Endpoint;
  resource: Resource<unknown>;
  isListed: boolean;
}

/** Creates and shares a session's resources, one for each endpoint and input. */
export function createResourceRegistry(cache: OfflineCache) {
  const entries = new Map<string, RegistryEntry>();
  let isDisposed = false;

  function findListedItem(listEndpoint: Endpoint, input: object): unknown {
    return [...entries.values()]
      .filter(({ endpoint }) => endpoint === listEndpoint)
      .map(({ resource }) => resource.store.getState().data)
      .flatMap(data => (isPage(data) ? data.items : []))
      .find(item => 'id' in input && item.id === input.id);
  }

  function evictUnusedResources(): void {
    for (const [key, { resource }] of entries) {
      if (entries.size >= MAX_RESOURCE_COUNT && !resource.isRetained()) {
        entries.delete(key);
      }
    }
  }

  function saveOfflineCopy(key: string, data: unknown): void {
    if (data === undefined) {
      cache.remove(key);
    } else if (!isDisposed) {
      cache.write(key, data);
    }
  }

  /** Returns a function that gives the resource for an input. */
  function defineResource<Input extends object, Data>(
    fetcher: Fetcher<Input, Data>,
    { isOffline, listedBy }: ResourceOptions = {},
  ) {
    return function getResource(input: Input): Resource<Data> {
      const key = fetcher.endpoint.path + JSON.stringify(input);
      const resource =
        entries.get(key)?.resource ??
        createResource({
          initialData:
            (listedBy && findListedItem(listedBy.endpoint, input)) ?? cache.read<unknown>(key),
          fetchData: paging => fetcher({ ...input, ...paging }),
          onRefreshed: data => isOffline && saveOfflineCopy(key, data),
        });
      if (!entries.has(key)) {
        evictUnusedResources();
        entries.set(key, {
          endpoint: fetcher.endpoint,
          resource,
          isListed: listedBy !== undefined,
        });
      }
      // The key holds the endpoint's path, so the entry's data has this endpoint's type.
      return resource as Resource<Data>;
    };
  }

  function invalidateEntry(key: string, { resource, isListed }: RegistryEntry): void {
    resource.invalidate();
    // Dropped, so that it next starts from its list's newer copy.
    if (isListed && !resource.isRetained()) {
      entries.delete(key);
    }
  }

  return {
    defineResource,
    invalidateTopic(topic: Topic): void {
      for (const [key, entry] of entries) {
        if (entry.endpoint.topics?.includes(topic)) {
          invalidateEntry(key, entry);
        }
      }
    },
    /** Also replaces requests in flight, which may be stuck on a network that has gone. */
    refreshAll(): void {
      entries.forEach((entry, key) =>
        entry.resource.isRetained() ? entry.resource.refresh() : invalidateEntry(key, entry),
      );
    },
    /** Stops late replies from being written to the device after sign-out. */
    dispose(): void {
      isDisposed = true;
    },
  };
}
