import type { Coordinates, Merchant } from '@menkou/contract';
import type { ComponentType } from 'react';
import type { VideoSource } from './webRtc';

export interface VideoViewProps {
  source: VideoSource;
  label: string;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. Empty when nothing is chosen. */
  value: string;
  onChange(value: string): void;
}

export interface MerchantMapProps {
  center: Coordinates;
  merchants: Merchant[];
  onSelect(merchantId: string): void;
}

/** Components that differ by platform. An entry point hands them to the root component. */
export interface PlatformViews {
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  MerchantMap?: ComponentType<MerchantMapProps>;
}
