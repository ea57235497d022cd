import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin';

/** Libraries ship their browser code as `.web` files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const LIBRARY_OPTIONS = {
  // React Native libraries publish JSX in .js files, and import native-only names that they never use in a browser.
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

/** Serves Vite's `createServer`, `build` and `preview`. The app calls `/api`, which is proxied to `apiUrl`. */
export function createPreviewConfig({ apiUrl }: { apiUrl: string }): InlineConfig {
  return {
    configFile: false,
    root: import.meta.dirname,
    // CanvasKit's unused Node branch would cause two warnings on every start.
    logLevel: 'error',
    plugins: [react(), createWorkletsPlugin()],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { ...LIBRARY_OPTIONS, resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
    },
    build: { rolldownOptions: LIBRARY_OPTIONS, reportCompressedSize: false },
    server: { proxy: { '/api': { target: apiUrl, ws: true, rewrite: (path) => path.replace(/^\/api/, '') } } },
  };
}
