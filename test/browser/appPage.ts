import type { SessionTokens } from '@menkou/contract';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { ApiDevice } from '../../dev/apiDevice';
import type { SampleServer } from '../../dev/sample/sampleServer';
import type { TourStop } from '../support/screenTour';

export const PHONE_VIEWPORT = { width: 360, height: 740 };
export const WIDE_VIEWPORT = { width: 1280, height: 800 };

/** Makes the page's WebRTC objects visible to the script that drives it. */
const WEBRTC_PROBE = `
  window.peerConnections = [];
  window.capturedTracks = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      peerConnections.push(this);
    }
  };
  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    capturedTracks.push(...stream.getTracks());
    return stream;
  };`;

/** A page in a context of its own, signed in when `tokens` is given. It is not yet navigated. */
export async function createAppPage(
  browser: Browser,
  origin: string,
  tokens: SessionTokens | null,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const localStorage = tokens ? [{ name: 'menkou:tokens', value: JSON.stringify(tokens) }] : [];
  const context = await browser.newContext({
    baseURL: origin,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    permissions: ['microphone', 'camera', 'notifications'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  await page.addInitScript(WEBRTC_PROBE);
  return page;
}

export async function signInAs(
  server: SampleServer,
  login: TourStop['login'],
): Promise<ApiDevice | null> {
  if (login === 'signedOut') {
    return null;
  }
  return login === 'panel' ? server.pairPanel() : server.signIn(login);
}
