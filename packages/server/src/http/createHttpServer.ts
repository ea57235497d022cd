import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { MAX_REQUEST_BODY_BYTES } from '@phin/core';

import packageManifest from '../../package.json' with { type: 'json' };
import { handleClientError, handleError, handleUnknownRoute } from './errorHandlers';

export interface HttpSettings {
  /** The proxies whose X-Forwarded-For is trusted: all, none, or a comma-separated list of addresses and ranges. */
  trustProxy: boolean | string;
  /** Requests per minute from one address, on one instance. */
  rateLimitPerMinute: number;
}

/** Creates the Fastify instance with the behaviour that all routes share. */
export async function createHttpServer(settings: HttpSettings, logger: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    trustProxy: settings.trustProxy,
    requestTimeout: 30_000,
    // Fastify's own 503 has no `code`. Requests that arrive during shutdown are served instead.
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.decorateRequest('user', null);
  // A connection that the client has already reset has no address for the rate limiter and needs no response.
  app.addHook('onRequest', (request, reply, done) => {
    if (request.socket.remoteAddress === undefined) reply.hijack();
    done();
  });
  // Many clients send Content-Type with every request, and Fastify would reject the absent body as malformed.
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });

  await app.register(rateLimit, { max: settings.rateLimitPerMinute, timeWindow: '1 minute' });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Phin API', version: packageManifest.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
