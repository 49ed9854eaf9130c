import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { mergeConfig } from 'vite';

import { getCacheDirectory } from '../dev/instance.mjs';
import {
  REACT_NATIVE_WEB_OPTIONS,
  SHARED_VITE_CONFIG,
} from '../dev/viteOptions.mjs';

const config: StorybookConfig = {
  stories: ['../app/**/*.stories.tsx'],
  framework: {
    name: '@storybook/react-native-web-vite',
    options: { pluginReactOptions: REACT_NATIVE_WEB_OPTIONS },
  },
  staticDirs: [{ from: '../server/dev/seed/icons', to: '/category-icons' }],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: viteConfig =>
    mergeConfig(viteConfig, {
      ...SHARED_VITE_CONFIG,
      cacheDir: getCacheDirectory('storybook-vite'),
    }),
};

export default config;
