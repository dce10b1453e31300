const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const express = require('express');
const phoneConfig = require('../../metro.config');

const iconFontPath =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

function serveStaticFiles(metroMiddleware) {
  return express()
    .use(express.static(path.join(__dirname, 'public')))
    .use('/fonts', express.static(path.join(phoneConfig.projectRoot, 'src/assets/fonts')))
    .use('/fonts', express.static(path.dirname(iconFontPath)))
    .use(metroMiddleware);
}

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

/** The browser preview. Metro serves it, so that it shares the phone's Babel configuration. */
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  server: { enhanceMiddleware: serveStaticFiles },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
