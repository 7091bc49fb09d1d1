import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '..');
export const DATA_DIRECTORY = join(PROJECT_ROOT, 'data');
export const GENERATED_DIRECTORY = join(PROJECT_ROOT, 'generated');
/** Every file in this directory ships in the phone apps. */
const GENERATED_ASSETS_DIRECTORY = join(GENERATED_DIRECTORY, 'assets');
export const LEXICON_PATH = join(GENERATED_ASSETS_DIRECTORY, 'lexicon.bin');
export const DICTIONARY_PATH = join(GENERATED_ASSETS_DIRECTORY, 'dictionary.sqlite');
