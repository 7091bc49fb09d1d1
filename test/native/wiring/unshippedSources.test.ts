import { normalize } from 'node:path';
import { findUnshippedSources } from '../../../tools/phone/unshippedSources';
import { resolvePath } from './projectFiles';

test('the bundle check reports sources from dev, test and tools', () => {
  const paths = ['dev/samples/texts.ts', 'test/stand-ins/analyzer.ts', 'tools/paths.ts'];
  expect(findUnshippedSources(paths.map(resolvePath))).toEqual(paths.map(normalize));
});

test('the bundle check accepts app sources and library directories of the same names', () => {
  const paths = ['index.js', 'src/theme/tokens.ts', 'node_modules/library/dev/index.js'];
  expect(findUnshippedSources(paths.map(resolvePath))).toEqual([]);
});
