import { createStorage } from '../../../native/adapters/storage';

function createMmkv() {
  const values = new Map<string, string>();
  return {
    contains: key => values.has(key),
    getAllKeys: () => [...values.keys()],
    getString: key => values.get(key),
    remove: key => values.delete(key),
    set: (key, value) => values.set(key, value),
    trim() {},
  };
}

test('a stored value can be listed and read', () => {
  const storage = createStorage(createMmkv);
  storage.set('passage', '本を読む');
  expect(storage.getAllKeys().map(key => storage.getString(key))).toEqual(['本を読む']);
});

test('removing an absent key succeeds', () => {
  expect(() => createStorage(createMmkv).remove('passage')).not.toThrow();
});

test('a failed removal throws', () => {
  const storage = createStorage(() => ({ ...createMmkv(), remove: () => false }));
  storage.set('passage', '本を読む');
  expect(() => storage.remove('passage')).toThrow('MMKV failed to remove the key passage');
});

describe('when MMKV cannot be opened', () => {
  const storage = createStorage(() => {
    throw new Error('No space left');
  });

  test('reads are empty', () => {
    expect(storage.getAllKeys()).toEqual([]);
    expect(storage.getString('passage')).toBeUndefined();
  });

  test('writes throw the cause', () => {
    expect(() => storage.set('passage', '本を読む')).toThrow('No space left');
    expect(() => storage.remove('passage')).toThrow('No space left');
  });
});
