import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { PROJECT_ROOT } from '../../../tools/paths';

export const SWIFT_MODULE_DIRECTORY = 'native/module/ios';
export const KOTLIN_MODULE_DIRECTORY = 'native/module/android/src/main/java/com/margelo/nitro/soegana';

export function resolvePath(path: string) {
  return resolve(PROJECT_ROOT, path);
}

/** Lists the files under `directory` recursively, sorted, with `directory` as their prefix. */
export function listFiles(directory: string, pathPattern = /./) {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .map(name => join(directory, name))
    .filter(
      path =>
        pathPattern.test(path) && !basename(path).startsWith('.') && statSync(resolvePath(path)).isFile(),
    )
    .sort();
}

export function readText(path: string) {
  return readFileSync(resolvePath(path), 'utf8');
}

export function readJson(path: string) {
  return JSON.parse(readText(path));
}

export function readPlist(path: string) {
  return plist.parse(readText(path));
}

/** Attribute names lose their namespace prefix: `android:name` becomes `name`. */
export function readXml(path: string) {
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }).parse(
    readText(path),
  );
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(path: string, pattern: RegExp) {
  return [...readText(path).matchAll(pattern)].map(match => match[1]);
}
