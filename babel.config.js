module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    // Only the phone entry reads build settings.
    {
      test: filename => filename === require.resolve('./index.js'),
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
