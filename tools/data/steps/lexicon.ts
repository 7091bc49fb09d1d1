import { join } from 'node:path';
import { KANJIDIC_PATH } from '../../edrdg/kanjidic';
import { createLexiconCompiler } from '../../lexicon/compileLexicon';
import { IPADIC_PACKAGE_DIRECTORY } from '../../lexicon/ipadic';
import { readContextModel, readCostWeights } from '../../lexicon/modelFiles';
import { buildVocabulary } from '../../lexicon/vocabulary';
import { LEXICON_PATH } from '../../paths';
import { buildIfStale } from '../buildIfStale';

buildIfStale({
  outputPath: LEXICON_PATH,
  inputPaths: [
    'data/edrdg',
    'data/lexicon',
    'data/readings',
    'engine/analyzer',
    'engine/dictionary/conjugation/baseVerbs.ts',
    'engine/furigana/alignReading.ts',
    'engine/groupBy.ts',
    'engine/readings/attachment.ts',
    'engine/readings/contextFeatures.ts',
    'engine/readings/contextModel.ts',
    'engine/readings/nativeNouns.ts',
    'engine/text',
    'engine/token.ts',
    'tools/edrdg',
    'tools/lexicon',
    join(IPADIC_PACKAGE_DIRECTORY, 'package.json'),
    KANJIDIC_PATH,
  ],
  build: () => createLexiconCompiler(buildVocabulary())(readCostWeights(), readContextModel()),
});
