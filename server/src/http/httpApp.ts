import { ApiError, ERRORS } from '@menkou/contract';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
  type Router,
} from 'express';
import type { Context } from '../context';
import { toApiError } from '../errors';

const MAX_JSON_BYTES = 100_000;

const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

/** Express and its body parser report a faulty request as an error with a 4xx `status`. */
function convertRequestError(error: unknown): unknown {
  const status =
    typeof error === 'object' && error && 'status' in error ? Number(error.status) : 500;
  if (status >= 400 && status < 500) {
    return new ApiError(status === 413 ? 'tooLarge' : 'invalidInput');
  }
  return error;
}

function createErrorHandler({ logger }: Context): ErrorRequestHandler {
  return (thrown, _request, response, _next) => {
    const error = toApiError(convertRequestError(thrown), logger);
    if (error.details.retryAfterSeconds) {
      response.setHeader('Retry-After', error.details.retryAfterSeconds);
    }
    response.status(ERRORS[error.code][0]).json(error.toBody());
  };
}

interface HttpAppParts {
  apiRouter: Router;
  /** Serves the browser app under /app. */
  webApp?: RequestHandler;
  /** Express's `trust proxy` setting. */
  trustProxy: string;
}

export function createHttpApp(
  context: Context,
  { apiRouter, webApp, trustProxy }: HttpAppParts,
): Express {
  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', trustProxy);
  if (webApp) {
    app.use('/app', webApp);
    app.get('/', (_request, response) => response.redirect('/app/'));
  }
  app.use(setApiHeaders, express.json({ limit: MAX_JSON_BYTES }), apiRouter);
  app.get('/health', (_request, response) => {
    context.db.selectFirst('SELECT 1 FROM communities LIMIT 1');
    response.json({ status: 'ok' });
  });
  app.use((_request, _response, next) => next(new ApiError('notFound')));
  app.use(createErrorHandler(context));
  return app;
}
