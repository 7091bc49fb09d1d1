import { defineConfig, type WxtViteConfig } from 'wxt';
import { EXTENSION_OUTPUT_DIRECTORY } from '../tools/extension/paths';
import { listPackageAssets } from '../tools/extension/packageAssets';
import { createManifest } from './manifest';

function escapeNonAscii(code: string): string {
  return code.replace(/[\u0080-\uffff]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

/** Safari may decode scripts as Latin-1. esbuild's `charset: 'ascii'` misses regular expressions. */
const ASCII_OUTPUT_PLUGIN: NonNullable<WxtViteConfig['plugins']>[number] = {
  name: 'ascii-output',
  generateBundle(_options, bundle) {
    for (const output of Object.values(bundle)) {
      if (output.type === 'chunk') {
        output.code = escapeNonAscii(output.code);
      }
    }
  },
};

export default defineConfig({
  outDir: EXTENSION_OUTPUT_DIRECTORY,
  manifestVersion: 3,
  imports: false,
  manifest: ({ browser }) => createManifest(browser),
  vite: () => ({ plugins: [ASCII_OUTPUT_PLUGIN], build: { modulePreload: false } }),
  hooks: {
    'prepare:publicPaths': (_wxt, paths) => {
      paths.push('lexicon.bin');
    },
    'build:publicAssets': async (_wxt, files) => {
      files.push(...(await listPackageAssets()));
    },
    'build:manifestGenerated': (wxt, manifest) => {
      if (wxt.config.browser === 'safari') {
        // iOS can fail to restart a service worker after the screen locks; an event page restarts.
        Object.assign(manifest, { background: { scripts: ['background.js'], persistent: false } });
      }
    },
  },
});
