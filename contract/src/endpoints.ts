import { attachmentEndpoints } from './attachments';
import { auditEndpoints } from './audit';
import { billEndpoints, treasuryEndpoints } from './bills';
import { callEndpoints } from './calls';
import { deskEndpoints } from './desk';
import { doorEndpoints } from './doors';
import { gasEndpoints } from './gas';
import { directoryEndpoints } from './homes';
import { householdEndpoints, membershipEndpoints } from './households';
import { importEndpoints } from './imports';
import { fallbackEndpoints, inboxEndpoints } from './inbox';
import { issueEndpoints } from './issues';
import { nearbyEndpoints } from './nearby';
import { noticeEndpoints } from './notices';
import { overviewEndpoints } from './overview';
import { phoneEndpoints } from './phone';
import { scheduleEndpoints } from './schedules';
import { accountEndpoints, authEndpoints, pairingEndpoints } from './sessions';
import { stationEndpoints } from './stations';
import { voteEndpoints } from './votes';

/** Every REST endpoint, by name. The server must have a handler for each. */
export const endpoints = {
  ...authEndpoints,
  ...pairingEndpoints,
  ...accountEndpoints,
  ...directoryEndpoints,
  ...callEndpoints,
  ...doorEndpoints,
  ...inboxEndpoints,
  ...householdEndpoints,
  ...membershipEndpoints,
  ...auditEndpoints,
  ...stationEndpoints,
  ...importEndpoints,
  ...attachmentEndpoints,
  ...noticeEndpoints,
  ...scheduleEndpoints,
  ...deskEndpoints,
  ...overviewEndpoints,
  ...voteEndpoints,
  ...gasEndpoints,
  ...issueEndpoints,
  ...billEndpoints,
  ...treasuryEndpoints,
  ...phoneEndpoints,
  ...nearbyEndpoints,
  ...fallbackEndpoints,
};
