import { Store } from '../../../src/store/store';
import type { HistoryFilter } from '../../../src/store/types';
import { createMemoryStorage, type MemoryStorage } from '../../stand-ins/storage';

export const DATA_VERSION = 'test-version';

/** Returns a new store over the same data, as after an app restart. */
export function reopenStore(storage: MemoryStorage) {
  return new Store(storage, DATA_VERSION);
}

export function createEmptyStore() {
  const storage = createMemoryStorage();
  return { storage, store: reopenStore(storage) };
}

export function createNumberedText(index: number) {
  return `第${index}話`;
}

/** Records `count` numbered passages, starting with number 0. */
export function recordNumberedPassages(store: Store, count: number) {
  return Array.from({ length: count }, (_, index) => store.recordPassage(createNumberedText(index), 'typed'));
}

export function listPreviews(store: Store, filter: HistoryFilter = 'all') {
  return store.listSummaries(filter, Infinity).map(summary => summary.preview);
}

export function listPassages(store: Store) {
  return store.listSummaries('all', Infinity).map(summary => store.getPassage(summary.id)!);
}
