import { transformSync } from '@babel/core';

function transform(source: string, envName: string, apiUrl?: string) {
  jest.replaceProperty(process, 'env', { ...process.env, AMBITUS_API_URL: apiUrl });
  const plugins = [require.resolve('./inlineApiUrl.js')];
  return transformSync(source, { configFile: false, envName, plugins })?.code;
}

const SOURCE = 'connect(__RELEASE_API_URL__);';

afterEach(() => jest.restoreAllMocks());

it('inlines the URL in a release bundle', () => {
  expect(transform(SOURCE, 'production', 'https://example.com:8443/api')).toBe(
    'connect("https://example.com:8443/api");',
  );
});

it('removes a trailing slash', () => {
  expect(transform(SOURCE, 'production', 'https://example.com/')).toBe(
    'connect("https://example.com");',
  );
});

it('fails a release bundle when the variable is not set', () => {
  expect(() => transform(SOURCE, 'production')).toThrow(/AMBITUS_API_URL .* is not set/);
});

it.each([
  'http://example.com',
  'example.com',
  'https://user:password@example.com',
  'https://example.com?version=1',
  'https://example.com#api',
])('fails a release bundle for %s', apiUrl => {
  expect(() => transform(SOURCE, 'production', apiUrl)).toThrow(`but it is "${apiUrl}"`);
});

it('needs no URL for a debug bundle', () => {
  expect(transform(SOURCE, 'development')).toBe(SOURCE);
});

it('needs no URL for a file without the placeholder', () => {
  expect(transform('connect();', 'production')).toBe('connect();');
});
