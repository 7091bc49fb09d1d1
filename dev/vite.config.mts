import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { createOcrPlugin } from './ocr/vitePlugin.mts';
import { createWorkletsPlugin } from './workletsPlugin.mts';

/** vite-plugin-rnw defines `global` as `window`, which does not exist in the OCR worker. */
const workerGlobalPlugin: Plugin = {
  name: 'worker-global',
  config: () => ({ define: { global: 'globalThis' } }),
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [
    createWorkletsPlugin(),
    rnw({ jsxImportSource: 'nativewind' }),
    workerGlobalPlugin,
    createOcrPlugin(),
  ],
  optimizeDeps: { rolldownOptions: { plugins: [createWorkletsPlugin()] } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  worker: { format: 'es' },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
});
