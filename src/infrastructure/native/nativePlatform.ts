import { Linking, Platform as OperatingSystem } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { createSocketIoOpener } from '../../data/socketIo';
import type { Platform } from '../../domain/platform';
import type { PlatformViews } from '../../domain/views';
import { nativeBiometrics } from './nativeBiometrics';
import { maximizeBrightness } from './nativeBrightness';
import { createNativeCallAudio } from './nativeCallAudio';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeFiles } from './nativeFiles';
import { nativeLocation } from './nativeLocation';
import { NativeMerchantMap } from './NativeMerchantMap';
import { createNativeNetwork } from './nativeNetwork';
import { nativeNotifier } from './nativeNotifier';
import { nativePermissions } from './nativePermissions';
import { nativePhotos } from './nativePhotos';
import { secretStorage, storage } from './nativeStorage';
import { NativeVideoView } from './NativeVideoView';
import { nativeWebRtc } from './nativeWebRtc';

function describeDevice(): Platform['device'] {
  if (OperatingSystem.OS === 'android') {
    const { Brand, Model } = OperatingSystem.constants;
    return { platform: 'android', deviceName: `${Brand} ${Model}`.slice(0, 60) };
  }
  const isPad = OperatingSystem.OS === 'ios' && OperatingSystem.isPad;
  return { platform: 'ios', deviceName: isPad ? 'iPad' : 'iPhone' };
}

export function createNativePlatform(serverUrl: string): Platform {
  return {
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
    keepScreenOn() {
      InCallManager.setKeepScreenOn(true);
      return () => InCallManager.setKeepScreenOn(false);
    },
    openSystemSettings: () => Linking.openSettings(),
    maximizeBrightness,
    biometrics: nativeBiometrics,
  };
}

export const nativeViews: PlatformViews = {
  VideoView: NativeVideoView,
  DateTimeInput: NativeDateTimeInput,
  MerchantMap: NativeMerchantMap,
};
