import { ApiDevice } from '../../dev/apiDevice';
import { startProductionServer } from '../../dev/productionServer';
import { createRecords } from '../../dev/sample/records';
import { startSampleServer } from '../../dev/sample/sampleServer';
import { removeRelayOrigin } from '../../server/src/features/doors/relayOrigins';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Prepares a DATA_DIR with one record of every kind, for the production build to open. */
export async function createProductionFixture() {
  const directory = createTemporaryDirectory();
  const sample = await startSampleServer({ dataDirectory: directory });
  const [admin, resident, panel] = [
    await sample.signIn('admin'),
    await sample.signIn('resident'),
    await sample.pairPanel(),
  ];
  const ids = await createRecords(admin, resident);
  // The sample's relay stops with it, so its address must not be called afterwards.
  removeRelayOrigin(sample.getContext().db, sample.relay.origin);
  await sample.stop();
  const settings = {
    DATA_DIR: directory,
    GATEWAYS_MODULE: 'dev/standIns/gatewaysModule.mjs',
    NODE_OPTIONS: '--max-old-space-size=256',
  };

  async function startProcess(changes = {}) {
    const running = await startProductionServer({ ...settings, ...changes });
    const reopenDevice = device => new ApiDevice(running.url, device.initialTokens);
    return {
      ...running,
      admin: reopenDevice(admin),
      resident: reopenDevice(resident),
      panel: reopenDevice(panel),
    };
  }

  return { directory, ids, settings, startProcess };
}
