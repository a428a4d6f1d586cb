import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './openapi.json',
  output: './services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    // Each account has its own client, so no call may fall back to a global one.
    { name: '@hey-api/sdk', client: false },
  ],
});
