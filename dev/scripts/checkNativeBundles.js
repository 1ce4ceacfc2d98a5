// Exports the iOS and Android bundles, and fails when one is too large or has a file from a dev or test directory.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_MB = 9;
const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const NON_PRODUCT_PATH_PATTERN = /(^|\/)(dev|e2e|tests?)\/|\.test\.jsx?$/;

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', ...platformArguments, ...bytecodeArguments],
    { cwd: MOBILE_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'inherit' },
  );
}

function checkBundle(platform) {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  const projectPaths = readOutputJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  if (!projectPaths.some((source) => source.endsWith('app/App.jsx'))) {
    throw new Error(`the source map of platform=${platform} does not list app/App.jsx`);
  }
  const nonProductPaths = projectPaths.filter((source) => NON_PRODUCT_PATH_PATTERN.test(source));
  if (nonProductPaths.length > 0) {
    throw new Error(`the bundle of platform=${platform} contains ${nonProductPaths.join(', ')}`);
  }
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  if (sizeMb > MAX_BUNDLE_MB) {
    throw new Error(`the bundle of platform=${platform} is ${sizeMb} MB; the limit is ${MAX_BUNDLE_MB} MB`);
  }
  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB, ${projectPaths.length} project files, none from a dev or test directory`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
