import { ignoreError } from '../../domain/errors';
import { CAMERA_CONSTRAINTS, type Capture, type WebRtc } from '../../domain/webRtc';

export async function openBrowserCapture(constraints: MediaStreamConstraints): Promise<Capture> {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  return { stream, close: () => stream.getTracks().forEach(track => track.stop()) };
}

export function createBrowserWebRtc(): WebRtc {
  const speaker = new Audio();
  return {
    openMicrophone: () => openBrowserCapture({ audio: true }),
    openCamera: () => openBrowserCapture({ video: CAMERA_CONSTRAINTS }),
    createPeerConnection({ onStateChange, onVideo }) {
      const peer = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
      peer.onconnectionstatechange = () => onStateChange(peer.connectionState);
      peer.ontrack = ({ track }) => {
        const stream = new MediaStream([track]);
        if (track.kind === 'video') {
          onVideo(stream);
        } else {
          speaker.srcObject = stream;
          // play() rejects when the call ends before playback starts.
          speaker.play().catch(ignoreError);
        }
      };
      return peer;
    },
  };
}
