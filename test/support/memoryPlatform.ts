import { createMemorySecretStorage, createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { RING_PERMISSIONS } from '../../src/domain/permissions';

const createAsyncSpy = result => jest.fn(async () => result);

/** A phone whose device libraries only record how they are called. */
export function createMemoryPlatform(serverUrl, tokens, socket) {
  const appliedOffers = [];
  const createPermission = () => ({ isGranted: createAsyncSpy(true), request: createAsyncSpy() });
  const openCapture = async () => ({ stream: { getTracks: () => [] }, close() {} });
  return {
    appliedOffers,
    serverUrl,
    device: { platform: 'android', deviceName: 'Test phone' },
    locale: 'en-US',
    openSocket: socket.openSocket,
    secretStorage: createMemorySecretStorage(tokens && JSON.stringify(tokens)),
    storage: createMemoryStorage(),
    network: { subscribe: () => () => {} },
    webRtc: {
      openMicrophone: jest.fn(openCapture),
      openCamera: openCapture,
      createPeerConnection: () => ({
        setRemoteDescription: async ({ sdp }) => appliedOffers.push(sdp),
        createAnswer: createAsyncSpy({ sdp: 'answer' }),
        setLocalDescription: createAsyncSpy(),
        close() {},
      }),
    },
    callAudio: { setMode: jest.fn(), setSpeakerOn: jest.fn() },
    systemCalls: { setStandby: jest.fn(), setCall: jest.fn(), subscribeToActions: jest.fn() },
    notifier: {
      showNotification: createAsyncSpy(),
      cancelNotification: createAsyncSpy(),
      cancelAllNotifications: createAsyncSpy(),
      subscribeToOpen() {},
    },
    permissions: Object.fromEntries(RING_PERMISSIONS.map(name => [name, createPermission()])),
    files: { pickDocument: createAsyncSpy(null), saveFile: createAsyncSpy() },
    photos: { pickPhotos: createAsyncSpy([]), takePhoto: createAsyncSpy([]) },
    location: { getPosition: createAsyncSpy({ coords: { latitude: 25, longitude: 121.5 } }) },
    biometrics: { isAvailable: createAsyncSpy(true), verifyUser: createAsyncSpy(false) },
    maximizeBrightness: jest.fn(() => jest.fn()),
    keepScreenOn: () => () => {},
    openSystemSettings: jest.fn(),
    reportCrash: jest.fn(),
  };
}
