module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: filename => Boolean(filename?.includes('node_modules')),
      plugins: [
        [
          'module:react-native-dotenv',
          {moduleName: '@env', allowlist: ['API_URL'], quiet: true},
        ],
      ],
    },
  ],
};
