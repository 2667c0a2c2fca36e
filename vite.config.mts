import { defineConfig } from 'vite';

// Several drawing libraries ship their browser code as .web.js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: '/app/',
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../server/dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    // Libraries mark files 'use client', which means nothing outside server rendering.
    rolldownOptions: {
      onLog: (level, log, print) => log.code !== 'MODULE_LEVEL_DIRECTIVE' && print(level, log),
    },
  },
}));
