/**
 * Checks the API_URL that react-native-dotenv inlines, and adds it to the cache key of the Metro
 * `config`. Expo CLI has loaded the .env files into `process.env` by now.
 */
exports.applyApiUrl = (config, {API_URL = '', NODE_ENV} = process.env) => {
  const isHttpsUrl = API_URL.startsWith('https://') && URL.canParse(API_URL);
  if (NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `A release bundle requires an https:// API_URL in .env or the environment, got "${API_URL}"`,
    );
  }

  // Metro otherwise reuses a transformed module that contains the previous address.
  return {...config, cacheVersion: `${config.cacheVersion}:${API_URL}`};
};
