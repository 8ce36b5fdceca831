import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: '../api/openapi.json',
  output: { path: 'src/api/generated', entryFile: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
    { name: 'zod', dates: { offset: true }, requests: false },
  ],
})
