import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['packages/*/test/**/*.test.ts', 'apps/mobile/test/unit/**/*.test.ts'],
        },
        resolve: { tsconfigPaths: true },
      },
      {
        extends: true,
        // Each file has a server and a database of its own, so loading NestJS once per worker is safe.
        test: {
          name: 'api',
          include: ['{apps,dev}/server/test/**/*.test.ts', 'test/system/**/*.test.ts'],
          isolate: false,
        },
        resolve: { tsconfigPaths: true },
      },
      { extends: true, test: { name: 'release', include: ['test/release/*.test.ts'] } },
      { extends: true, test: { name: 'bundles', include: ['test/bundles/*.test.ts'] } },
    ],
  },
});
