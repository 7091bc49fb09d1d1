import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { GENERATED_DIRECTORY } from '../paths';
import { computeContentHash } from './contentHash';

const STAMP_DIRECTORY = join(GENERATED_DIRECTORY, 'stamps');

interface BuildStep {
  outputPath: string;
  /** Files and directories, relative to the project root, whose contents determine the output. */
  inputPaths: string[];
  build(): Uint8Array | string | Promise<Uint8Array | string>;
}

/** Progress goes to standard error, because `predict` reserves standard output for results. */
export async function buildIfStale(step: BuildStep): Promise<void> {
  const outputName = basename(step.outputPath);
  const stampPath = join(STAMP_DIRECTORY, outputName);
  const inputHash = computeContentHash(step.inputPaths);
  if (existsSync(step.outputPath) && existsSync(stampPath) && readFileSync(stampPath, 'utf8') === inputHash) {
    return;
  }

  console.error(`Building ${outputName}…`);
  const startTime = Date.now();
  const contents = await step.build();
  mkdirSync(dirname(step.outputPath), { recursive: true });
  mkdirSync(STAMP_DIRECTORY, { recursive: true });
  // The rename is atomic, so an interrupted build never leaves a truncated output.
  const temporaryPath = `${stampPath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, step.outputPath);
  writeFileSync(stampPath, inputHash);
  console.error(`Built ${outputName} in ${((Date.now() - startTime) / 1000).toFixed(1)} s`);
}
