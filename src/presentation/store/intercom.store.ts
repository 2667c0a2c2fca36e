import type { Session } from '../../runtime/session';

export function createIntercomStore({ services: { calls, directory }, resources }: Session) {
  return {
    directory: resources.defineResource(directory.getDirectory),
    recentCalls: resources.defineResource(calls.listCalls),
  };
}
