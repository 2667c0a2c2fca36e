import path from 'node:path';
import express, { type Router } from 'express';
import helmet from 'helmet';

/** react-native-web adds an empty <style> element and fills it through the CSSOM. */
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

/** Serves the built browser app from `directory`. */
export function createWebApp(directory: string): Router {
  return express
    .Router()
    .use(
      helmet({
        contentSecurityPolicy: {
          useDefaults: false,
          directives: {
            defaultSrc: "'none'",
            scriptSrc: "'self'",
            styleSrc: ["'self'", EMPTY_STYLE_HASH],
            imgSrc: ["'self'", 'data:', 'blob:'],
            fontSrc: "'self'",
            connectSrc: "'self'",
            baseUri: "'none'",
            formAction: "'none'",
            frameAncestors: "'none'",
          },
        },
      }),
    )
    .use(
      '/assets',
      express.static(path.join(directory, 'assets'), { immutable: true, maxAge: '1y' }),
    )
    .use(express.static(directory));
}
