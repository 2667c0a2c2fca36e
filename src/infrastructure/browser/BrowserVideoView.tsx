import { useEffect, useRef } from 'react';
import type { VideoViewProps } from '../../domain/views';

export function BrowserVideoView({ source, label }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current && source instanceof MediaStream) {
      videoRef.current.srcObject = source;
    }
  }, [source]);
  // Browsers autoplay only muted video. The call's audio plays through another element.
  return <video ref={videoRef} aria-label={label} autoPlay muted playsInline style={VIDEO_STYLE} />;
}

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
