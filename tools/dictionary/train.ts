import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exitWithUsageError } from '../commandLine';
import { readEdictEntries } from '../edrdg/edict';
import { readJsonLines } from '../jsonLines';
import { mergeEntries } from './build/mergeEntries';
import { applyCues, SENSES_DIRECTORY } from './build/senseData';
import { writeDatabase } from './build/writeDatabase';
import type { LabelledWord } from './labelledWord';
import { openDatabase } from './loadDictionary';
import { collectOccurrences } from './training/collectOccurrences';
import { trainKanaRows, trainSenseRows } from './training/trainTables';

const TABLE_HEADER = `# Written by \`npm run train:senses\`. Learned from the Tanaka Corpus (Tatoeba, CC BY 2.0 FR), which its
# contributors sense-tagged. Glosses are from EDICT (EDRDG, CC BY-SA).
# headword\treading\tglosses\tfeature=weight …`;

function writeTable(fileName: string, rows: string[]): void {
  writeFileSync(join(SENSES_DIRECTORY, fileName), `${[TABLE_HEADER, ...rows.sort()].join('\n')}\n`);
  console.error(`Wrote ${rows.length} rows to data/senses/${fileName}`);
}

async function trainTables(corpusPath: string | undefined): Promise<void> {
  if (corpusPath === undefined) {
    exitWithUsageError('Usage: npm run train:senses -- TRAIN.jsonl[.gz]');
  }
  const words = readJsonLines<LabelledWord>(corpusPath);
  const records = mergeEntries(readEdictEntries());
  applyCues(records);
  console.error(`Looking up ${words.length} labelled words…`);
  const occurrences = await collectOccurrences(
    words,
    records,
    await openDatabase(await writeDatabase(records, [])),
  );
  writeTable('weights.tsv', trainSenseRows(occurrences));
  writeTable('kana-weights.tsv', trainKanaRows(occurrences, records));
}

trainTables(process.argv[2]);
