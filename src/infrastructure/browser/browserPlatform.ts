import { createSocketIoOpener } from '../../data/socketIo';
import { ignoreError } from '../../domain/errors';
import type { NetworkMonitor, Platform, Unsubscribe } from '../../domain/platform';
import type { PlatformViews } from '../../domain/views';
import { createBrowserCallAudio } from './browserCallAudio';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles, browserPhotos } from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';
import { browserLocation, browserPermissions } from './browserPermissions';
import { createBrowserStorage } from './browserStorage';
import { BrowserVideoView } from './BrowserVideoView';
import { createBrowserWebRtc } from './browserWebRtc';

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    return () => controller.abort();
  },
};

function keepScreenOn(): Unsubscribe {
  const requestLock = () => navigator.wakeLock?.request().catch(ignoreError);
  let lock = requestLock();
  // The browser releases the lock whenever the page is hidden.
  const renewLock = () => (lock = requestLock());
  document.addEventListener('visibilitychange', renewLock);
  return () => {
    document.removeEventListener('visibilitychange', renewLock);
    lock?.then(sentinel => sentinel?.release());
  };
}

export function createBrowserPlatform(): Platform {
  const serverUrl = window.location.origin;
  return {
    serverUrl,
    device: { platform: 'web', deviceName: '' },
    locale: navigator.language,
    openSocket: createSocketIoOpener(serverUrl),
    ...createBrowserStorage('menkou:'),
    network,
    webRtc: createBrowserWebRtc(),
    callAudio: createBrowserCallAudio(),
    files: browserFiles,
    photos: browserPhotos,
    location: browserLocation,
    notifier: createBrowserNotifier(),
    permissions: browserPermissions,
    keepScreenOn,
  };
}

export const browserViews: PlatformViews = {
  VideoView: BrowserVideoView,
  DateTimeInput: BrowserDateTimeInput,
};
