const { createAppConfig } = require('../app.config');

const config = createAppConfig({ isDevelopment: true });

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/favicon.png') },
};
