import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { createServer as createViteServer } from 'vite';
import { systemClock } from '../server/src/clock';
import { createHttpLockRelay } from '../server/src/gateways/lockRelay';
import { createLogger } from '../server/src/logger';
import { createWebRtcMediaServer } from '../server/src/media/webRtcMediaServer';
import { startServer } from '../server/src/server';
import { createDevApi } from './devApi';
import { findFreeUdpPort, LOOPBACK } from './loopback';
import { startServerWithActivity } from './sample/activity';
import { createOutbox } from './standIns/outbox';
import { startRelay } from './standIns/relay';
import { createEchoTelephony } from './standIns/telephony';

const { HOST = LOOPBACK, PORT = '3000', DATA_DIR = '.data/dev' } = process.env;

async function ensureSampleData(): Promise<void> {
  if (process.argv.includes('--reset')) {
    rmSync(DATA_DIR, { recursive: true, force: true });
  }
  if (!existsSync(DATA_DIR)) {
    console.log('Creating the sample community…');
    // Renamed when complete, so that an interrupted run leaves no half-made sample.
    const pendingDirectory = `${DATA_DIR}.pending`;
    rmSync(pendingDirectory, { recursive: true, force: true });
    await (await startServerWithActivity({ dataDirectory: pendingDirectory })).stop();
    renameSync(pendingDirectory, DATA_DIR);
  }
}

async function main(): Promise<void> {
  await ensureSampleData();
  const outbox = createOutbox();
  const relay = await startRelay();
  const httpRelay = createHttpLockRelay(systemClock);
  const webApp = express.Router();
  const { context, httpServer, port } = await startServer({
    host: HOST,
    port: Number(PORT),
    trustProxy: 'loopback',
    dataDirectory: DATA_DIR,
    clock: systemClock,
    logger: createLogger('warn'),
    media: createWebRtcMediaServer({ host: HOST, port: await findFreeUdpPort() }),
    gateways: {
      sms: outbox.sms,
      mail: outbox.mail,
      telephony: createEchoTelephony(systemClock),
      // Every station opens the stand-in, whose port differs from run to run.
      lockRelay: { pulse: settings => httpRelay.pulse({ ...settings, url: relay.url }) },
    },
    webApp,
  });
  const vite = await createViteServer({
    configFile: 'vite.config.mts',
    root: path.join(__dirname, 'page'),
    appType: 'mpa',
    logLevel: 'warn',
    server: {
      middlewareMode: true,
      hmr: { server: httpServer },
      warmup: { clientFiles: ['./frame.ts'] },
    },
  });
  webApp.use('/dev', createDevApi(context, outbox, relay)).use(vite.middlewares);
  console.log(`Menkou is running at http://${HOST}:${port}/app/`);
}

main();
