import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

const TEMPLATE_DATABASE_SETUP = 'test/support/create-template-database.ts';

function createBrowserProject(name: string): TestProjectConfiguration {
  return {
    test: {
      name,
      include: [`test/${name}/**/*.test.ts`],
      globalSetup: [TEMPLATE_DATABASE_SETUP, 'test/support/export-browser-build.ts'],
      setupFiles: 'test/support/browser-teardown.ts',
      isolate: false,
      testTimeout: 120_000,
      hookTimeout: 60_000,
    },
  };
}

export default defineConfig({
  test: {
    // Each server or browser worker opens PostgreSQL pools; 3 workers stay below max_connections = 100.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,content,app,server}/src/**/*.test.ts'],
          isolate: false,
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{server,app,tools}/**/*.test.ts'],
          globalSetup: TEMPLATE_DATABASE_SETUP,
          // Importing the server takes longer than most test files. No test here mocks a module.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      createBrowserProject('acceptance'),
      createBrowserProject('screens'),
      {
        test: {
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          globalSetup: 'test/support/build-server.ts',
          testTimeout: 120_000,
          hookTimeout: 60_000,
          // Runs after the other projects, so lease deadlines do not compete with Chromium for CPU.
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
