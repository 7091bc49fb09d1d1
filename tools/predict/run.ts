import { createInterface } from 'node:readline';
import { exitWithUsageError, selectByName } from '../commandLine';
import type { PredictTask } from './types';

const TASKS: Record<string, () => Promise<PredictTask>> = {
  readings: () => import('./tasks/readings'),
  senses: () => import('./tasks/senses'),
  layout: () => import('./tasks/layout'),
};

async function runPredictions(taskNames: string[]): Promise<void> {
  if (taskNames.length !== 1) {
    exitWithUsageError(`Usage: npm run -s predict -- ${Object.keys(TASKS).join('|')} < input.jsonl`);
  }
  const [loadTask] = selectByName(TASKS, taskNames);
  const predict = await (await loadTask()).createPredictor();

  let lineNumber = 0;
  for await (const rawLine of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    const line = rawLine.trim();
    if (line === '') {
      continue;
    }
    try {
      console.log(JSON.stringify(await predict(JSON.parse(line))));
    } catch (error) {
      console.error(`Input line ${lineNumber}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

runPredictions(process.argv.slice(2));
