import { INDEX_MANIFEST_KEY, INDEX_PAGE_KEY_PREFIX, PASSAGE_KEY_PREFIX } from '../../../src/store/schema';
import { createMemoryStorage } from '../../stand-ins/storage';
import {
  createEmptyStore,
  createNumberedText,
  listPassages,
  listPreviews,
  recordNumberedPassages,
  reopenStore,
} from './support';

function createPopulatedStorage(passageCount: number) {
  const { store, storage } = createEmptyStore();
  store.updateSettings({ historyLimit: 100 });
  const passages = recordNumberedPassages(store, passageCount);
  store.writeTokens(passages[0].id, []);
  return { storage, passages };
}

test.each<[string, (value: string) => string | undefined]>([
  ['truncated', value => value.slice(0, value.length / 2)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['an empty array', () => '[]'],
  ['an unrelated object', () => '{"text":7}'],
  ['missing', () => undefined],
])('when any one value is %s, every other passage is listed', (_name, damageValue) => {
  const { storage, passages } = createPopulatedStorage(40);
  for (const [key, value] of storage.values) {
    const damagedStorage = createMemoryStorage(storage.values);
    const damagedValue = damageValue(value);
    if (damagedValue === undefined) {
      damagedStorage.remove(key);
    } else {
      damagedStorage.set(key, damagedValue);
    }
    const store = reopenStore(damagedStorage);
    const expected = passages.filter(({ id }) => PASSAGE_KEY_PREFIX + id !== key).reverse();
    expect(listPassages(store)).toEqual(expected);
    expect(store.countPassages('all')).toBe(expected.length);
  }
});

test('a passage with invalid optional fields keeps its text', () => {
  const { storage, passages } = createPopulatedStorage(1);
  const { id, text } = passages[0];
  storage.set(
    PASSAGE_KEY_PREFIX + id,
    JSON.stringify({ id, text, openedAt: 'soon', pickedReadings: 3, translation: {} }),
  );
  expect(listPassages(reopenStore(storage))).toMatchObject([
    { text, openedAt: '1970-01-01T00:00:00.000Z', pickedReadings: [], translation: null },
  ]);
});

test('reading the text of a damaged passage again lists it once', () => {
  const { storage, passages } = createPopulatedStorage(40);
  storage.set(PASSAGE_KEY_PREFIX + passages[0].id, '{');
  const store = reopenStore(storage);
  store.recordPassage(passages[0].text, 'paste');
  expect(listPreviews(store).filter(preview => preview === passages[0].text)).toHaveLength(1);
});

test('pruning keeps a favorite that an outdated index lists as a non-favorite', () => {
  const { storage, passages } = createPopulatedStorage(100);
  const outdatedValues = new Map(storage.values);
  reopenStore(storage).setFavorite(passages[0].id, true);
  for (const key of [INDEX_MANIFEST_KEY, `${INDEX_PAGE_KEY_PREFIX}0`]) {
    storage.set(key, outdatedValues.get(key)!);
  }
  const store = reopenStore(storage);
  store.recordPassage('新しい', 'paste');
  expect(listPreviews(store).slice(98)).toEqual([2, 0].map(createNumberedText));
});

test('clearing removes a damaged record', () => {
  const { storage, passages } = createPopulatedStorage(3);
  const key = PASSAGE_KEY_PREFIX + passages[1].id;
  storage.set(key, '{"text":"秘密');
  reopenStore(storage).clearNonFavorites();
  expect(storage.getString(key)).toBeUndefined();
});

test('a damaged index is rebuilt in memory when nothing can be written', () => {
  const { storage } = createPopulatedStorage(3);
  storage.set(INDEX_MANIFEST_KEY, '{');
  storage.failWritesAfter(0);
  expect(listPreviews(reopenStore(storage))).toEqual([2, 1, 0].map(createNumberedText));
});
