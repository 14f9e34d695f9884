const { transform } = require('esbuild');

/**
 * Metro's own minifier takes as long as all the rest of a browser build. This one makes no source
 * map. Give it no `target`: each module would then declare global helpers that clash with others'.
 */
module.exports = async ({ code }) => ({ code: (await transform(code, { minify: true })).code });
