const rootConfig = require('../app.config');

// Config plugins and locales shape the native build, which is made from the repository root.
module.exports = {
  ...rootConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/images/icon.png',
  android: { package: rootConfig.android.package },
  plugins: [],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};
