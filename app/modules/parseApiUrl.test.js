const { parseApiUrl } = require('./parseApiUrl');

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://API.example.com/ ', 'https://api.example.com'],
  ['https://api.example.com:8443', 'https://api.example.com:8443'],
])('parses %j as %j', (value, expected) => {
  expect(parseApiUrl(value)).toBe(expected);
});

test.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'http://localhost:8000',
  'https://',
  'https://api.example.com/v1',
  'https://user:password@api.example.com',
])('refuses %j', value => {
  expect(() => parseApiUrl(value)).toThrow('must be an HTTPS origin');
});
