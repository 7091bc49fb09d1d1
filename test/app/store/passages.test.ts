import {
  createEmptyStore,
  createNumberedText,
  listPreviews,
  recordNumberedPassages,
  reopenStore,
} from './support';

const MONDAY = new Date('2027-01-04T09:00:00Z');
const TUESDAY = new Date('2027-01-05T09:00:00Z');

describe('recordPassage', () => {
  test('a fresh store is empty and has written nothing', () => {
    const { store, storage } = createEmptyStore();
    expect(listPreviews(store)).toEqual([]);
    expect(storage.getAllKeys()).toEqual([]);
  });

  test('stores every field of a new passage', () => {
    const { store, storage } = createEmptyStore();
    const { id } = store.recordPassage('本を読む', 'photo', MONDAY);
    expect(reopenStore(storage).getPassage(id)).toEqual({
      id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-8[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/),
      text: '本を読む',
      source: 'photo',
      createdAt: MONDAY.toISOString(),
      openedAt: MONDAY.toISOString(),
      sequence: 0,
      isFavorite: false,
      pickedReadings: [],
      translation: null,
      translationLang: null,
    });
  });

  test.each(['"引用" \\ \u0000', '👨‍👩‍👧𠮷', '孤\uD83D', '__proto__'])('stores %j unchanged', text => {
    const { store, storage } = createEmptyStore();
    store.recordPassage(text, 'paste');
    expect(reopenStore(storage).findPassage(text)?.text).toBe(text);
  });

  test('rejects blank text', () => {
    expect(() => createEmptyStore().store.recordPassage(' \u3000\n', 'typed')).toThrow(RangeError);
  });

  test('lists the latest read first after the clock is set back', () => {
    const { store } = createEmptyStore();
    store.recordPassage('先', 'typed', TUESDAY);
    store.recordPassage('後', 'typed', MONDAY);
    expect(listPreviews(store)).toEqual(['後', '先']);
  });
});

describe('identical text', () => {
  const TEXT = '学校が 好き\nです';

  test.each([
    ['surrounding spaces', `  ${TEXT} \n`],
    ['full-width spaces', `\u3000${TEXT}\u3000`],
    ['a run of spaces', '学校が \u3000\t好き\nです'],
    ['CRLF', '学校が 好き\r\nです'],
    ['a byte order mark', `\uFEFF${TEXT}`],
    ['decomposed kana', TEXT.normalize('NFD')],
  ])('a variant with %s reuses the passage and its original text', (_name, variant) => {
    const { store } = createEmptyStore();
    const { id } = store.recordPassage(TEXT, 'paste');
    expect(store.recordPassage(variant, 'paste')).toMatchObject({ id, text: TEXT });
    expect(store.countPassages('all')).toBe(1);
  });

  test.each(['学校が好き\nです', '学校が 好き です', '学校が 好き\nです。'])(
    '%j is a different passage',
    text => {
      const { store } = createEmptyStore();
      store.recordPassage(TEXT, 'paste');
      expect(store.findPassage(text)).toBeUndefined();
    },
  );

  test('reading it again moves it to the top', () => {
    const { store } = createEmptyStore();
    recordNumberedPassages(store, 3);
    store.recordPassage(createNumberedText(0), 'paste');
    expect(listPreviews(store)).toEqual([0, 2, 1].map(createNumberedText));
  });

  test('reading it again changes only openedAt and sequence', () => {
    const { store } = createEmptyStore();
    const { id } = store.recordPassage(TEXT, 'photo', MONDAY);
    store.setFavorite(id, true);
    store.setTranslation(id, 'en', ['I like school']);
    const previous = store.getPassage(id);
    expect(store.recordPassage(TEXT, 'paste', TUESDAY)).toEqual({
      ...previous,
      openedAt: TUESDAY.toISOString(),
      sequence: 1,
    });
  });
});

