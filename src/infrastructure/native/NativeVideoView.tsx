import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from '../../domain/views';

export function NativeVideoView({ source, label }: VideoViewProps) {
  if (!(source instanceof MediaStream)) {
    return null;
  }
  return (
    <RTCView
      accessibilityLabel={label}
      streamURL={source.toURL()}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
