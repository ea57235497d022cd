import type { FastifyInstance } from 'fastify';

import { startPeriodicTask, type BackgroundTask, type PeriodicTaskOptions } from './periodicTask';

/** Runs a periodic task from the moment `app` is ready until it closes. */
export function registerPeriodicTask(app: FastifyInstance, options: Omit<PeriodicTaskOptions, 'logger'>): void {
  let task: BackgroundTask | undefined;
  app.addHook('onReady', (done) => {
    task = startPeriodicTask({ ...options, logger: app.log });
    done();
  });
  app.addHook('onClose', async () => {
    await task?.stop();
  });
}
