import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Insulin Patch Companion',
  slug: 'insulin-patch-companion',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
};

export default config;
