import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { readFileSync } from 'node:fs';
import { version } from '../../../../package.json';
import type { Config } from '../config';
import type { Services } from '../services';
import { sendError } from './errors';
import { registerRoutes } from './routes';
import { registerWebApp } from './webApp';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // The barcode reader is WebAssembly, and react-native-web writes its styles at run time.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  frameSrc: ['blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function buildServer(services: Services, config: Config): Promise<FastifyInstance> {
  const { PATHLAB_TLS_CERT: cert, PATHLAB_TLS_KEY: key } = config;
  const app: FastifyInstance = Fastify({
    ...(cert && key && { https: { cert: readFileSync(cert), key: readFileSync(key) } }),
    trustProxy: config.PATHLAB_TRUST_PROXY ?? false,
    logger: { level: config.PATHLAB_LOG },
    // Fastify's own lines have the whole URL, and a search holds a patient's name or phone.
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: 400 },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms });
  });

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await app.register(rateLimit, {
    max: config.PATHLAB_RATE_LIMIT,
    timeWindow: '1 minute',
    // By session, because a whole lab sits behind one address.
    keyGenerator: ({ headers, ip }) => headers.authorization?.slice(0, 100) ?? ip,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'PathLab API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  registerRoutes(app, services);
  await registerWebApp(app);
  await app.ready();
  return app;
}
