import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const APP_SOURCE = /^(?!.*node_modules).*[\\/]src[\\/].*\.tsx?$/;
const LIBRARY_SOURCE =
  /node_modules[\\/](react-native-(reanimated|gesture-handler|worklets)|@gorhom)[\\/].*\.js$/;
/** Babel is slow, so it only runs on files that can contain a worklet. */
const WORKLET_MARKER = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/** Applies the Babel plugin that Metro applies through `babel.config.js`. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARY_SOURCE], code: WORKLET_MARKER },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
