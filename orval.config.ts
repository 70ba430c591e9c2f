import { defineConfig } from 'orval';

export default defineConfig({
  fareej: {
    input: 'server/openapi.yaml',
    output: {
      target: 'src/api/generated/index.ts',
      client: 'axios-functions',
      headers: true,
      clean: true,
      override: {
        header: () => [
          'Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.',
        ],
        mutator: { path: 'src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
