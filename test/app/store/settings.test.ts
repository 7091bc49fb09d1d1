import { DEFAULT_SETTINGS, SETTINGS_KEY } from '../../../src/store/schema';
import type { Settings } from '../../../src/store/types';
import { createMemoryStorage } from '../../stand-ins/storage';
import { createEmptyStore, reopenStore } from './support';

const CUSTOM_SETTINGS: Settings = {
  furiganaOn: false,
  furiganaMinGrade: 7,
  fontStep: 3,
  speechRate: 0.5,
  targetLang: 'de',
  historyLimit: 100,
  appearance: 'dark',
  isPackOfferDismissed: true,
};

test('a fresh store has the default settings', () => {
  expect(createEmptyStore().store.getSettings()).toEqual({
    furiganaOn: true,
    furiganaMinGrade: 0,
    fontStep: 2,
    speechRate: 1,
    targetLang: 'en',
    historyLimit: 1000,
    appearance: 'system',
    isPackOfferDismissed: false,
  });
});

test('every setting survives a restart', () => {
  const { store, storage } = createEmptyStore();
  store.updateSettings(CUSTOM_SETTINGS);
  expect(reopenStore(storage).getSettings()).toEqual(CUSTOM_SETTINGS);
});

test.each<[keyof Settings, unknown]>([
  ['furiganaOn', 'no'],
  ['furiganaMinGrade', 8],
  ['furiganaMinGrade', 2.5],
  ['fontStep', 0],
  ['speechRate', 1.6],
  ['speechRate', null],
  ['targetLang', ''],
  ['historyLimit', 5],
  ['appearance', 'sepia'],
  ['isPackOfferDismissed', undefined],
])('%s stored as %j takes its default and leaves the other settings', (name, value) => {
  const storage = createMemoryStorage([
    [SETTINGS_KEY, JSON.stringify({ ...CUSTOM_SETTINGS, [name]: value })],
  ]);
  expect(reopenStore(storage).getSettings()).toEqual({ ...CUSTOM_SETTINGS, [name]: DEFAULT_SETTINGS[name] });
});

test('a setting that cannot be written throws and keeps its value', () => {
  const { store, storage } = createEmptyStore();
  storage.failWritesAfter(0);
  expect(() => store.updateSettings({ fontStep: 3 })).toThrow('Simulated write failure');
  expect(store.getSettings().fontStep).toBe(2);
});
