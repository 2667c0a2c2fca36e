/** The part of the WebRTC API that browsers and react-native-webrtc share. */

interface CaptureTrack {
  enabled: boolean;
}

/** An open microphone or camera. */
export interface Capture {
  stream: { getTracks(): CaptureTrack[] };
  close(): void;
}

/** A received video stream. Only the platform's own video view can read it. */
export type VideoSource = object;

export interface PeerConnection {
  setRemoteDescription(description: { type: 'offer'; sdp: string }): Promise<void>;
  setLocalDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  createAnswer(): Promise<{ sdp?: string }>;
  addTrack(track: CaptureTrack, stream: Capture['stream']): unknown;
  close(): void;
}

export interface PeerListener {
  /** Receives `RTCPeerConnection.connectionState`. */
  onStateChange(state: string): void;
  onVideo(source: VideoSource): void;
}

export interface WebRtc {
  /** Both reject when access is denied or there is no such device. */
  openMicrophone(): Promise<Capture>;
  openCamera(): Promise<Capture>;
  /** The connection plays the audio that it receives. */
  createPeerConnection(listener: PeerListener): PeerConnection;
}

export const CAMERA_CONSTRAINTS = { facingMode: 'user', width: 640, height: 480, frameRate: 24 };

/** What the device's audio should be doing. */
export type CallAudioMode = 'idle' | 'ringtone' | 'ringback' | 'talking';

export interface CallAudio {
  setMode(mode: CallAudioMode): void;
  /** Absent where the device has no earpiece to switch from. */
  setSpeakerOn?(isOn: boolean): void;
}
