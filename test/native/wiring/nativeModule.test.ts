import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';
import { createAnalyzer } from '../../../engine/analyzer/createAnalyzer';
import { LEXICON_PATH } from '../../../tools/paths';
import { BINDINGS_DIRECTORY, runNitrogen } from '../../../tools/phone/nitrogen';
import { runReactNativeCli } from '../../../tools/phone/reactNativeCli';
import {
  findCaptures,
  KOTLIN_MODULE_DIRECTORY,
  listFiles,
  readJson,
  readText,
  resolvePath,
  SWIFT_MODULE_DIRECTORY,
} from './projectFiles';

const SERVICES_PATH = 'native/createNativeServices.ts';
const { autolinking } = readJson('native/module/nitro.json');

function readDirectoryContents(directory: string) {
  return Object.fromEntries(listFiles(directory).map(path => [relative(directory, path), readText(path)]));
}

test('the committed bindings equal the output of `npm run generate:bindings`', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'soegana-bindings-'));
  try {
    runNitrogen(outputDirectory);
    expect(readDirectoryContents(BINDINGS_DIRECTORY)).toEqual(readDirectoryContents(outputDirectory));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});

test('no struct has an array field, which Xcode 26 cannot compile', () => {
  const structHeaders = listFiles(join(BINDINGS_DIRECTORY, 'shared'), /(?<!Spec)\.hpp$/);
  expect(structHeaders.map(path => basename(path))).toContain('DetectedLine.hpp');
  expect(structHeaders.filter(path => readText(path).includes('std::vector'))).toEqual([]);
});

test('the app creates exactly the hybrid objects that the module registers', () => {
  const createdNames = findCaptures(SERVICES_PATH, /createHybridObject<\w+>\('(\w+)'\)/g);
  expect(createdNames.sort()).toEqual(Object.keys(autolinking).sort());
});

describe.each([
  {
    platform: 'ios',
    sourceDirectory: SWIFT_MODULE_DIRECTORY,
    specDirectory: 'ios/swift',
    extension: 'swift',
    signaturePattern: /^ {2}(func .+ throws.*?|var \w+: \w+)(?: -> Void| \{ get \})?$/gm,
  },
  {
    platform: 'android',
    sourceDirectory: KOTLIN_MODULE_DIRECTORY,
    specDirectory: 'android/kotlin/com/margelo/nitro/soegana',
    extension: 'kt',
    signaturePattern: /^ {2}abstract (.+?)(?:: Unit)?$/gm,
  },
])('on $platform', ({ platform, sourceDirectory, specDirectory, extension, signaturePattern }) => {
  const classNames = Object.values(autolinking).flatMap(
    entry => entry[platform]?.implementationClassName ?? [],
  );

  test.each(classNames)('%s declares every generated signature', className => {
    const specPath = join(BINDINGS_DIRECTORY, specDirectory, `${className}Spec.${extension}`);
    const signatures = findCaptures(specPath, signaturePattern);
    const source = readText(join(sourceDirectory, `${className}.${extension}`));
    expect(signatures).not.toEqual([]);
    expect(signatures.filter(signature => !source.includes(signature))).toEqual([]);
  });
});

test('autolinking finds the module on both platforms', () => {
  const { dependencies } = JSON.parse(runReactNativeCli(['config']));
  expect(dependencies['soegana-native'].platforms).toMatchObject({
    ios: { podspecPath: resolvePath('native/module/SoeganaNative.podspec') },
    android: { packageImportPath: 'import com.margelo.nitro.soegana.SoeganaNativePackage;' },
  });
});

test('the app opens exactly the generated assets', () => {
  const openedNames = findCaptures(SERVICES_PATH, /_FILE_NAME = '(.+)'/g);
  expect(openedNames.sort()).toEqual(listFiles('generated/assets').map(path => basename(path)));
});

test('analysis does not modify the lexicon, which phones map read-only', () => {
  const originalBytes = readFileSync(LEXICON_PATH);
  const mappedBytes = new Uint8Array(originalBytes);
  const analyzer = createAnalyzer(mappedBytes.buffer);
  analyzer.analyze('昨日、友達と2人で市場へ行った。ｶﾚｰは辛かった😀');
  analyzer.scoreText('刺身定食');
  expect(originalBytes.equals(mappedBytes)).toBe(true);
});
