import type { Endpoint, EndpointGroup, OutputOf, ParsedInputOf } from '@menkou/contract';
import type { ActorFor } from '../actor';

interface RequestDetails {
  clientAddress: string;
  /** The uploaded file. Empty unless the endpoint has `maxUploadBytes`. */
  file: Buffer;
  /** For a handler that has waited: throws if the actor has lost access meanwhile. */
  assertStillAuthorized(): void;
}

type Handler<E extends Endpoint, Result> = (
  input: ParsedInputOf<E>,
  actor: ActorFor<E['access']>,
  request: RequestDetails,
) => Result;

/**
 * A plain handler of a non-GET endpoint runs in one transaction, under the request's
 * Idempotency-Key. A `runAsync` handler waits for something and opens its own transactions.
 */
export type Route<E extends Endpoint> =
  Handler<E, OutputOf<E>> | { runAsync: Handler<E, Promise<OutputOf<E>>> };

export type Routes<Group extends EndpointGroup> = { [Name in keyof Group]: Route<Group[Name]> };
