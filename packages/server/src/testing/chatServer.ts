import fastify, { type RouteHandlerMethod } from 'fastify';
import { onTestFinished } from 'vitest';

/** Serves `POST /chat/completions` on loopback for the current test, and returns the base address. */
export async function startTestChatServer(handler: RouteHandlerMethod): Promise<string> {
  const app = fastify({ forceCloseConnections: true }).post('/chat/completions', handler);
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}
