import { mergeEntries } from '../../dictionary/build/mergeEntries';
import { applyCues, applyLearnedWeights } from '../../dictionary/build/senseData';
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
    'engine/groupBy.ts',
  ],
  build: () => {
    const records = mergeEntries(readEdictEntries());
    applyCues(records);
    applyLearnedWeights(records);
    return writeDatabase(records, readKanjiEntries());
  },
});
