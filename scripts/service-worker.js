// Adds the service worker to a built web version.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, parse, sep } from 'node:path';
import { generateSW } from 'workbox-build';

// Only the app's own addresses get its page: the API and the check-in page must always reach the server.
function appAddresses(routesFolder) {
  const starts = readdirSync(routesFolder, { recursive: true })
    .map((file) => file.split(sep).find((part) => !part.startsWith('(')) ?? '')
    .map((part) => parse(part).name)
    .filter((name) => /^[a-z]/.test(name) && name !== 'index');
  return new RegExp(`^/(?:(?:${[...new Set(starts)].join('|')})(?:/.*)?)?(?:\\?.*)?$`);
}

export async function addServiceWorker(output, routesFolder) {
  // Not in public/index.html, since the development server has no worker to register.
  const page = join(output, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', '<script src="/register-sw.js" async></script>$&'));

  await generateSW({
    swDest: join(output, 'sw.js'),
    globDirectory: output,
    globPatterns: ['**/*.{html,js,css,ttf}'],
    // The fonts lie under assets/node_modules, which Workbox would skip.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [appAddresses(routesFolder)],
    // A new build takes over without waiting for tabs to close, and shows at the next opening.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
}
