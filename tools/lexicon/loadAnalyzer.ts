import { readFileSync } from 'node:fs';
import { createAnalyzer } from '../../engine/analyzer/createAnalyzer';
import type { LoadedAnalyzer } from '../../engine/analyzer/types';
import { LEXICON_PATH } from '../paths';

export function loadAnalyzer(lexiconPath: string = LEXICON_PATH): LoadedAnalyzer {
  // A file of this size gets its own ArrayBuffer instead of a slice of Node's pool.
  return createAnalyzer(readFileSync(lexiconPath).buffer as ArrayBuffer);
}
