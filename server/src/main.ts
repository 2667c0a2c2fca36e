import path from 'node:path';
import { createWebApp } from './http/webApp';
import { createWebRtcMediaServer, stopWebRtcThreads } from './media/webRtcMediaServer';
import { createProductionParts } from './productionParts';
import { startServer } from './server';
import { readSettings, runWithSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const parts = await createProductionParts(settings);
  if (!parts.gateways.sms && !parts.gateways.mail) {
    throw new Error(
      'Sign-in codes cannot be sent: set SMTP_URL and MAIL_FROM, or a GATEWAYS_MODULE that exports sms',
    );
  }
  const media = await runWithSettings('MEDIA_HOST or MEDIA_PORT', () =>
    createWebRtcMediaServer({
      host: settings.MEDIA_HOST,
      port: settings.MEDIA_PORT,
      publicAddress: settings.MEDIA_PUBLIC_ADDRESS,
    }),
  );
  const server = await startServer({
    ...parts,
    media,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    webApp: createWebApp(path.join(__dirname, 'web')),
  });
  const stopSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  parts.logger.info(
    { host: settings.HOST, port: server.port, mediaPort: settings.MEDIA_PORT },
    'Server started',
  );

  await stopSignal;
  await server.stop();
  parts.logger.info('Server stopped');
}

main()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => {
    stopWebRtcThreads();
    // The operator's gateway module may hold connections open.
    process.exit();
  });
