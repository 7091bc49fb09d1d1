import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { adaptIpadic } from '../../lexicon/adaptIpadic';
import { compileLexicon, serializeLexicon } from '../../lexicon/compileLexicon';
import { readIpadic } from '../../lexicon/ipadic';
import { DATA_DIRECTORY, LEXICON_PATH } from '../../paths';
import { buildIfStale } from '../buildIfStale';

buildIfStale({
  outputPath: LEXICON_PATH,
  inputPaths: ['data/lexicon', 'tools/lexicon', 'engine/analyzer/lexiconFormat.ts'],
  build() {
    const source = adaptIpadic(readIpadic());
    for (const line of readFileSync(join(DATA_DIRECTORY, 'lexicon', 'corrections.tsv'), 'utf8').split('\n')) {
      const [surface, reading, correctedReading] = line.split('\t');
      for (const row of source.rows.filter(other => other.surface === surface && other.reading === reading)) {
        row.reading = correctedReading;
      }
    }
    return serializeLexicon(compileLexicon(source));
  },
});
