import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { PhonePlatform } from '../../src/services/system';
import { PROJECT_ROOT } from '../paths';
import { runReactNativeCli } from './reactNativeCli';
import { findUnshippedSources } from './unshippedSources';

const HERMESC_EXECUTABLES: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_EXECUTABLES[process.platform],
);

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

function assertOnlyShippedSources(sourceMapPath: string): void {
  const { sections }: IndexedSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unshippedSources = findUnshippedSources(sections.flatMap(section => section.map.sources));
  if (unshippedSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources:\n${unshippedSources.join('\n')}`);
  }
}

/** Runs the same Metro and hermesc steps as a release build in Xcode or Gradle. */
function buildBundle(platform: PhonePlatform): void {
  const outputDirectory = join(PROJECT_ROOT, 'dist', 'phone', platform);
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'main.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertOnlyShippedSources(sourceMapPath);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  const sizeInMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`Built ${relative(PROJECT_ROOT, bytecodePath)} (${sizeInMegabytes.toFixed(1)} MB)`);
}

buildBundle('android');
buildBundle('ios');
