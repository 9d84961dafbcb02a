const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');

/** A debug build always asks Metro for `index`; this answers with the dev entry point instead. */
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^((?:\w+:\/\/[^/]+)?)\/index\.(bundle|map)/,
        '$1/dev/index.phone.$2',
      ),
  },
});
