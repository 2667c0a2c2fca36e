// Tests run in UTC, so that code which confuses the server's zone with the community's fails.
process.env.TZ = 'UTC';

const nodeTransform = {
  '\\.[jt]s$': [
    'babel-jest',
    {
      configFile: false,
      presets: [
        ['@babel/preset-env', { targets: { node: 'current' } }],
        '@babel/preset-typescript',
      ],
    },
  ],
};

const createPhoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setUpLibraries.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|standard-navigation)/)',
  ],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{contract,server,src,test}/**/*.test.ts'],
      transform: nodeTransform,
      // These packages ship only ES modules.
      transformIgnorePatterns: ['node_modules/(?!(jose|digest-fetch|iconv-lite)/)'],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
