import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Resource, ResourceState } from '../../data/resource';

export function useResource<Data>(resource: Resource<Data>): ResourceState<Data> {
  useEffect(() => resource.retain(), [resource]);
  return useStore(resource.store);
}
