// Builds both release bundles into output/bundles, compiles them with hermesc and checks them.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { findBundleViolations } from './findBundleViolations.js';

const OUTPUT_DIRECTORY = 'output/bundles';
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// These bundles are checked and never installed, so a reserved example host is enough.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com';

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Metro's cache key ignores babel.config.js. Gradle and Xcode reset the cache too.
      '--reset-cache',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL } },
  );
}

function compileBundle(bundlePath, bytecodePath) {
  execFileSync(
    path.join(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function readSourcePaths(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of ['android', 'ios']) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const bytecodePath = path.join(directory, 'index.hbc');
  fs.mkdirSync(directory, { recursive: true });

  buildBundle(platform, bundlePath);
  compileBundle(bundlePath, bytecodePath);

  const sizeBytes = fs.statSync(bundlePath).size;
  console.log(
    `${platform}: ${sizeBytes} bytes of JavaScript, ${fs.statSync(bytecodePath).size} bytes of bytecode`,
  );
  const sourcePaths = readSourcePaths(bundlePath);
  const violations = findBundleViolations({ platform, sizeBytes, sourcePaths });
  for (const violation of violations) {
    console.error(violation);
    process.exitCode = 1;
  }
}
