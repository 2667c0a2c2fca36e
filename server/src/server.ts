import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApplication } from './application';
import { createContext, type Context, type ContextParts } from './context';
import { createAuthenticator } from './features/sessions/accessTokens';
import { createApiRouter } from './http/apiRouter';
import { createHttpApp } from './http/httpApp';
import type { MediaServer } from './media/media';
import { attachSocketServer } from './realtime/socketServer';
import { runWithSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 5000;

export interface ServerParts extends ContextParts {
  host: string;
  port: number;
  trustProxy: string;
  media: MediaServer;
  webApp?: RequestHandler;
}

export interface RunningServer {
  port: number;
  context: Context;
  httpServer: Server;
  /** Ends calls, lets requests in flight finish, and closes the database. */
  stop(): Promise<void>;
}

export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const context = await runWithSettings('DATA_DIR', () => createContext(parts));
  const application = createApplication(context, parts.media);
  const authenticator = createAuthenticator(context);
  const apiRouter = createApiRouter(context, authenticator, application.routes);
  const httpServer = createServer(createHttpApp(context, { ...parts, apiRouter }));
  const socketServer = attachSocketServer(context, httpServer, { ...application, authenticator });
  await runWithSettings('HOST or PORT', () =>
    once(httpServer.listen(parts.port, parts.host), 'listening'),
  );

  async function stop(): Promise<void> {
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    application.stop();
    await socketServer.close();
    clearTimeout(timeout);
    parts.media.close();
    context.db.close();
  }

  return { port: (httpServer.address() as AddressInfo).port, context, httpServer, stop };
}
