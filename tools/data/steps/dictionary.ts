import { mergeEntries } from '../../dictionary/mergeEntries';
import { writeDatabase } from '../../dictionary/writeDatabase';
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
    'engine/dictionary/database.ts',
    'engine/dictionary/records.ts',
    'engine/dictionary/tagLabels.ts',
    'engine/text/kana.ts',
    'tools/dictionary',
    'tools/edrdg',
  ],
  build: () => writeDatabase(mergeEntries(readEdictEntries()), readKanjiEntries()),
});
