const fs = require('node:fs');
const path = require('node:path');
const { createMetroConfig } = require('../createMetroConfig');

// maplibre-gl loads its worker by URL, so the file is served from public/.
fs.copyFileSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

module.exports = createMetroConfig(__dirname);
