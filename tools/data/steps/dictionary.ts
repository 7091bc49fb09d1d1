import { mergeEntries } from '../../dictionary/build/mergeEntries';
import { applySenseData } from '../../dictionary/build/senseData';
import { writeDatabase } from '../../dictionary/build/writeDatabase';
import { readEdictEntries } from '../../edrdg/edict';
import { KANJIDIC_PATH, readKanjiEntries } from '../../edrdg/kanjidic';
import { DICTIONARY_PATH } from '../../paths';
import { buildIfStale } from '../buildIfStale';

buildIfStale({
  outputPath: DICTIONARY_PATH,
  inputPaths: [
    __filename,
    KANJIDIC_PATH,
    'data/edrdg',
    'data/senses',
    'engine/dictionary/database.ts',
    'engine/dictionary/records.ts',
    'engine/dictionary/tagLabels.ts',
    'engine/text/kana.ts',
    'tools/dictionary/build',
    'tools/edrdg',
  ],
  build: () => {
    const records = mergeEntries(readEdictEntries());
    for (const [spelling, reading, glossKey] of applySenseData(records)) {
      console.error(`data/senses: EDICT has no sense "${glossKey}" for ${spelling} [${reading}]; row ignored`);
    }
    return writeDatabase(records, readKanjiEntries());
  },
});
