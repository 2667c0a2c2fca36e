import { cleanup, IceUdpMuxListener } from 'node-datachannel';
import type { MediaServer } from './media';
import { WebRtcLeg, type MediaSettings } from './webRtcLeg';

export function createWebRtcMediaServer(settings: MediaSettings): MediaServer {
  // Holds the UDP port between calls, and fails at start-up if it is taken.
  const listener = new IceUdpMuxListener(settings.port, settings.host);
  return {
    createLeg: options => new WebRtcLeg(settings, options),
    close: () => listener.stop(),
  };
}

/** Stops the WebRTC library's threads, which otherwise keep the process alive. */
export function stopWebRtcThreads(): void {
  cleanup();
}
