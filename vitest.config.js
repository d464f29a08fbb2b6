import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,frontend,dev,test}/**/*.test.js'],
    exclude: ['**/node_modules/**', '**/*.native.test.js'],
  },
});
