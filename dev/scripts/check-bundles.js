// Exports the iOS and Android bundles, and fails if one is too large or contains a file from dev/.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;

function exportBundles() {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync('expo', args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
}

function readJson(fileName) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const { size } = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle));
  const devSources = sources.filter((source) => /^\/?dev\//.test(source));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.some((source) => /^\/?App\.tsx$/.test(source)))
    throw new Error(`The ${platform} source map does not list App.tsx relative to the root.`);
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
