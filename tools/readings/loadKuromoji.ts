import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../paths';

export const KUROMOJI_DICTIONARY_DIRECTORY = join(PROJECT_ROOT, 'node_modules', 'kuromoji', 'dict');

/** Loads the baseline analyzer that accuracy and speed are compared with. */
export function loadKuromoji(dicPath: string): Promise<Tokenizer<IpadicFeatures>> {
  return new Promise((resolve, reject) => {
    kuromoji.builder({ dicPath }).build((error, tokenizer) => (error ? reject(error) : resolve(tokenizer)));
  });
}
