const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles', 'pbf');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// The address is inlined into the cached transform of index.ts, which another address must not reuse.
config.cacheVersion = `${config.cacheVersion}:${apiUrl}`;

// Metro calls this once per bundle, so a release build without a valid address fails before it compiles.
// app.config.ts cannot tell: a debug build also loads it in production mode, for the iOS widget's runtime.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, getDependenciesOf) => {
  if (!options.dev) {
    tsx.require('./core/apiUrl.ts', __filename).parseReleaseApiUrl(apiUrl);
  }
  return getTransformOptions(entryPoints, options, getDependenciesOf);
};

module.exports = config;
