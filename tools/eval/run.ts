import { resolve } from 'node:path';
import { exitWithUsageError, selectByName } from '../commandLine';

interface Report {
  printReport(dataDirectory: string): void | Promise<void>;
}

const REPORTS: Record<string, () => Promise<Report>> = {
  readings: () => import('./reports/readings'),
  senses: () => import('./reports/senses'),
  layout: () => import('./reports/layout'),
};

async function printReports([dataDirectory, ...reportNames]: string[]): Promise<void> {
  if (dataDirectory === undefined) {
    exitWithUsageError(`Usage: npm run eval -- DIRECTORY [${Object.keys(REPORTS).join('|')}]`);
  }
  for (const loadReport of selectByName(REPORTS, reportNames)) {
    await (await loadReport()).printReport(resolve(dataDirectory));
  }
}

printReports(process.argv.slice(2));
