import { getTestServerUrl, requirePostgres } from './localPostgres';

await requirePostgres(getTestServerUrl(), 'TEST_DATABASE_URL');
