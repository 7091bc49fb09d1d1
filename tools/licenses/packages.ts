import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from '../paths';

/** Indirect dependencies that appear in the source map of a release bundle. */
const BUNDLED_INDIRECT_DEPENDENCIES = [
  '@react-native/asset-utils',
  '@react-native/js-polyfills',
  '@react-native/normalize-colors',
  '@react-native/virtualized-lists',
  '@react-navigation/core',
  '@react-navigation/elements',
  '@react-navigation/routers',
  'base64-js',
  'color',
  'color-convert',
  'color-name',
  'color-string',
  'escape-string-regexp',
  'fast-deep-equal',
  'invariant',
  'is-arrayish',
  'memoize-one',
  'metro-runtime',
  'nanoid',
  'nitro-core',
  'nullthrows',
  'promise',
  'react-freeze',
  'react-is',
  'react-native-css-interop',
  'react-native-is-edge-to-edge',
  'regenerator-runtime',
  'scheduler',
  'simple-swizzle',
  'stacktrace-parser',
  'use-latest-callback',
  'warn-once',
  'whatwg-fetch',
];

interface PackageManifest {
  license: string;
  author?: string | { name: string };
}

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

/** For a package that is published without its license file. */
function readStandardLicense(name: string, { license, author }: PackageManifest): string {
  const holder = (typeof author === 'object' ? author.name : author) ?? `the ${name} authors`;
  return `Copyright (c) ${holder}\n\n${readFileSync(join(PROJECT_ROOT, `assets/licenses/${license}.txt`), 'utf8')}`;
}

function readPackageLicense(name: string): PackageLicense {
  const directory = join(PROJECT_ROOT, 'node_modules', name);
  const manifest: PackageManifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readFileSync(join(directory, fileName), 'utf8')
    : readStandardLicense(name, manifest);
  return { name, license: manifest.license, text };
}

export function listPackageLicenses(): PackageLicense[] {
  return [...Object.keys(dependencies), ...BUNDLED_INDIRECT_DEPENDENCIES].sort().map(readPackageLicense);
}
