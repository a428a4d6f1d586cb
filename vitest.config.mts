import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['__tests__/**/*.test.ts'],
    setupFiles: ['__tests__/support/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
