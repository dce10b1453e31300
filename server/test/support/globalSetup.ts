import type { TestProject } from 'vitest/node';
import { createMigratedDatabase } from './temporaryDatabase.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database. Each test file works on its own clone. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = await createMigratedDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
