// CommonJS, because metro.config.js applies the same rule at build time.

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z0-9.-]+(:[0-9]+)?$/;

/**
 * Returns the HTTPS origin in `value` without a trailing slash, or throws.
 * @param {string | undefined} value
 * @returns {string}
 */
function parseApiUrl(value) {
  const origin = (value ?? '').trim().toLowerCase().replace(/\/$/, '');
  if (!HTTPS_ORIGIN_PATTERN.test(origin)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS origin such as https://api.example.com, but is ${JSON.stringify(value)}.`,
    );
  }
  return origin;
}

module.exports = { parseApiUrl };
