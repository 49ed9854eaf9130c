import path from 'node:path';

import { mergeConfig, type UserConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import {
  getCacheDirectory,
  getLocalUrl,
  getOutputDirectory,
  HOST,
  PORTS,
} from '../instance.mjs';
import {
  REACT_NATIVE_WEB_OPTIONS,
  SHARED_VITE_CONFIG,
} from '../viteOptions.mjs';
import { createApiProxy } from './apiProxy.mts';

const root = path.resolve('dev/preview');

/** `vite` serves the development stack; `vite build` and `vite preview` serve the end-to-end tests. */
export default mergeConfig(SHARED_VITE_CONFIG, {
  root,
  base: '/preview/',
  clearScreen: false,
  cacheDir: getCacheDirectory('preview'),
  plugins: [rnw(REACT_NATIVE_WEB_OPTIONS)],
  server: {
    host: HOST,
    port: PORTS.preview,
    strictPort: true,
    proxy: createApiProxy(getLocalUrl(PORTS.api)),
  },
  build: {
    outDir: getOutputDirectory('preview-build'),
    emptyOutDir: true,
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
    },
  },
  preview: {
    port: PORTS.e2ePreview,
    proxy: createApiProxy(getLocalUrl(PORTS.e2eApi)),
  },
} satisfies UserConfig);
