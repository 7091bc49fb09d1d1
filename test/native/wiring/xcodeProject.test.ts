import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, relative } from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { findCaptures, listFiles, readJson, readPlist, resolvePath } from './projectFiles';

const PROJECT_PATH = 'ios/Soegana.xcodeproj/project.pbxproj';
const PLUGINS_SUBFOLDER_SPEC = 13;

const { rootObject } = XcodeProject.open(resolvePath(PROJECT_PATH));
const [appTarget, extensionTarget, resourcesTarget] = [
  'Soegana',
  'SoeganaExtension',
  'GeneratedResources',
].map(name => rootObject.props.targets.find(target => target.props.name === name));
const appInfo = readPlist('ios/Soegana/Info.plist');

function findPhase(target, isa: string) {
  return target.props.buildPhases.find(phase => phase.isa === isa).props;
}

function listPhasePaths(target, isa: string) {
  return findPhase(target, isa)
    .files.map(file => file.props.fileRef.getRealPath())
    .sort();
}

/** Returns the distinct values of a setting over the Debug and Release configurations. */
function listSettingValues(owner, settingName: string) {
  const configurations = owner.props.buildConfigurationList.props.buildConfigurations;
  return [...new Set(configurations.map(configuration => configuration.props.buildSettings[settingName]))];
}

test('every referenced object is defined exactly once', () => {
  const definedIds = findCaptures(PROJECT_PATH, /^\t\t([0-9A-F]{24}) /gm);
  const referencedIds = new Set(findCaptures(PROJECT_PATH, /\b([0-9A-F]{24})\b/g));
  expect(definedIds.sort()).toEqual([...referencedIds].sort());
});

test('the version equals the package version', () => {
  expect(listSettingValues(rootObject, 'MARKETING_VERSION')).toEqual([readJson('package.json').version]);
});

describe.each([
  { name: 'Soegana', target: appTarget, bundleId: 'app.soegana' },
  { name: 'SoeganaExtension', target: extensionTarget, bundleId: 'app.soegana.extension' },
])('the target $name', ({ name, target, bundleId }) => {
  test('has its bundle identifier', () => {
    expect(listSettingValues(target, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual([bundleId]);
  });

  test('compiles exactly the Swift files in its directory', () => {
    expect(listPhasePaths(target, 'PBXSourcesBuildPhase')).toEqual(
      listFiles(`ios/${name}`, /\.swift$/).map(resolvePath),
    );
  });

  test('is entitled to the app group', () => {
    const entitlements = listSettingValues(target, 'CODE_SIGN_ENTITLEMENTS').map(path =>
      readPlist(`ios/${path}`),
    );
    expect(entitlements).toEqual([{ 'com.apple.security.application-groups': ['group.app.soegana'] }]);
  });

  test('bundles a privacy manifest with no data collection and the reason for group defaults', () => {
    const manifestPath = resolvePath(`ios/${name}/PrivacyInfo.xcprivacy`);
    const manifest = readPlist(manifestPath);
    expect(listPhasePaths(target, 'PBXResourcesBuildPhase')).toContain(manifestPath);
    expect(manifest).toMatchObject({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false });
    expect(manifest.NSPrivacyAccessedAPITypes.flatMap(api => api.NSPrivacyAccessedAPITypeReasons)).toContain(
      '1C8F.1',
    );
  });

  test('builds after the generated resources', () => {
    expect(target.props.dependencies.map(dependency => dependency.props.target.uuid)).toContain(
      resourcesTarget.uuid,
    );
  });
});

describe('the app', () => {
  test.each([...listFiles('assets/fonts'), ...listFiles('generated/assets')])('bundles %s', path => {
    expect(listPhasePaths(appTarget, 'PBXResourcesBuildPhase')).toContain(resolvePath(path));
  });

  test('references no missing resource', () => {
    expect(listPhasePaths(appTarget, 'PBXResourcesBuildPhase').filter(path => !existsSync(path))).toEqual([]);
  });

  test('registers every font', () => {
    expect(appInfo.UIAppFonts).toEqual(listFiles('assets/fonts').map(path => basename(path)));
  });

  test('bundles its launch storyboard', () => {
    const storyboardPath = resolvePath(`ios/Soegana/${appInfo.UILaunchStoryboardName}.storyboard`);
    expect(listPhasePaths(appTarget, 'PBXResourcesBuildPhase')).toContain(storyboardPath);
  });

  test('has usage descriptions for the camera and the photo library only', () => {
    const descriptions = Object.entries(appInfo).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('camera'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photo'),
    });
  });

  test('compiles the camera permission handler only', () => {
    expect(findCaptures('ios/Podfile', /setup_permissions\((.+)\)/g)).toEqual(["['Camera']"]);
  });
});

test('the generation script declares every generated asset as an output', () => {
  expect(findPhase(resourcesTarget, 'PBXShellScriptBuildPhase').outputPaths).toEqual(
    listFiles('generated/assets').map(path => `$(SRCROOT)/../generated/assets/${basename(path)}`),
  );
});

describe('the Safari extension', () => {
  const handlerPath = 'ios/SoeganaExtension/SafariWebExtensionHandler.swift';

  test("is embedded in the app's PlugIns directory", () => {
    const { dstSubfolderSpec, files } = findPhase(appTarget, 'PBXCopyFilesBuildPhase');
    expect(dstSubfolderSpec).toBe(PLUGINS_SUBFOLDER_SPEC);
    expect(files.map(file => file.props.fileRef.uuid)).toEqual([extensionTarget.props.productReference.uuid]);
  });

  test('names its handler as the principal class', () => {
    const [className] = findCaptures(handlerPath, /class (\w+)/g);
    expect(readPlist('ios/SoeganaExtension/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.Safari.web-extension',
      NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${className}`,
    });
  });

  test.each([handlerPath, 'native/module/ios/HybridAppGroup.swift'])(
    '%s uses the shared suite and key',
    path => {
      expect(findCaptures(path, /^private let \w+ = "(.+)"/gm)).toEqual([
        'group.app.soegana',
        'furiganaSettings',
      ]);
    },
  );

  test("its copy script replaces stale web resources and keeps Xcode's own files", () => {
    const rootDirectory = mkdtempSync(join(tmpdir(), 'soegana build '));
    const bundleDirectory = join(rootDirectory, 'Extension.appex');
    const existingPaths = [
      'ios/Podfile',
      'dist/extension/safari-mv3/manifest.json',
      'dist/extension/safari-mv3/chunks/current.js',
      'Extension.appex/Info.plist',
      'Extension.appex/chunks/stale.js',
    ];
    for (const path of existingPaths) {
      mkdirSync(join(rootDirectory, dirname(path)), { recursive: true });
      writeFileSync(join(rootDirectory, path), '');
    }

    execFileSync('bash', [resolvePath('ios/scripts/copy-extension-resources.sh')], {
      env: {
        ...process.env,
        SRCROOT: join(rootDirectory, 'ios'),
        TARGET_BUILD_DIR: rootDirectory,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Extension.appex',
      },
    });

    const bundledPaths = listFiles(bundleDirectory).map(path => relative(bundleDirectory, path));
    rmSync(rootDirectory, { recursive: true });
    expect(bundledPaths).toEqual(['Info.plist', 'chunks/current.js', 'manifest.json']);
  });
});
