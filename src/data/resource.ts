import { MAX_PAGE_SIZE, MINUTE_MS, PAGE_SIZE, type ApiError, type Page } from '@menkou/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode, toApiError } from '../domain/errors';
import type { Unsubscribe } from '../domain/platform';

/** Some data changes with the time alone, such as a gas period or a promotion, and no topic says so. */
const MAX_AGE_ON_OPEN_MS = MINUTE_MS;

interface ResourceState<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isLoading: boolean;
}

/** One server reply that screens observe. */
export interface Resource<Data> {
  store: Pick<StoreApi<ResourceState<Data>>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Loads the data if it is stale, and keeps it current until the returned function is called. */
  retain(): Unsubscribe;
  isRetained(): boolean;
  /** Refetches now if retained, otherwise when next retained. */
  invalidate(): void;
  refresh(): Promise<void>;
  /** Appends the next page. Does nothing unless the data is a page with a next cursor. */
  loadMore(): Promise<void>;
}

interface ResourceSource<Data> {
  initialData: Data | undefined;
  fetchData(paging: { cursor?: string; limit?: number }): Promise<Data>;
  /** Receives undefined when the record is gone or no longer visible. */
  onRefreshed(data: Data | undefined): void;
}

export function isPage(data: unknown): data is Page<{ id: string }> {
  return typeof data === 'object' && data !== null && 'nextCursor' in data;
}

export function createResource<Data>({
  initialData,
  fetchData,
  onRefreshed,
}: ResourceSource<Data>): Resource<Data> {
  const store = createStore<ResourceState<Data>>(() => ({
    data: initialData,
    error: null,
    isLoading: false,
  }));
  let retainCount = 0;
  let isStale = true;
  let latestRequestId = 0;
  let refreshedAtMs = 0;

  async function load(
    getData: () => Promise<Data>,
    onLoaded?: (data: Data | undefined) => void,
  ): Promise<void> {
    const requestId = ++latestRequestId;
    store.setState({ isLoading: true });
    const result = await getData().then(
      data => ({ data, error: null }),
      (error: unknown) => ({
        data: hasErrorCode(error, 'notFound', 'forbidden') ? undefined : store.getState().data,
        error: toApiError(error),
      }),
    );
    if (requestId !== latestRequestId) {
      return;
    }
    if (result.data !== store.getState().data) {
      onLoaded?.(result.data);
    }
    const wasInvalidatedMeanwhile = isStale;
    isStale ||= result.error !== null;
    store.setState({ ...result, isLoading: false });
    if (wasInvalidatedMeanwhile && retainCount > 0) {
      await refresh();
    }
  }

  function refresh(): Promise<void> {
    isStale = false;
    refreshedAtMs = Date.now();
    const { data } = store.getState();
    // Refetch as many rows as are shown, so the list keeps its scroll position.
    const paging = isPage(data)
      ? { limit: Math.min(Math.max(data.items.length, PAGE_SIZE), MAX_PAGE_SIZE) }
      : {};
    return load(() => fetchData(paging), onRefreshed);
  }

  async function loadMore(): Promise<void> {
    const { data, isLoading } = store.getState();
    if (isLoading || !isPage(data) || data.nextCursor === null) {
      return;
    }
    const cursor = data.nextCursor;
    await load(async () => {
      const next = await fetchData({ cursor });
      return isPage(next) ? { ...next, items: [...data.items, ...next.items] } : next;
    });
  }

  /** A burst of invalidations during one request causes a single further request. */
  function refreshIfNeeded(): void {
    if (isStale && retainCount > 0 && !store.getState().isLoading) {
      refresh();
    }
  }

  return {
    store,
    refresh,
    loadMore,
    isRetained: () => retainCount > 0,
    invalidate() {
      isStale = true;
      refreshIfNeeded();
    },
    retain() {
      retainCount += 1;
      isStale ||= Date.now() - refreshedAtMs > MAX_AGE_ON_OPEN_MS;
      refreshIfNeeded();
      return () => {
        retainCount -= 1;
      };
    },
  };
}