describe('updates', () => {
  test('the star, picked readings and translation survive a restart', () => {
    const { store, storage } = createEmptyStore();
    const { id } = store.recordPassage('辛い。本当に。', 'typed');
    const pickedReadings = [{ start: 0, end: 2, reading: 'つらい' }];
    store.setFavorite(id, true);
    store.setPickedReadings(id, pickedReadings);
    store.setTranslation(id, 'en', ['It is\nhard.', 'Really.']);
    expect(reopenStore(storage).getPassage(id)).toMatchObject({
      isFavorite: true,
      pickedReadings,
      translation: ['It is\nhard.', 'Really.'],
      translationLang: 'en',
    });
  });

  test('an update does not recreate a deleted passage', () => {
    const { store } = createEmptyStore();
    const { id } = store.recordPassage('本', 'typed');
    store.deletePassage(id);
    store.setTranslation(id, 'en', ['book']);
    expect(store.getPassage(id)).toBeUndefined();
  });

  test('a listener is called until it unsubscribes', () => {
    const { store } = createEmptyStore();
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);
    store.recordPassage('一', 'typed');
    unsubscribe();
    store.recordPassage('二', 'typed');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('pruning', () => {
  function createFullStore() {
    const { store } = createEmptyStore();
    store.updateSettings({ historyLimit: 100 });
    return { store, passages: recordNumberedPassages(store, 100) };
  }

  test('removes the oldest non-favorite', () => {
    const { store, passages } = createFullStore();
    store.setFavorite(passages[0].id, true);
    store.recordPassage('新しい', 'paste');
    expect(listPreviews(store).slice(98)).toEqual([2, 0].map(createNumberedText));
  });

  test('keeps the passage just read when favorites fill the limit', () => {
    const { store, passages } = createFullStore();
    passages.forEach(({ id }) => store.setFavorite(id, true));
    store.recordPassage('先', 'paste');
    store.recordPassage('後', 'paste');
    expect(listPreviews(store)).toEqual(['後', ...listPreviews(store, 'favorites')]);
    expect(store.countPassages('favorites')).toBe(100);
  });

  test('lowering the limit deletes as many passages as countPrunable returns', () => {
    const { store } = createEmptyStore();
    recordNumberedPassages(store, 130);
    expect(store.countPrunable(100)).toBe(30);
    store.updateSettings({ historyLimit: 100 });
    expect(store.countPassages('all')).toBe(100);
  });
});

describe('deleting', () => {
  test('restorePassage returns a passage to its position', () => {
    const { store } = createEmptyStore();
    const passages = recordNumberedPassages(store, 3);
    store.restorePassage(store.deletePassage(passages[1].id)!);
    expect(listPreviews(store)).toEqual([2, 1, 0].map(createNumberedText));
  });

  test('restorePassage only restores the star when the text was read again', () => {
    const { store } = createEmptyStore();
    const { id } = store.recordPassage('本を 読む', 'typed');
    store.setFavorite(id, true);
    store.setPickedReadings(id, [{ start: 0, end: 1, reading: 'もと' }]);
    const deleted = store.deletePassage(id)!;
    const recordedAgain = store.recordPassage('  本を  読む', 'typed');
    store.restorePassage(deleted);
    expect(store.getPassage(id)).toEqual({ ...recordedAgain, isFavorite: true });
  });

  test('clearNonFavorites keeps only the favorites', () => {
    const { store, storage } = createEmptyStore();
    store.setFavorite(recordNumberedPassages(store, 70)[40].id, true);
    store.clearNonFavorites();
    expect(listPreviews(reopenStore(storage))).toEqual([createNumberedText(40)]);
  });

  test('clearNonFavorites reclaims file space', () => {
    const { store, storage } = createEmptyStore();
    const trim = jest.spyOn(storage, 'trim');
    recordNumberedPassages(store, 1);
    store.clearNonFavorites();
    expect(trim).toHaveBeenCalledTimes(1);
  });
});

describe('preview', () => {
  test.each([
    ['keeps 60 characters whole', 'あ'.repeat(60), 'あ'.repeat(60)],
    ['ends with an ellipsis after 60 characters', 'あ'.repeat(61), `${'あ'.repeat(60)}…`],
    ['never splits a character', `${'𠮷'.repeat(59)}👨‍👩‍👧あ`, `${'𠮷'.repeat(59)}👨‍👩‍👧…`],
    ['joins lines with one space', '\n冷奴\r\n\r\n枝豆\n', '冷奴 枝豆'],
  ])('%s', (_name, text, expected) => {
    const { store } = createEmptyStore();
    store.recordPassage(text, 'paste');
    expect(listPreviews(store)).toEqual([expected]);
  });
});
