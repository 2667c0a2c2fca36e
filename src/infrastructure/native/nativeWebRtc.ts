import { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import { CAMERA_CONSTRAINTS, type Capture, type WebRtc } from '../../domain/webRtc';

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

export const nativeWebRtc: WebRtc = {
  openMicrophone: () => openCapture({ audio: true }),
  openCamera: () => openCapture({ video: CAMERA_CONSTRAINTS }),
  createPeerConnection({ onStateChange, onVideo }) {
    const peer = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
    peer.addEventListener('connectionstatechange', () => onStateChange(peer.connectionState));
    peer.addEventListener('track', ({ track }) => {
      if (track?.kind === 'video') {
        onVideo(new MediaStream([track]));
      }
    });
    return peer;
  },
};
