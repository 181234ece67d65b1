// Checks the output of `expo export`: one Hermes bundle per platform, with its styles, within the
// size limit and without development code.
const fs = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTE_COUNT = 6_500_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE =
  /^\/?(dev|tests|benchmarks)\/|node_modules\/(react-native-web|modern-screenshot|idb-keyval)\//;

const outputDirectory = path.resolve(__dirname, '../dist');
const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const bundle = fs.readFileSync(bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

  if (bundle.subarray(0, 8).toString('hex') !== HERMES_MAGIC_HEX) {
    throw new Error(`The ${platform} bundle is not Hermes bytecode`);
  }
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /App.tsx`);
  }
  if (!bundle.includes('--surfaceRaised')) {
    throw new Error(`The ${platform} bundle lacks the compiled NativeWind rules`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (bundle.length > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bundle has ${bundle.length} bytes, over ${MAX_BUNDLE_BYTE_COUNT}`,
    );
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, no development code`);
}
