import { endpoints, MINUTE_MS, type Endpoint } from '@menkou/contract';
import express, { type Request, type Response, type Router } from 'express';
import { assertAccess, type Actor, type Authenticator } from '../actor';
import type { Context } from '../context';
import { parseInput } from '../errors';
import { createRateLimiter } from '../rateLimiter';
import { runIdempotently } from './idempotency';
import type { Route, Routes } from './routes';

const REQUESTS_PER_DEVICE = { maxCount: 3000, windowMs: MINUTE_MS };
const ROUTER_METHODS = {
  GET: 'get',
  POST: 'post',
  PUT: 'put',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

/** Serves every endpoint of the contract: authenticate, validate, run the handler, reply. */
export function createApiRouter(
  context: Context,
  authenticator: Authenticator,
  routes: Routes<typeof endpoints>,
): Router {
  const router = express.Router();
  const requestLimiter = createRateLimiter(context.clock, REQUESTS_PER_DEVICE);

  async function authorizeRequest({ access }: Endpoint, request: Request): Promise<Actor | null> {
    if (access === 'public') {
      return null;
    }
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const { deviceId } = await authenticator.verifyAccessToken(accessToken);
    requestLimiter.consume(deviceId);
    const actor = authenticator.getActor(deviceId);
    assertAccess(actor, access);
    return actor;
  }

  async function runRoute(
    endpointName: string,
    endpoint: Endpoint,
    route: Route<Endpoint>,
    request: Request,
  ): Promise<unknown> {
    const actor = await authorizeRequest(endpoint, request);
    const input = parseInput(endpoint.input, {
      ...request.query,
      ...request.body,
      ...request.params,
    });
    const details = { clientAddress: request.ip ?? '' };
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
    // `Routes` pairs each handler with its endpoint; the pairing is lost when iterating.
    const route = routes[name as keyof typeof routes] as Route<Endpoint>;
    router[ROUTER_METHODS[endpoint.method]](
      endpoint.path,
      async (request: Request, response: Response) => {
        response.json(await runRoute(name, endpoint, route, request));
      },
    );
  }
  return router;
}
