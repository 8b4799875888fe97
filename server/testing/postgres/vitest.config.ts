import { defineConfig } from 'vitest/config';

/** The server's tests again on PostgreSQL, and with them those that need it (`*.postgres.ts`). */
export default defineConfig({
  test: {
    include: ['server/**/*.{test,postgres}.ts'],
    globalSetup: 'server/testing/postgres/setup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
