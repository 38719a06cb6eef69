/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.yaml',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/api.generated.ts',
  exportName: 'api',
  filterEndpoints: (_operationId, { path }) => !path.startsWith('/admin/'),
  flattenArg: true,
  hooks: { queries: true, lazyQueries: true, mutations: true },
  useUnknown: true,
  prettierConfigFile: './.prettierrc.json',
};
