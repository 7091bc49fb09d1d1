/** Synchronous key-value storage. `set` and `remove` throw when the write fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Reclaims the file space of removed values. */
  trim(): void;
}
