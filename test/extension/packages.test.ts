import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { BROWSER_NAMES, getPackageDirectory } from '../../tools/extension/paths';

function readPackageFile(browserName, path: string) {
  return readFileSync(join(getPackageDirectory(browserName), path), 'utf8');
}

function readManifest(browserName) {
  return JSON.parse(readPackageFile(browserName, 'manifest.json'));
}

describe.each(BROWSER_NAMES)('the %s package', browserName => {
  const directory = getPackageDirectory(browserName);
  const manifest = readManifest(browserName);

  test('has the app’s name and version', () => {
    expect(manifest).toMatchObject({ manifest_version: 3, name: 'Soegana', version });
  });

  test('contains the lexicon and every file that its manifest names', () => {
    const paths = [
      'lexicon.bin',
      manifest.action.default_popup,
      ...(manifest.background.scripts ?? [manifest.background.service_worker]),
      ...manifest.content_scripts.flatMap(({ js, css = [] }) => [...js, ...css]),
      ...Object.values(manifest.icons),
    ];
    expect(paths.filter(path => !existsSync(join(directory, path)))).toEqual([]);
  });

  test('asks only for the permissions that it uses', () => {
    expect(manifest.permissions).toEqual(
      browserName === 'safari' ? ['storage', 'nativeMessaging'] : ['storage'],
    );
    expect(manifest.host_permissions).toBeUndefined();
    expect(manifest.web_accessible_resources).toBeUndefined();
  });

  test('has only ASCII in its scripts and style sheets', () => {
    const paths = readdirSync(directory, { recursive: true }).filter(path => /\.(js|css)$/.test(path));
    expect(paths).toContain('background.js');
    expect(paths.filter(path => /\P{ASCII}/u.test(readPackageFile(browserName, path)))).toEqual([]);
  });

  test.each([/Nara\s+Institute/, /Electronic\s+Dictionary\s+Research/i, /SIL OPEN FONT LICENSE/])(
    'carries the notice %s',
    pattern => {
      expect(readPackageFile(browserName, 'LICENSES.txt')).toMatch(pattern);
    },
  );
});

test('Chrome runs the background as a service worker', () => {
  expect(readManifest('chrome').background).toEqual({ service_worker: 'background.js' });
});

test('Safari runs the background as a non-persistent page', () => {
  expect(readManifest('safari').background).toEqual({ scripts: ['background.js'], persistent: false });
});

test('the Firefox package supports Android and declares that it collects no data', () => {
  expect(readManifest('firefox')).toMatchObject({
    background: { scripts: ['background.js'] },
    browser_specific_settings: {
      gecko: { id: expect.any(String), data_collection_permissions: { required: ['none'] } },
      gecko_android: { strict_min_version: expect.any(String) },
    },
  });
});
