import { buildServer } from '../buildServer';
import { parseConfig } from '../config';
import { createDependencies } from '../createDependencies';
import { testReceiptVerifier } from './walletFixtures';

// An entry point for `startServerProcess`: the production server, except that it accepts test receipts.
const config = parseConfig(process.env);
const { app } = await buildServer({ ...(await createDependencies(config)), receiptVerifier: testReceiptVerifier });
await app.listen({ host: config.HOST, port: config.PORT, listenTextResolver: (url) => `API listening at ${url}` });
