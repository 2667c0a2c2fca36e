import { Linking, Platform as OperatingSystem } from 'react-native';
import { createSocketIoOpener } from '../../data/socketIo';
import type { Platform } from '../../domain/platform';
import type { PlatformViews } from '../../domain/views';
import { createAndroidSystemCalls } from './androidSystemCalls';
import { nativeBiometrics } from './nativeBiometrics';
import { maximizeBrightness } from './nativeBrightness';
import { createNativeCallAudio } from './nativeCallAudio';
import { createCrashReporter } from './nativeCrashReporter';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeFiles } from './nativeFiles';
import { keepScreenOn } from './nativeKeepScreenOn';
import { nativeLocation } from './nativeLocation';
import { NativeMerchantMap } from './NativeMerchantMap';
import { createNativeNetwork } from './nativeNetwork';
import { nativeNotifier } from './nativeNotifier';
import { nativePermissions } from './nativePermissions';
import { nativePhotos } from './nativePhotos';
import { secretStorage, storage } from './nativeStorage';
import { NativeVideoView } from './NativeVideoView';
import { nativeWebRtc } from './nativeWebRtc';
import NativeStandby from './specs/NativeStandby';

interface BuildSettings {
  serverUrl: string;
  sentryDsn?: string;
}

function describeDevice(): Platform['device'] {
  if (OperatingSystem.OS === 'android') {
    const { Brand, Model } = OperatingSystem.constants;
    return { platform: 'android', deviceName: `${Brand} ${Model}`.slice(0, 60) };
  }
  const isPad = OperatingSystem.OS === 'ios' && OperatingSystem.isPad;
  return { platform: 'ios', deviceName: isPad ? 'iPad' : 'iPhone' };
}

export function createNativePlatform({ serverUrl, sentryDsn }: BuildSettings): Platform {
  return {
    reportCrash: sentryDsn ? createCrashReporter(sentryDsn) : undefined,
    serverUrl,
    device: describeDevice(),
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    openSocket: createSocketIoOpener(serverUrl),
    secretStorage,
    storage,
    network: createNativeNetwork(),
    webRtc: nativeWebRtc,
    callAudio: createNativeCallAudio(),
    files: nativeFiles,
    photos: nativePhotos,
    location: nativeLocation,
    notifier: nativeNotifier,
    permissions: nativePermissions,
    systemCalls: NativeStandby ? createAndroidSystemCalls(NativeStandby) : undefined,
    keepScreenOn,
    openSystemSettings: () => Linking.openSettings(),
    maximizeBrightness,
    biometrics: nativeBiometrics,
  };
}

export function createNativeViews(androidMapsKey?: string): PlatformViews {
  // Google's map needs a key. iOS uses Apple's, which does not.
  const hasMap = OperatingSystem.OS === 'ios' || Boolean(androidMapsKey);
  return {
    VideoView: NativeVideoView,
    DateTimeInput: NativeDateTimeInput,
    MerchantMap: hasMap ? NativeMerchantMap : undefined,
  };
}
