import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase, dropDatabase, executeStatement, getTestServerUrl } from './localPostgres';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per test run. The teardown drops it and its copies. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  project.provide('templateDatabaseName', template.name);
  return async () => {
    const statement = 'SELECT datname FROM pg_database WHERE starts_with(datname, $1)';
    const { rows } = await executeStatement(getTestServerUrl(), statement, [template.name]);
    for (const { datname } of rows as { datname: string }[]) await dropDatabase(datname);
  };
}
