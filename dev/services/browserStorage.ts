import type { KeyValueStorage } from '../../src/services/storage';

export function createBrowserStorage(): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(key) ?? undefined,
    getAllKeys: () => Object.keys(localStorage),
    set: (key, value) => localStorage.setItem(key, value),
    remove: key => localStorage.removeItem(key),
    // The browser reclaims space by itself.
    trim() {},
  };
}
