import { endpoints, fileSchema, MINUTE_MS, type Endpoint } from '@menkou/contract';
import express, { type Request, type Response, type Router } from 'express';
import { assertAccess, type Actor, type Authenticator } from '../actor';
import type { Context } from '../context';
import { parseInput } from '../errors';
import { createRateLimiter } from '../rateLimiter';
import { runIdempotently } from './idempotency';
import type { Route, Routes } from './routes';
import { readUpload } from './uploads';

const REQUESTS_PER_DEVICE = { maxCount: 3000, windowMs: MINUTE_MS };
const ROUTER_METHODS = {
  GET: 'get',
  POST: 'post',
  PUT: 'put',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

const NO_FILE = Buffer.alloc(0);

function sendOutput(response: Response, endpoint: Endpoint, output: unknown): void {
  if (endpoint.output === fileSchema) {
    const { name, mediaType, bytes } = fileSchema.parse(output);
    response.attachment(name).type(mediaType).send(bytes);
  } else {
    response.json(output);
  }
}

/** Serves every endpoint of the contract: authenticate, validate, run the handler, reply. */
export function createApiRouter(
  context: Context,
  authenticator: Authenticator,
  routes: Routes<typeof endpoints>,
): Router {
  const router = express.Router();
  const requestLimiter = createRateLimiter(context.clock, REQUESTS_PER_DEVICE);

  /** Returns a function that reads the actor afresh and checks its access. */
  async function authenticateRequest(
    { access }: Endpoint,
    request: Request,
  ): Promise<() => Actor | null> {
    if (access === 'public') {
      return () => null;
    }
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const { deviceId } = await authenticator.verifyAccessToken(accessToken);
    requestLimiter.consume(deviceId);
    return () => {
      const actor = authenticator.getActor(deviceId);
      assertAccess(actor, access);
      return actor;
    };
  }

  async function runRoute(
    endpointName: string,
    endpoint: Endpoint,
    request: Request,
    response: Response,
  ): Promise<unknown> {
    // `Routes` pairs each handler with its endpoint; the pairing is lost when iterating.
    const route = routes[endpointName as keyof typeof routes] as Route<Endpoint>;
    const getAuthorizedActor = await authenticateRequest(endpoint, request);
    const actor = getAuthorizedActor();
    const file = endpoint.maxUploadBytes
      ? await readUpload(request, response, endpoint.maxUploadBytes)
      : NO_FILE;
    const input = parseInput(endpoint.input, {
      ...request.query,
      ...request.body,
      ...request.params,
    });
    const details = {
      clientAddress: request.ip ?? '',
      file,
      assertStillAuthorized: getAuthorizedActor,
    };
    if (typeof route !== 'function') {
      return (await route.runAsync(input, actor, details)) ?? {};
    }
    const runHandler = () => route(input, actor, details) ?? {};
    if (endpoint.method === 'GET') {
      return runHandler();
    }
    const key = request.get('Idempotency-Key');
    return context.db.runTransaction(() =>
      key && actor
        ? runIdempotently(
            context,
            { key, memberId: actor.memberId, endpointName, input },
            runHandler,
          )
        : runHandler(),
    );
  }

  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    router[ROUTER_METHODS[endpoint.method]](
      endpoint.path,
      async (request: Request, response: Response) => {
        sendOutput(response, endpoint, await runRoute(name, endpoint, request, response));
      },
    );
  }
  return router;
}
