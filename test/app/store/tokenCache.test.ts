import fc from 'fast-check';
import { listKeySuffixes, TOKEN_IDS_KEY, TOKENS_KEY_PREFIX } from '../../../src/store/schema';
import { Store } from '../../../src/store/store';
import { MAX_CACHED_PASSAGES } from '../../../src/store/tokenCache';
import { loadAnalyzer } from '../../../tools/lexicon/loadAnalyzer';
import type { MemoryStorage } from '../../stand-ins/storage';
import { createEmptyStore, recordNumberedPassages, reopenStore } from './support';

const TEXT = '昨日、友達と2人で市場へ行った。\r\n取り扱いが辛かったｶﾞｲﾄﾞを食べさせられなかった😀 𠮷';
const analyzer = loadAnalyzer();

function cacheText(text: string) {
  const { store, storage } = createEmptyStore();
  const passage = store.recordPassage(text, 'paste');
  const tokens = analyzer.analyze(text);
  store.writeTokens(passage.id, tokens);
  return { store, storage, passage, tokens, key: TOKENS_KEY_PREFIX + passage.id };
}

/** Makes `set` fail when it would grow the stored values beyond their current total length. */
function limitToCurrentSize(storage: MemoryStorage) {
  const measureSize = (values: Map<string, string>) => [...values.values()].join('').length;
  const capacity = measureSize(storage.values);
  storage.set = (key, value) => {
    if (measureSize(new Map(storage.values).set(key, value)) > capacity) {
      throw new Error('Storage is full');
    }
    storage.values.set(key, value);
  };
}

test('cached tokens equal the analyzed tokens after a restart', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(fc.constantFrom(...TEXT, TEXT), fc.string({ unit: 'binary', maxLength: 1 })),
  });
  fc.assert(
    fc.property(textArbitrary, suffix => {
      const { storage, passage, tokens } = cacheText(TEXT + suffix);
      expect(reopenStore(storage).readTokens(passage)).toEqual(tokens);
    }),
    { seed: 5, numRuns: 50 },
  );
});

test('a record is under a quarter of the length of the tokens as JSON', () => {
  const { storage, key, tokens } = cacheText(TEXT);
  expect(storage.getString(key)!.length).toBeLessThan(JSON.stringify(tokens).length / 4);
});

test('tokens from another analyzer data version are not returned', () => {
  const { storage, passage } = cacheText(TEXT);
  expect(new Store(storage, 'next-version').readTokens(passage)).toBeUndefined();
});

test('tokens of a differently spaced variant are not returned', () => {
  const { store, passage } = cacheText(TEXT);
  store.writeTokens(passage.id, analyzer.analyze(` ${TEXT}`));
  expect(store.readTokens(passage)).toBeUndefined();
});

test.each(['{', 'null', '{"dataVersion":"test-version","words":[],"wordIndexes":[3]}'])(
  'the damaged record %s is a cache miss',
  value => {
    const { store, storage, passage, key } = cacheText(TEXT);
    storage.set(key, value);
    expect(store.readTokens(passage)).toBeUndefined();
  },
);

test('deleting a passage deletes its tokens', () => {
  const { store, storage, passage, key } = cacheText(TEXT);
  store.deletePassage(passage.id);
  expect(storage.getString(key)).toBeUndefined();
});

test('a deferred write for a deleted passage stores nothing', () => {
  const { store, storage, passage, tokens, key } = cacheText(TEXT);
  store.deletePassage(passage.id);
  store.writeTokens(passage.id, tokens);
  expect(storage.getString(key)).toBeUndefined();
});

test('only the most recently written passages stay cached', () => {
  const { store, storage } = createEmptyStore();
  const ids = recordNumberedPassages(store, MAX_CACHED_PASSAGES + 5).map(({ id }) => id);
  ids.forEach(id => store.writeTokens(id, []));
  expect(listKeySuffixes(storage, TOKENS_KEY_PREFIX)).toEqual(ids.slice(5));
});

test('the cache stays bounded when its id list is damaged', () => {
  const { store, storage } = createEmptyStore();
  for (const { id } of recordNumberedPassages(store, MAX_CACHED_PASSAGES + 5)) {
    storage.set(TOKEN_IDS_KEY, '[');
    store.writeTokens(id, []);
  }
  expect(listKeySuffixes(storage, TOKENS_KEY_PREFIX)).toHaveLength(MAX_CACHED_PASSAGES);
});

test('a failed cache write does not throw', () => {
  const { store, storage, passage, tokens } = cacheText(TEXT);
  storage.failWritesAfter(0);
  expect(() => store.writeTokens(passage.id, tokens)).not.toThrow();
});

test('tokens are evicted to fit a passage into full storage', () => {
  const { store, storage } = cacheText(TEXT);
  limitToCurrentSize(storage);
  store.recordPassage('新しい本', 'paste');
  expect(reopenStore(storage).countPassages('all')).toBe(2);
});
