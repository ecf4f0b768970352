const LOCAL_SERVER = 'http://localhost:8080';

/**
 * The address in EXPO_PUBLIC_API_URL, with no trailing slash. The app, the bundler and the native projects all read
 * it here, so this file imports nothing.
 */
export function readApiSetting(build: 'debug' | 'release'): string {
  const setting = process.env.EXPO_PUBLIC_API_URL?.trim();
  const address = setting || LOCAL_SERVER;
  const isRelease = build === 'release';
  const allowed = isRelease ? /^https:\/\/[^\s/?#@]+[^\s?#@]*$/ : /^https?:\/\/[^\s/?#@]+[^\s?#@]*$/;
  if (!allowed.test(address)) {
    const expected = isRelease ? 'an HTTPS address in a release build' : 'an HTTP or HTTPS address';
    const found = setting ? `"${setting}"` : 'not set';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${expected}, such as https://register.example.com. It is ${found}.`);
  }
  return address.replace(/\/+$/, '');
}
