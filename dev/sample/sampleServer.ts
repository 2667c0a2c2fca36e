import { globalAgent } from 'node:http';
import { createPairingCode } from '../../server/src/features/doors/pairing.service';
import { createHttpLockRelay } from '../../server/src/gateways/lockRelay';
import { createLogger } from '../../server/src/logger';
import { startServer, type ServerParts } from '../../server/src/server';
import { ApiDevice, createPublicApi } from '../apiDevice';
import { LOOPBACK } from '../loopback';
import { createManualClock } from '../standIns/manualClock';
import { createOutbox, findSignInCode } from '../standIns/outbox';
import { startRelay } from '../standIns/relay';
import { createSignallingOnlyMedia } from '../standIns/signallingOnlyMedia';
import { createEchoTelephony } from '../standIns/telephony';
import { createSampleCommunity } from './community';
import { SAMPLE_LOGINS, type LoginName } from './logins';

export type SampleServerOptions = Pick<ServerParts, 'dataDirectory'> &
  Partial<Pick<ServerParts, 'media' | 'webApp' | 'logger'>> & { startMs?: number };

/** The real server with the sample community, stand-in gateways and a manual clock. */
export async function startSampleServer({ startMs, ...options }: SampleServerOptions) {
  const clock = createManualClock(startMs);
  const outbox = createOutbox();
  const telephony = createEchoTelephony(clock);
  const relay = await startRelay();
  const parts: ServerParts = {
    host: LOOPBACK,
    port: 0,
    trustProxy: 'loopback',
    clock,
    logger: createLogger('error'),
    media: createSignallingOnlyMedia(),
    gateways: {
      sms: outbox.sms,
      mail: outbox.mail,
      telephony,
      lockRelay: createHttpLockRelay(clock),
    },
    ...options,
  };
  let running = await startServer(parts);
  const url = `http://${LOOPBACK}:${running.port}`;
  const publicApi = createPublicApi(url);
  const community = createSampleCommunity(running.context, relay.url);

  async function signInByPhone(phone: string): Promise<ApiDevice> {
    await publicApi.requestCode({ phone });
    return new ApiDevice(
      url,
      await publicApi.verifyCode({ phone, code: findSignInCode(outbox.sentTexts, phone) }),
    );
  }

  return {
    ...community,
    url,
    clock,
    outbox,
    telephony,
    relay,
    parts,
    publicApi,
    signInByPhone,
    getContext: () => running.context,
    signIn: (name: LoginName) => signInByPhone(SAMPLE_LOGINS[name].phone),
    async pairPanel(stationId = community.stationId): Promise<ApiDevice> {
      return new ApiDevice(
        url,
        await publicApi.pairPanel(createPairingCode(running.context, stationId)),
      );
    },
    /** Stops the server, moves the clock on by `downtimeMs`, and starts it on the same port. */
    async restart(downtimeMs = 0): Promise<void> {
      await running.stop();
      // Clients in this process would otherwise reuse a connection that has just closed.
      globalAgent.destroy();
      clock.advanceBy(downtimeMs);
      running = await startServer({ ...parts, port: running.port });
    },
    async stop(): Promise<void> {
      relay.stop();
      await running.stop();
    },
  };
}

export type SampleServer = Awaited<ReturnType<typeof startSampleServer>>;
