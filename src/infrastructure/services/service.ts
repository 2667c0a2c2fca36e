import type { EndpointGroup, InputOf, OutputOf } from '@menkou/contract';
import type { HttpClient, RequestOptions } from '../../data/httpClient';

/** A typed function for each endpoint of a feature. */
export type Service<Group extends EndpointGroup> = {
  [Name in keyof Group]: {
    (input: InputOf<Group[Name]>, options?: RequestOptions): Promise<OutputOf<Group[Name]>>;
    endpoint: Group[Name];
  };
};

export function createService<Group extends EndpointGroup>(
  client: HttpClient,
  group: Group,
): Service<Group> {
  const entries = Object.entries(group).map(([name, endpoint]) => {
    const sendRequest = (input: object, options?: RequestOptions) =>
      client.sendRequest(endpoint, input, options);
    return [name, Object.assign(sendRequest, { endpoint })];
  });
  return Object.fromEntries(entries);
}
