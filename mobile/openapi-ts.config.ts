import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/openapi.json',
  output: 'src/services/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    { name: '@hey-api/sdk', operations: { strategy: 'single', containerName: 'Api' } },
  ],
});
