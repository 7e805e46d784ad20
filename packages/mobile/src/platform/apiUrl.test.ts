const { resolveApiUrl } = jest.requireActual('../../scripts/api-url');

it('defaults to the dev server in a debug build', () => {
  expect(resolveApiUrl(undefined, { isRelease: false })).toBe(
    'http://localhost:3000'
  );
});

it('normalises case, spaces and a trailing slash', () => {
  expect(
    resolveApiUrl(' HTTPS://Alarm.example.com/ ', { isRelease: true })
  ).toBe('https://alarm.example.com');
});

it.each([
  ['a missing URL', undefined],
  ['plain HTTP', 'http://alarm.example.com'],
  ['a host without a scheme', 'alarm.example.com'],
  ['a path', 'https://example.com/alarm'],
])('rejects %s in a release build', (_title, url) => {
  expect(() => resolveApiUrl(url, { isRelease: true })).toThrow(
    'WARDLINE_API_URL'
  );
});
