import { callEndpoints } from './calls';
import { doorEndpoints } from './doors';
import { directoryEndpoints } from './homes';
import { inboxEndpoints } from './inbox';
import { accountEndpoints, authEndpoints, pairingEndpoints } from './sessions';

/** Every REST endpoint, by name. The server must have a handler for each. */
export const endpoints = {
  ...authEndpoints,
  ...pairingEndpoints,
  ...accountEndpoints,
  ...directoryEndpoints,
  ...callEndpoints,
  ...doorEndpoints,
  ...inboxEndpoints,
};
