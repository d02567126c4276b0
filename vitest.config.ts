import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/test/**/*.test.ts', 'test/{faults,release}/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
