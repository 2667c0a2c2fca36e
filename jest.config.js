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

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{contract,server,src,test}/**/*.test.ts'],
      transform: nodeTransform,
      // These packages ship only ES modules.
      transformIgnorePatterns: ['node_modules/(?!(jose|digest-fetch|iconv-lite)/)'],
    },
  ],
};
