import type { ReactNode } from 'react';
import type { Resource } from '../../data/resource';
import { ResourceView } from './ResourceView';
import { Screen } from './Screen';

interface DetailScreenProps<Data> {
  title: string;
  resource: Resource<Data>;
  children(data: Data): ReactNode;
}

export function DetailScreen<Data>({ title, resource, children }: DetailScreenProps<Data>) {
  return (
    <Screen title={title}>
      <ResourceView resource={resource}>{children}</ResourceView>
    </Screen>
  );
}
