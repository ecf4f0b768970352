import { apiUrl } from './apiUrl';

function build(kind: 'debug' | 'release', setting: string) {
  jest.replaceProperty(globalThis, '__DEV__', kind === 'debug');
  process.env.EXPO_PUBLIC_API_URL = setting;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['debug', '', 'http://localhost:8080'],
  ['debug', 'http://192.0.2.1:8080/', 'http://192.0.2.1:8080'],
  ['release', ' https://register.example.com/ ', 'https://register.example.com'],
  ['release', 'https://example.com:8443/register//', 'https://example.com:8443/register'],
] as const)('a %s build given "%s" uses %s', (kind, setting, address) => {
  build(kind, setting);

  expect(apiUrl()).toBe(address);
});

test.each([
  ['release', ''],
  ['release', 'http://register.example.com'],
  ['release', 'http://localhost:8080'],
  ['release', 'https://'],
  ['release', 'https://example.com/?key=1'],
  ['debug', 'register.example.com'],
] as const)('a %s build refuses "%s" and names the setting', (kind, setting) => {
  build(kind, setting);

  expect(apiUrl).toThrow('EXPO_PUBLIC_API_URL must be');
});
