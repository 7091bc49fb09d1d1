import { listKeySuffixes, TOKENS_KEY_PREFIX } from '../../../src/store/schema';
import type { Store } from '../../../src/store/store';
import { createMemoryStorage } from '../../stand-ins/storage';
import {
  createEmptyStore,
  createNumberedText,
  listPassages,
  recordNumberedPassages,
  reopenStore,
} from './support';

function findId(store: Store, index: number) {
  return store.findPassage(createNumberedText(index))!.id;
}

const SCENARIOS: { name: string; passageCount: number; run(store: Store): unknown }[] = [
  { name: 'a save', passageCount: 32, run: store => store.recordPassage('新しい', 'paste', new Date(0)) },
  {
    name: 'a repeated read',
    passageCount: 34,
    run: store => store.recordPassage(createNumberedText(1), 'paste', new Date(0)),
  },
  {
    name: 'a save that prunes',
    passageCount: 500,
    run: store => store.recordPassage('新しい', 'paste', new Date(0)),
  },
  { name: 'a lowered limit', passageCount: 104, run: store => store.updateSettings({ historyLimit: 100 }) },
  { name: 'a star', passageCount: 3, run: store => store.setFavorite(findId(store, 1), true) },
  { name: 'a delete', passageCount: 3, run: store => store.deletePassage(findId(store, 1)) },
  { name: 'a clear', passageCount: 34, run: store => store.clearNonFavorites() },
];

describe.each(SCENARIOS)('when storage fails at each write of $name', ({ passageCount, run }) => {
  function createInitialValues() {
    const { store, storage } = createEmptyStore();
    store.updateSettings({ historyLimit: 500 });
    const passages = recordNumberedPassages(store, passageCount);
    store.setFavorite(passages[0].id, true);
    passages.slice(0, 3).forEach(({ id }) => store.writeTokens(id, []));
    return storage.values;
  }

  const initialValues = createInitialValues();

  /** Runs the scenario with every write failing after the first `successCount`. */
  function runScenario(successCount: number) {
    const storage = createMemoryStorage(initialValues);
    const writeSpies = [jest.spyOn(storage, 'set'), jest.spyOn(storage, 'remove')];
    const store = reopenStore(storage);
    storage.failWritesAfter(successCount);
    let hasThrown = false;
    try {
      run(store);
    } catch {
      hasThrown = true;
    }
    storage.failWritesAfter(Infinity);
    return { store, storage, hasThrown, writeCount: writeSpies.flatMap(spy => spy.mock.results).length };
  }

  const success = runScenario(Infinity);
  const passagesBefore = listPassages(reopenStore(createMemoryStorage(initialValues)));
  const passagesAfter = listPassages(reopenStore(success.storage));
  const runFailures = () =>
    Array.from({ length: success.writeCount }, (_, successCount) => runScenario(successCount));
  const serialize = (passages: unknown[]) => new Set(passages.map(passage => JSON.stringify(passage)));
  const [recordsBefore, recordsAfter] = [passagesBefore, passagesAfter].map(serialize);

  test('a failure at the first write throws and changes no passage', () => {
    const { storage, hasThrown } = runScenario(0);
    expect(hasThrown).toBe(true);
    expect(listPassages(reopenStore(storage))).toEqual(passagesBefore);
  });

  test('no passage that the operation keeps is lost', () => {
    const idsBefore = new Set(passagesBefore.map(passage => passage.id));
    const keptIds = passagesAfter.map(passage => passage.id).filter(id => idsBefore.has(id));
    for (const { storage } of runFailures()) {
      const listedIds = new Set(listPassages(reopenStore(storage)).map(passage => passage.id));
      expect(keptIds.filter(id => !listedIds.has(id))).toEqual([]);
    }
  });

  test('every passage is in its old or its new state', () => {
    for (const { storage } of runFailures()) {
      const records = [...serialize(listPassages(reopenStore(storage)))];
      expect(records.filter(record => !recordsBefore.has(record) && !recordsAfter.has(record))).toEqual([]);
    }
  });

  test('it throws unless every new and updated passage is stored', () => {
    for (const { storage, hasThrown } of runFailures()) {
      const records = serialize(listPassages(reopenStore(storage)));
      expect(hasThrown || [...recordsAfter].every(record => records.has(record))).toBe(true);
    }
  });

  test('the running store lists what a restart would', () => {
    for (const { store, storage } of runFailures()) {
      expect(listPassages(store)).toEqual(listPassages(reopenStore(storage)));
    }
  });

  test('no tokens outlive their passage', () => {
    for (const { store, storage } of runFailures()) {
      expect(listKeySuffixes(storage, TOKENS_KEY_PREFIX).filter(id => !store.getPassage(id))).toEqual([]);
    }
  });

  test('the next save stores a complete index', () => {
    for (const { store, storage } of runFailures()) {
      store.recordPassage('復旧', 'typed');
      const getAllKeys = jest.spyOn(storage, 'getAllKeys');
      expect(listPassages(reopenStore(storage))).toEqual(listPassages(store));
      // Only a rebuild enumerates the keys.
      expect(getAllKeys).not.toHaveBeenCalled();
    }
  });
});
