import type { ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { useResource } from '../hooks/useResource';
import { LoadingState } from './LoadingState';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  children(data: Data): ReactNode;
}

export function ResourceView<Data>({ resource, children }: ResourceViewProps<Data>) {
  const { data, error, isRetrying } = useResource(resource);
  return data === undefined ? (
    <LoadingState error={isRetrying ? null : error} onRetry={resource.refresh} />
  ) : (
    children(data)
  );
}
