const PLACEHOLDER = '__RELEASE_API_URL__';

/** Returns `value` without a trailing slash. Throws unless it is a plain HTTPS base URL. */
function parseApiUrl(value = '') {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      'A release build needs AMBITUS_API_URL to be an https:// URL without credentials, query or ' +
        `fragment, but it is ${value === '' ? 'not set' : `"${value}"`}. See docs/release.md.`,
    );
  }
  return url.href.replace(/\/+$/, '');
}

/**
 * Babel plugin that replaces PLACEHOLDER with AMBITUS_API_URL in release bundles. The variable is
 * not part of Metro's cache key; Xcode and Gradle both bundle with --reset-cache.
 */
module.exports = function inlineApiUrl(api) {
  const isRelease = api.env('production');
  return {
    name: 'inline-api-url',
    visitor: {
      ReferencedIdentifier(path) {
        if (isRelease && path.node.name === PLACEHOLDER) {
          path.replaceWith(api.types.stringLiteral(parseApiUrl(process.env.AMBITUS_API_URL)));
        }
      },
    },
  };
};
