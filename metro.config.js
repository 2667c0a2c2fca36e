const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const dotenvPath = path.join(__dirname, '.env');
const dotenv = existsSync(dotenvPath) ? parseEnv(readFileSync(dotenvPath, 'utf8')) : {};
const getBuildSetting = name => process.env[name] || dotenv[name] || '';
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the settings, so a change must invalidate the transform cache.
  cacheVersion: ['SERVER_URL', 'SENTRY_DSN', 'ANDROID_MAPS_KEY'].map(getBuildSetting).join(),
  transformer: {
    getTransformOptions(_entryFiles, { dev }) {
      if (!dev && !/^https:\/\/\S+$/.test(getBuildSetting('SERVER_URL'))) {
        throw new Error('SERVER_URL must be an https:// URL in a release build. Set it in .env.');
      }
      return defaultConfig.transformer.getTransformOptions();
    },
  },
});
