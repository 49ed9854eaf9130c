// Vite settings that the preview and Storybook share. Paths are relative to the repository.
import path from 'node:path';

export const REACT_NATIVE_WEB_OPTIONS = {
  babel: { plugins: ['react-native-worklets/plugin'] },
  // Libraries ship compiled code, and running Babel on them would dominate the
  // build time. vite-plugin-rnw must still rewrite this one Reanimated file.
  exclude: /\/node_modules\/(?!react-native-reanimated\/.*\/webUtils)/,
};

export const SHARED_VITE_CONFIG = {
  resolve: { alias: { '@app': path.resolve('app') } },
  optimizeDeps: { rolldownOptions: { shimMissingExports: true } },
  build: { minify: false, reportCompressedSize: false },
};
