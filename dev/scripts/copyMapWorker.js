// maplibre-gl loads its worker by address, so the preview serves a copy of it.
const { cpSync } = require('node:fs');
const { dirname, join } = require('node:path');

const worker = 'maplibre-gl-worker.mjs';
const library = dirname(require.resolve('maplibre-gl/package.json'));
cpSync(join(library, 'dist', worker), join(__dirname, '../public/vendor', worker));
