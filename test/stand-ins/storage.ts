import type { KeyValueStorage } from '../../src/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Makes `set` and `remove` throw after `successCount` more writes; Infinity ends the failure. */
  failWritesAfter(successCount: number): void;
}

export function createMemoryStorage(initialValues: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(initialValues);
  let remainingWriteCount = Infinity;

  function countWrite(key: string): void {
    if (remainingWriteCount === 0) {
      throw new Error(`Simulated write failure for key ${key}`);
    }
    remainingWriteCount--;
  }

  return {
    values,
    failWritesAfter(successCount) {
      remainingWriteCount = successCount;
    },
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      countWrite(key);
      values.set(key, value);
    },
    remove(key) {
      countWrite(key);
      values.delete(key);
    },
    trim() {},
  };
}
