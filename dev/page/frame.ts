import { createBrowserPlatform } from '../../src/infrastructure/browser/browserPlatform';
import { createBrowserStorage } from '../../src/infrastructure/browser/browserStorage';
import { MenkouApp } from '../../src/runtime/menkouApp';
import { renderApp } from '../../web/renderApp';
import { SAMPLE_LOGINS, type SampleLogin } from '../sample/logins';
import { findSignInCode } from '../standIns/outbox';
import { createSocketPush } from '../standIns/socketPush';
import { openDrawnCamera, openToneMicrophone } from '../standIns/syntheticCapture';
import { fetchDevState } from './devState';

const query = new URLSearchParams(window.location.search);
const loginName = query.get('login') ?? 'signedOut';

/** Uses the real flow, reading the code from the outbox as a person would. */
async function signIn(app: MenkouApp): Promise<void> {
  const logins: Record<string, SampleLogin> = SAMPLE_LOGINS;
  const phone = logins[loginName]?.phone;
  if (phone) {
    await app.requestCode(phone);
    await app.signIn(phone, findSignInCode((await fetchDevState()).sentTexts, phone));
  } else if (loginName === 'panel') {
    const response = await fetch('/app/dev/pairing-code', { method: 'POST' });
    await app.pairPanel((await response.json()).code);
  }
}

async function main(): Promise<void> {
  const { communityId } = await fetchDevState();
  const platform = createBrowserPlatform();
  const syntheticCaptures = { openCamera: openDrawnCamera, openMicrophone: openToneMicrophone };
  const app = new MenkouApp({
    ...platform,
    ...createSocketPush(platform.openSocket),
    ...createBrowserStorage(`menkou:${communityId}:${loginName}:`),
    webRtc: { ...platform.webRtc, ...(query.get('media') !== 'real' && syntheticCaptures) },
  });
  await app.start();
  if (app.store.getState().status !== 'signedIn') {
    await signIn(app).catch(console.warn);
  }
  renderApp(app);
}

main();
