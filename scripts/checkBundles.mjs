// Exports both phone bundles, and checks their size and that they hold no development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExpo } from './runExpo.mjs';

const MAX_BYTECODE_BYTES = 5_000_000;
const EXPECTED_FONT_COUNT = 6;
const FORBIDDEN_SOURCE =
  /^\/?(dev|test|e2e|bench|data)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

const outputDirectory = createTemporaryDirectory();
// With source maps the debug information moves out of the bytecode, as in a release build.
runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);
const { fileMetadata } = JSON.parse(
  readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = path.join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc')) ?? '',
  );
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  /** @type {{ ext: string }[]} */
  const assets = fileMetadata[platform].assets;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules, ${fontCount} fonts`,
  );

  assert(
    sources.includes('/src/platform/index.ts'),
    `The ${platform} source map does not list /src/platform/index.ts`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert(size < MAX_BYTECODE_BYTES, `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  assert.equal(fontCount, EXPECTED_FONT_COUNT);
}
