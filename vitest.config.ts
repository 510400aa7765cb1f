import { defineConfig } from 'vitest/config';

const OUTSIDE_TESTS = 'test/outside/**/*.test.ts';
const NGINX_TESTS = 'test/nginx/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,server,dev,scripts,bench,test}/**/*.test.ts'],
          exclude: [OUTSIDE_TESTS, NGINX_TESTS, 'test/native/**'],
        },
      },
      { extends: true, test: { name: 'outside', include: [OUTSIDE_TESTS] } },
      { extends: true, test: { name: 'nginx', include: [NGINX_TESTS] } },
    ],
  },
});
