// Adds the service worker and the precompressed files to Expo's web export.
//   node scripts/finish-website.mjs [directory]
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const DEFAULT_OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|webmanifest|ttf|ico)$/;

const outputDirectory = path.resolve(process.argv[2] ?? DEFAULT_OUTPUT_DIRECTORY);

async function compressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const { warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*.{html,js,css,webmanifest,ttf,woff2,png,ico}'],
  // The default ignores node_modules, which is part of the exported fonts' paths.
  globIgnores: [],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 5_000_000,
  swDest: path.join(outputDirectory, 'sw.js'),
  importScripts: ['notification-click.js'],
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  cleanupOutdatedCaches: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

const fileNames = await readdir(outputDirectory, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
    .map((fileName) => compressFile(path.join(outputDirectory, fileName))),
);
