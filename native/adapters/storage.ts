import type { MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../../src/services/storage';

type MmkvInstance = Pick<MMKV, 'contains' | 'getAllKeys' | 'getString' | 'remove' | 'set' | 'trim'>;

/**
 * Lets the app start without its records. The open is not retried, because a write based on these
 * empty reads would overwrite stored records.
 */
function createUnavailableStorage(openError: unknown): KeyValueStorage {
  function rejectWrite(): never {
    throw openError;
  }
  return {
    getString: () => undefined,
    getAllKeys: () => [],
    set: rejectWrite,
    remove: rejectWrite,
    trim() {},
  };
}

function wrapMmkv(mmkv: MmkvInstance): KeyValueStorage {
  return {
    getString: key => mmkv.getString(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV returns false both for an absent key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove the key ${key}`);
      }
    },
    trim: () => mmkv.trim(),
  };
}

export function createStorage(openMmkv: () => MmkvInstance): KeyValueStorage {
  try {
    return wrapMmkv(openMmkv());
  } catch (error) {
    return createUnavailableStorage(error);
  }
}
