import type { ComponentType } from 'react';
import type { VideoSource } from './webRtc';

export interface VideoViewProps {
  source: VideoSource;
  label: string;
}

/** Components that differ by platform. An entry point hands them to the root component. */
export interface PlatformViews {
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
