import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Resource } from '../../data/resource';

/** A refetch causes no render until its reply arrives, unless it retries a failure. */
export function useResource<Data>(resource: Resource<Data>) {
  useEffect(() => resource.retain(), [resource]);
  return useStore(
    resource.store,
    useShallow(({ data, error, isLoading }) => ({
      data,
      error,
      isRetrying: isLoading && error !== null,
    })),
  );
}
