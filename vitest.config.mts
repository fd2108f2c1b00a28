import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

const project = (name: string, include: string[], timeout: number) => ({
  test: { name, include, testTimeout: timeout, hookTimeout: timeout },
});

// What runs in Node. The app's own tests run under Jest.
export default defineConfig({
  test: {
    projects: [
      project('domain', ['domain/**/*.test.ts'], MINUTE),
      project('server', ['server/**/*.test.ts'], MINUTE),
      project('dev', ['test/dev/**/*.test.ts'], 3 * MINUTE),
      project('browser', ['test/browser/**/*.test.ts'], 5 * MINUTE),
      project('native', ['test/native/**/*.test.ts'], 15 * MINUTE),
    ],
  },
});
