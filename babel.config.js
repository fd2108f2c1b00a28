const { join } = require('node:path');
const { checkReleaseSettings, releaseSettings } = require('./releaseSettings');

// react-native-dotenv prefers the environment to its files, so it inlines just what was checked.
Object.assign(process.env, releaseSettings);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      // One file and a list of names, since the environment may also hold the server's secrets.
      test: file => file === join(__dirname, 'index.js'),
      plugins: [
        () => ({ pre: checkReleaseSettings }),
        [
          'module:react-native-dotenv',
          { allowlist: Object.keys(releaseSettings), quiet: true },
        ],
      ],
    },
  ],
};
