// Adds the service worker that lets the web export open without a connection.
import path from 'node:path';

import { generateSW } from 'workbox-build';

const dist = path.resolve(process.argv[2] ?? 'dist');

const { count, warnings } = await generateSW({
  globDirectory: dist,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, which is where Expo puts the fonts.
  globIgnores: ['**/*.map', 'metadata.json'],
  // Their names hold a hash. Kept under their own address, scripts are compiled
  // once at install, as a phone's are at build, and not at every start.
  dontCacheBustURLsMatching: /^_expo\//,
  maximumFileSizeToCacheInBytes: 30 * 1024 * 1024,
  swDest: path.join(dist, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|console)([/?]|$)/],
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files for offline use.`);
