import { getApiUrl } from './getApiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

it('uses the configured https URL in a release', () => {
  expect(getApiUrl('https://api.example.com', false)).toBe('https://api.example.com');
});

it.each([undefined, 'http://api.example.com'])('refuses the URL %s in a release', (url) => {
  expect(() => getApiUrl(url, false)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});

it('allows a cleartext URL in development', () => {
  expect(getApiUrl('http://10.0.2.2:4000', true)).toBe('http://10.0.2.2:4000');
});

it('defaults to the bundler’s host in development', () => {
  expect(getApiUrl(undefined, true)).toBe('http://192.168.1.20:3000');
});
