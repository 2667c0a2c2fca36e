import { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import {
  CAMERA_CONSTRAINTS,
  type Capture,
  type PeerListener,
  type WebRtc,
} from '../../domain/webRtc';

async function openCapture(
  constraints: Parameters<typeof mediaDevices.getUserMedia>[0],
): Promise<Capture> {
  const stream = await mediaDevices.getUserMedia(constraints);
  return {
    stream,
    close() {
      stream.getTracks().forEach(track => track.stop());
      // stop() only disables a track; release() frees the device.
      stream.release();
    },
  };
}

class CallPeerConnection extends RTCPeerConnection {
  private videoStream: MediaStream | null = null;

  constructor({ onStateChange, onVideo }: PeerListener) {
    super({ bundlePolicy: 'max-bundle' });
    this.addEventListener('connectionstatechange', () => onStateChange(this.connectionState));
    this.addEventListener('track', ({ track }) => {
      if (track?.kind === 'video' && !this.videoStream) {
        this.videoStream = new MediaStream([track]);
        onVideo(this.videoStream);
      }
    });
  }

  /** A MediaStream is never garbage-collected, and must be released before its track is disposed. */
  override close(): void {
    this.videoStream?.release();
    super.close();
  }
}

export const nativeWebRtc: WebRtc = {
  openMicrophone: () => openCapture({ audio: true }),
  openCamera: () => openCapture({ video: CAMERA_CONSTRAINTS }),
  createPeerConnection: listener => new CallPeerConnection(listener),
};
