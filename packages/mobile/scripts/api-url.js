// The server address of a phone build. Babel inlines it into index.js.

// An emulator or a phone reaches this through `adb reverse`.
const DEVELOPMENT_API_URL = 'http://localhost:3000';

/** Throws when `configuredUrl` is not allowed for the build type. */
function resolveApiUrl(configuredUrl, { isRelease }) {
  if (!configuredUrl && !isRelease) {
    return DEVELOPMENT_API_URL;
  }
  const allowedProtocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(configuredUrl) ? new URL(configuredUrl) : null;
  // Socket.IO would read a path as a namespace.
  if (
    url === null ||
    !allowedProtocols.includes(url.protocol) ||
    url.href !== `${url.origin}/`
  ) {
    throw new Error(
      `WARDLINE_API_URL must be an ${allowedProtocols.join(' or ')} URL without a path, ` +
        `such as https://alarm.example.com. Received "${configuredUrl ?? ''}".`
    );
  }
  return url.origin;
}

module.exports = { resolveApiUrl };
