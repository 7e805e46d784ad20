import { defineConfig } from 'vite';

// React Native libraries ship their browser variants as .web.* files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../../node_modules/.vite',
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
