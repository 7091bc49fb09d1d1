import { open as openSqlite } from '@op-engineering/op-sqlite';
import SystemClipboard from '@react-native-clipboard/clipboard';
import ImageEditor from '@react-native-community/image-editor';
import { Appearance, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { NitroModules } from 'react-native-nitro-modules';
import { openSettings, PERMISSIONS, request as requestPermission } from 'react-native-permissions';
import { createLazyAnalyzer } from '../engine/analyzer/createLazyAnalyzer';
import { createDictionary } from '../engine/dictionary/createDictionary';
import { createLazyQuery } from '../engine/dictionary/createLazyQuery';
import type { SqlQuery, SqlValue } from '../engine/dictionary/types';
import dataVersions from '../generated/versions.json';
import type { Services } from '../src/services/services';
import type { PhonePlatform, System } from '../src/services/system';
import { createClipboard } from './adapters/clipboard';
import { createPhotos } from './adapters/photos';
import { createRecognizer } from './adapters/recognizer';
import { createSpeaker } from './adapters/speaker';
import { createStorage } from './adapters/storage';
import { createTranslator } from './adapters/translator';
import type { AppFiles } from './module/specs/AppFiles.nitro';
import type { AppGroup } from './module/specs/AppGroup.nitro';
import type { SystemRecognizer } from './module/specs/SystemRecognizer.nitro';
import type { SystemSpeaker } from './module/specs/SystemSpeaker.nitro';
import type { SystemTranslator } from './module/specs/SystemTranslator.nitro';
import type { TemporaryImages } from './module/specs/TemporaryImages.nitro';

const LEXICON_FILE_NAME = 'lexicon.bin';
const DICTIONARY_FILE_NAME = 'dictionary.sqlite';

async function openDictionary(files: AppFiles): Promise<SqlQuery> {
  const location = await files.installAsset(DICTIONARY_FILE_NAME);
  const database = openSqlite({ name: DICTIONARY_FILE_NAME, location, readOnly: true });
  return async (sql, parameters) => {
    const { rows } = await database.execute(sql, parameters);
    // The dictionary has no BLOB columns, so every value is a SqlValue.
    return rows as Record<string, SqlValue>[];
  };
}

function openRecords(files: AppFiles): MMKV {
  // By default MMKV discards the whole file after a checksum error.
  return createMMKV({
    id: 'records',
    path: files.prepareRecordDirectory(),
    recoveryStrategy: 'recover-on-error',
  });
}

function createSystem(platform: PhonePlatform): System {
  const appGroup = platform === 'ios' ? NitroModules.createHybridObject<AppGroup>('AppGroup') : null;
  return {
    platform,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    setAppearance: appearance => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    openAppSettings: () => openSettings('application'),
    shareFuriganaSettings: settings =>
      appGroup?.writeFuriganaSettings(settings.furiganaOn, settings.furiganaMinGrade),
  };
}

export function createNativeServices(): Services {
  const platform: PhonePlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  const files = NitroModules.createHybridObject<AppFiles>('AppFiles');
  const images = NitroModules.createHybridObject<TemporaryImages>('TemporaryImages');

  // Removes the photos of a run that ended with the Photo screen open.
  images.deleteAllImages().catch(console.warn);

  return {
    analyzer: createLazyAnalyzer(() => files.mapAsset(LEXICON_FILE_NAME), dataVersions.analyzer),
    clipboard: createClipboard(SystemClipboard, platform),
    dictionary: createDictionary(createLazyQuery(() => openDictionary(files))),
    photos: createPhotos(images, {
      requestCameraPermission: () =>
        requestPermission(platform === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA),
      launchCamera,
      launchImageLibrary,
      cropImage: (uri, options) => ImageEditor.cropImage(uri, options),
    }),
    recognizer: createRecognizer(
      NitroModules.createHybridObject<SystemRecognizer>('SystemRecognizer'),
      images,
    ),
    speaker: createSpeaker(NitroModules.createHybridObject<SystemSpeaker>('SystemSpeaker'), platform),
    storage: createStorage(() => openRecords(files)),
    system: createSystem(platform),
    translator: createTranslator(
      NitroModules.createHybridObject<SystemTranslator>('SystemTranslator'),
      platform,
    ),
  };
}
