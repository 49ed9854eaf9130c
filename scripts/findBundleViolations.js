const MAX_ANDROID_SIZE_BYTES = 4_200_000;
const FORBIDDEN_DIRECTORIES = ['dev/', 'app/testing/'];

/**
 * Returns one message for each rule that a release bundle breaks.
 * @param {{ platform: string, sizeBytes: number, sourcePaths: string[] }} bundle
 *   `sourcePaths` are relative to the project root.
 * @returns {string[]}
 */
function findBundleViolations({ platform, sizeBytes, sourcePaths }) {
  const violations = sourcePaths
    .filter(sourcePath =>
      FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
    )
    .map(sourcePath => `The ${platform} bundle contains ${sourcePath}.`);
  if (platform === 'android' && sizeBytes > MAX_ANDROID_SIZE_BYTES) {
    violations.push(
      `The android bundle has ${sizeBytes} bytes; the limit is ${MAX_ANDROID_SIZE_BYTES}.`,
    );
  }
  return violations;
}

module.exports = { findBundleViolations };
