// Expo compiles only this file, so importing another TypeScript file needs a loader.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_ID, createConfig } from '../app.config';

const base = createConfig({
  appDirectory: '..',
  appId: `${APP_ID}.dev`,
  allowsLocalHttp: true,
});

const config: ExpoConfig = {
  ...base,
  name: 'SayGist Dev',
  slug: 'saygist-dev',
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...base.ios,
    infoPlist: {
      ...base.ios?.infoPlist,
      NSLocalNetworkUsageDescription: 'SayGist Dev connects to the servers on your computer.',
    },
  },
  web: {
    name: 'SayGist',
    bundler: 'metro',
    output: 'single',
    favicon: '../assets/images/favicon.png',
  },
  plugins: [...(base.plugins ?? []), 'expo-dev-client'],
};

export default config;
