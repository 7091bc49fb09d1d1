import { basename, dirname, join } from 'node:path';
import { LEXICON_PATH } from '../../../tools/paths';
import { findCaptures, listFiles, readJson, readXml } from './projectFiles';

const APP_GRADLE_PATH = 'android/app/build.gradle';
const ASSETS_GRADLE_PATH = 'android/app/bundled-assets.gradle';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');

/** Lists resources as `type/name`, whether they are files or entries of a values file. */
function listResourceNames() {
  return listFiles(RESOURCE_DIRECTORY).flatMap(path => {
    const [, type, name] = path.match(/res[\\/]([a-z]+).*[\\/](\w+)\.\w+$/);
    if (type !== 'values') {
      return `${type}/${name}`;
    }
    return ['color', 'string', 'style'].flatMap(tag =>
      findCaptures(path, new RegExp(`<${tag} name="(\\w+)"`, 'g')).map(entryName => `${tag}/${entryName}`),
    );
  });
}

/** Node 20's `path.matchesGlob` is experimental. */
function matchesGlob(path: string, glob: string) {
  const wildcardPatterns = { '**/': '(.+/)?', '*': '[^/]*', '.': '\\.' };
  return new RegExp(`^${glob.replace(/\*\*\/|[*.]/g, token => wildcardPatterns[token])}$`).test(path);
}

test('the application id is app.soegana', () => {
  expect(findCaptures(APP_GRADLE_PATH, /applicationId "(.+)"/g)).toEqual(['app.soegana']);
});

test('the version equals the package version', () => {
  expect(findCaptures(APP_GRADLE_PATH, /versionName "(.+)"/g)).toEqual([readJson('package.json').version]);
});

test('the release build is never signed with the debug key', () => {
  expect(findCaptures(APP_GRADLE_PATH, /release \{\s+signingConfig = (.+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

test('the generated assets and the fonts are packaged', () => {
  expect(findCaptures(APP_GRADLE_PATH, /apply from: "(.+)"/g)).toContain(basename(ASSETS_GRADLE_PATH));
  expect(findCaptures(ASSETS_GRADLE_PATH, /from[ (]new File\(repositoryRoot, "(.+?)"/g)).toEqual([
    'generated/assets',
    'assets/fonts',
  ]);
});

test('the lexicon is stored uncompressed, so that it can be memory-mapped', () => {
  expect(findCaptures(ASSETS_GRADLE_PATH, /noCompress\.add\("(.+)"\)/g)).toEqual([basename(LEXICON_PATH)]);
});

test('every imported JSON or CSS file is an input of the bundle task', () => {
  const sourcePaths = ['engine', 'native', 'src'].flatMap(directory => listFiles(directory, /\.tsx?$/));
  const importedPaths = ['App.tsx', 'index.js', ...sourcePaths].flatMap(path =>
    findCaptures(path, /^import .*'(\..+\.(?:json|css))';$/gm).map(specifier =>
      join(dirname(path), specifier),
    ),
  );
  const inputGlobs = findCaptures(ASSETS_GRADLE_PATH, /include "(.+)"/g);
  expect(importedPaths).toContain(join('generated', 'versions.json'));
  expect(importedPaths.filter(path => !inputGlobs.some(glob => matchesGlob(path, glob)))).toEqual([]);
});

test('every referenced resource exists', () => {
  const definedNames = listResourceNames();
  // The abc_ resources belong to AppCompat.
  const referencedNames = listFiles('android/app/src/main', /\.xml$/).flatMap(path =>
    findCaptures(path, /@([a-z]+\/(?!abc_)\w+)/g),
  );
  expect(referencedNames).toContain('style/BootTheme');
  expect(referencedNames.filter(name => !definedNames.includes(name))).toEqual([]);
});

test('the app requests the camera and network permissions only', () => {
  expect(manifest['uses-permission'].map(permission => permission.name).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
  ]);
});

test('the app installs on a device without a camera', () => {
  expect(manifest['uses-feature']).toContainEqual({ name: 'android.hardware.camera', required: 'false' });
});

test('speech engines are visible to the app', () => {
  expect(manifest.queries.intent.action.name).toBe('android.intent.action.TTS_SERVICE');
});

test("ML Kit's metrics upload components are removed", () => {
  const removedNames = [manifest.application.service, manifest.application.receiver]
    .flat()
    .filter(component => component.node === 'remove')
    .map(component => component.name);
  expect(removedNames).toEqual([
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ]);
});

test('backups are disabled', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', section => {
  const rules = readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`)['data-extraction-rules'];
  const expectedExclusions = ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
    domain,
    path: '.',
  }));
  expect(rules[section]).toEqual({ exclude: expect.arrayContaining(expectedExclusions) });
});
