import { startSampleServer, type SampleServer } from '../../dev/sample/sampleServer';
import { createLogger } from '../../server/src/logger';
import { createTemporaryDirectory, removeDirectory } from './temporaryDirectory';
import { waitUntil } from './waitUntil';

/** 10:00 on a Friday in Taipei. */
export const TEST_START = '2027-01-15T02:00:00.000Z';

export async function startTestServer(options = {}) {
  const dataDirectory = createTemporaryDirectory();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const server: SampleServer = await startSampleServer({
    dataDirectory,
    logger,
    startMs: Date.parse(TEST_START),
    ...options,
  });
  return {
    ...server,
    logLines,
    /** Signs in and connects a device for each sample login, or `panel`. */
    async connectDevices(...logins) {
      const devices = [];
      for (const login of logins) {
        const device = await (login === 'panel' ? server.pairPanel() : server.signIn(login));
        devices.push(await device.connect());
      }
      return devices;
    },
    /** Closes the device's socket and waits until the server has noticed. */
    async dropDevice(device) {
      const { deviceId } = await device.api.getIdentity({});
      device.disconnect();
      await waitUntil(() => !server.getContext().connections.isDeviceConnected(deviceId));
    },
    async stop() {
      await server.stop();
      removeDirectory(dataDirectory);
    },
  };
}

/** Returns an object that holds a fresh server during each test of the calling file. */
export function setUpTestServer() {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeEach(async () => {
    Object.assign(server, await startTestServer());
  });
  afterEach(() => server.stop());
  return server;
}

export function expectError(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}
