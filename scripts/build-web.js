// Builds the web version into WEB_DIR (dist/web), unless what is there was built from the same sources.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const SOURCES =
  `app assets components config constants domain hooks locales public screens scripts services stores utils
  app.config.js babel.config.cjs metro.config.cjs package.json`.split(/\s+/);

const root = resolve(import.meta.dirname, '..');
const output = resolve(root, process.env.WEB_DIR ?? 'dist/web');
const stampFile = join(output, '.sources');

const filesUnder = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];

function hashSources() {
  const hash = createHash('sha256');
  const files = SOURCES.map((name) => join(root, name))
    .filter(existsSync)
    .flatMap(filesUnder);
  for (const file of files) hash.update(file.slice(root.length)).update(readFileSync(file));
  return hash.digest('hex');
}

function exportWeb() {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, 'export', '--platform', 'web', '--output-dir', output], {
    cwd: root,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // `npm pack` runs this, and its standard output is the package's name.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

async function precompress(file) {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content));
}

const stamp = hashSources();
if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
  exportWeb();
  // Loaded only now: Workbox is slow to load, and most starts build nothing.
  const { addServiceWorker } = await import('./service-worker.js');
  await addServiceWorker(output, join(root, 'app'));
  await Promise.all(
    filesUnder(output)
      .filter((file) => /\.(html|js|css|ttf)$/.test(file))
      .map(precompress),
  );
  writeFileSync(stampFile, stamp);
}
