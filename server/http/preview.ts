import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** Serves the web export of the app. It sits outside the API's scope, so it is neither guarded nor counted. */
export async function servePreview(scope: FastifyInstance, { folder }: { folder: string }): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // expo-sqlite runs WebAssembly in a worker, and react-native-web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // With helmet's opener policy this isolates the page, which expo-sqlite's SharedArrayBuffer needs.
    crossOriginEmbedderPolicy: true,
    strictTransportSecurity: false,
  });
  await scope.register(serveStatic, {
    root: folder,
    // One route per file leaves every other path to the API's 404.
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-store'),
  });
}
