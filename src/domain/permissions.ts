export type RingPermission = 'notifications' | 'microphone' | 'fullScreen' | 'battery';

interface PermissionControl {
  isGranted(): Promise<boolean>;
  /** Shows the system's prompt or, if it will not be shown again, the setting. */
  request(): Promise<void>;
}

/** The permissions that this platform needs in order to ring and talk. */
export type RingPermissions = Partial<Record<RingPermission, PermissionControl>>;

export const RING_PERMISSIONS: RingPermission[] = [
  'notifications',
  'microphone',
  'fullScreen',
  'battery',
];
