import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { GENERATED_DIRECTORY, LEXICON_PATH } from '../paths';
import { buildIfStale } from './buildIfStale';
import { computeContentHash } from './contentHash';

const STEPS_DIRECTORY = join(__dirname, 'steps');
const ANALYZER_INPUT_PATHS = [LEXICON_PATH, 'engine', 'data/numbers'];

async function runStep(fileName: string): Promise<void> {
  const [exitCode] = await once(fork(join(STEPS_DIRECTORY, fileName)), 'exit');
  if (exitCode !== 0) {
    throw new Error(`Data step ${fileName} exited with code ${exitCode}`);
  }
}

async function buildData(): Promise<void> {
  await Promise.all(readdirSync(STEPS_DIRECTORY).map(runStep));
  await buildIfStale({
    outputPath: join(GENERATED_DIRECTORY, 'versions.json'),
    inputPaths: ANALYZER_INPUT_PATHS,
    build: () =>
      JSON.stringify({ analyzer: computeContentHash(ANALYZER_INPUT_PATHS) }),
  });
}

buildData();
