const { mergeConfig } = require('@react-native/metro-config');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const phoneConfig = require('../../metro.config');

const PAGE_PATH = path.join(__dirname, 'index.html');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        // The renderer is the only module that the preview maps.
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {
    enhanceMiddleware: middleware => (request, response, next) => {
      if (request.url.split('?')[0] !== '/') {
        return middleware(request, response, next);
      }
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(readFileSync(PAGE_PATH));
    },
  },
});
