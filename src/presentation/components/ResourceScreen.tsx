import { useEffect, useState, type ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { useResource } from '../hooks/useResource';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface ResourceScreenProps<Data> {
  title: string;
  resource: Resource<Data>;
  /** Renders a whole screen once the data is there. */
  children(data: Data): ReactNode;
}

/** For a form whose default values have to be loaded first. */
export function ResourceScreen<Data>({ title, resource, children }: ResourceScreenProps<Data>) {
  const { data, error } = useResource(resource);
  const [isRefreshed, setIsRefreshed] = useState(false);

  // A form reads its defaults once, so it must not start from an outdated copy.
  useEffect(() => {
    resource.refresh().then(() => setIsRefreshed(true));
  }, [resource]);

  return isRefreshed && data !== undefined ? (
    children(data)
  ) : (
    <Screen title={title}>
      <LoadingState error={error} onRetry={resource.refresh} />
    </Screen>
  );
}
