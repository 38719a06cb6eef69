import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/** Returns `configuredUrl`. In development it defaults to the API on the computer that serves the bundle. */
export function getApiUrl(configuredUrl: string | undefined, isDevelopment: boolean): string {
  if (configuredUrl?.startsWith('https://')) return configuredUrl;
  if (isDevelopment && configuredUrl) return configuredUrl;

  const hostUri = Constants.expoConfig?.hostUri;
  if (isDevelopment && hostUri) {
    return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is ${configuredUrl}`);
}
