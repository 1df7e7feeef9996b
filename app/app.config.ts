import type { ConfigContext } from 'expo/config';

/** Passes app.json through, and stops a production build that would have no server address. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (!/^https?:\/\//.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to the server address, such as https://api.example.com',
    );
  }
  return config;
}
