import { buildServer } from './buildServer';
import { ConfigError, parseConfig } from './config';
import { createDependencies } from './createDependencies';
import { isConnectionError } from './database/connectionErrors';
import { connectAndMigrate } from './database/migrate';
import { buildMetricsServer } from './http/metrics';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = await createDependencies(config);
  const { databaseUrl, logger } = dependencies;
  await connectAndMigrate(databaseUrl, logger);

  const { app, context } = await buildServer(dependencies);
  if (config.METRICS_PORT !== undefined) {
    const metricsServer = buildMetricsServer(context.metrics);
    await metricsServer.listen({ host: config.METRICS_HOST, port: config.METRICS_PORT });
    app.addHook('onClose', () => metricsServer.close());
  }

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => {
      logger.info({ signal }, 'Shutting down');
      setTimeout(() => {
        logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
        process.exit(1);
      }, SHUTDOWN_TIMEOUT_MS);
      void app.close().then(() => process.exit(0));
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT, listenTextResolver: (url) => `API listening at ${url}` });
}

try {
  await startServer();
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else if (isConnectionError(error)) console.error('Cannot connect to PostgreSQL. Start it, or correct DATABASE_URL.');
  else console.error(error);
  process.exit(1);
}
