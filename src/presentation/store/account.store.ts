import type { Session } from '../../runtime/session';

export function createAccountStore({ services: { account }, resources }: Session) {
  return { ...account, devices: resources.defineResource(account.listDevices) };
}
