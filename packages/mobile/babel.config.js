const { resolveApiUrl } = require('./scripts/api-url');

module.exports = api => {
  const apiUrl = resolveApiUrl(process.env.WARDLINE_API_URL, {
    isRelease: api.env('production'),
  });
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { 'process.env.WARDLINE_API_URL': apiUrl }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
