import type { KeyValueStorage } from '../services/storage';
import {
  INDEX_MANIFEST_KEY,
  INDEX_PAGE_KEY_PREFIX,
  indexManifestSchema,
  indexPageSchema,
  listKeySuffixes,
  readRecord,
} from './schema';
import type { HistoryFilter, IndexEntry, IndexManifest } from './types';

const SEQUENCES_PER_PAGE = 32;

function getPageNumber(entry: IndexEntry): number {
  return Math.floor(entry.sequence / SEQUENCES_PER_PAGE);
}

/**
 * The order of the passages, split into pages so that an operation reads and writes only the pages
 * it needs. It is derived data, rebuilt from `scanEntries` whenever part of it is unreadable.
 */
export class HistoryIndex {
  private manifest: IndexManifest = { nextSequence: 0, pages: [] };
  /** Entries by page number, newest first. */
  private readonly loadedPages = new Map<number, IndexEntry[]>();
  private readonly dirtyPageNumbers = new Set<number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly scanEntries: () => IndexEntry[],
  ) {
    const manifest = readRecord(storage, INDEX_MANIFEST_KEY, indexManifestSchema);
    if (manifest) {
      this.manifest = manifest;
    } else {
      this.rebuild();
    }
  }

  getNextSequence(): number {
    return this.manifest.nextSequence;
  }

  countEntries(filter: HistoryFilter): number {
    return this.manifest.pages.reduce(
      (total, [, entryCount, favoriteCount]) => total + (filter === 'all' ? entryCount : favoriteCount),
      0,
    );
  }

  listNewest(filter: HistoryFilter, maxCount: number): IndexEntry[] {
    const entries: IndexEntry[] = [];
    for (const [pageNumber, , favoriteCount] of this.manifest.pages) {
      if (entries.length >= maxCount) {
        break;
      }
      if (filter === 'all' || favoriteCount > 0) {
        entries.push(...this.loadPage(pageNumber).filter(entry => filter === 'all' || entry.isFavorite));
      }
    }
    return entries.slice(0, maxCount);
  }

  listOldestNonFavorites(maxCount: number): IndexEntry[] {
    const entries: IndexEntry[] = [];
    for (const [pageNumber, entryCount, favoriteCount] of [...this.manifest.pages].reverse()) {
      if (entries.length >= maxCount) {
        break;
      }
      if (favoriteCount < entryCount) {
        const nonFavorites = this.loadPage(pageNumber).filter(entry => !entry.isFavorite);
        entries.push(...nonFavorites.reverse());
      }
    }
    return entries.slice(0, maxCount);
  }

  addEntry({ id, sequence, isFavorite }: IndexEntry): void {
    const entry = { id, sequence, isFavorite };
    const entries = [entry, ...this.loadOtherEntries(entry)].sort(
      (left, right) => right.sequence - left.sequence,
    );
    this.setPage(getPageNumber(entry), entries);
    this.manifest.nextSequence = Math.max(this.manifest.nextSequence, sequence + 1);
  }

  removeEntry(entry: IndexEntry): void {
    this.setPage(getPageNumber(entry), this.loadOtherEntries(entry));
  }

  /**
   * Runs `writePassages` with the stored manifest invalidated, so that the next launch rebuilds the
   * index if the process dies or a write fails before the index matches the passages again.
   */
  runUpdate(writePassages: () => void): void {
    this.storage.set(INDEX_MANIFEST_KEY, '');
    try {
      writePassages();
    } finally {
      this.flush();
    }
  }

  rebuild(): void {
    const storedPageNumbers = listKeySuffixes(this.storage, INDEX_PAGE_KEY_PREFIX).map(Number);
    // A stored page that receives no entry is removed by the next flush.
    const pages = new Map<number, IndexEntry[]>(storedPageNumbers.map(pageNumber => [pageNumber, []]));
    const entries = this.scanEntries().sort((left, right) => right.sequence - left.sequence);
    for (const entry of entries) {
      pages.set(getPageNumber(entry), [...(pages.get(getPageNumber(entry)) ?? []), entry]);
    }
    this.manifest = { nextSequence: entries.length > 0 ? entries[0].sequence + 1 : 0, pages: [] };
    this.loadedPages.clear();
    pages.forEach((pageEntries, pageNumber) => this.setPage(pageNumber, pageEntries));
  }

  private flush(): void {
    try {
      for (const pageNumber of this.dirtyPageNumbers) {
        const entries = this.loadPage(pageNumber);
        if (entries.length > 0) {
          this.storage.set(INDEX_PAGE_KEY_PREFIX + pageNumber, JSON.stringify(entries));
        } else {
          this.storage.remove(INDEX_PAGE_KEY_PREFIX + pageNumber);
        }
      }
      this.storage.set(INDEX_MANIFEST_KEY, JSON.stringify(this.manifest));
      this.dirtyPageNumbers.clear();
    } catch {
      // No data is lost: the next update retries, and a launch before then rebuilds the index.
    }
  }

  private loadOtherEntries(entry: IndexEntry): IndexEntry[] {
    return this.loadPage(getPageNumber(entry)).filter(({ id }) => id !== entry.id);
  }

  private loadPage(pageNumber: number): IndexEntry[] {
    const row = this.manifest.pages.find(([rowPageNumber]) => rowPageNumber === pageNumber);
    if (row && !this.loadedPages.has(pageNumber)) {
      const [, entryCount] = row;
      const entries = readRecord(this.storage, INDEX_PAGE_KEY_PREFIX + pageNumber, indexPageSchema);
      if (entries?.length === entryCount) {
        this.loadedPages.set(pageNumber, entries);
      } else {
        this.rebuild();
      }
    }
    return this.loadedPages.get(pageNumber) ?? [];
  }

  private setPage(pageNumber: number, entries: IndexEntry[]): void {
    const rows = this.manifest.pages.filter(([rowPageNumber]) => rowPageNumber !== pageNumber);
    if (entries.length > 0) {
      rows.push([pageNumber, entries.length, entries.filter(entry => entry.isFavorite).length]);
    }
    this.manifest.pages = rows.sort(([left], [right]) => right - left);
    this.loadedPages.set(pageNumber, entries);
    this.dirtyPageNumbers.add(pageNumber);
  }
}
