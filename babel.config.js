const path = require('node:path');

const PHONE_ENTRIES = ['index.js', 'dev/phone/index.js'].map(entry => path.join(__dirname, entry));

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    // Only the phone entries read build settings.
    {
      test: filename => PHONE_ENTRIES.includes(filename),
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
