import { parse } from 'valibot';
import type { RubySpan, Token } from '../../engine/token';
import type { KeyValueStorage } from '../services/storage';
import { HistoryIndex } from './historyIndex';
import { computePassageId } from './passageId';
import { PassageTable } from './passageTable';
import { DEFAULT_SETTINGS, readRecord, SETTINGS_KEY, settingsSchema } from './schema';
import { TokenCache } from './tokenCache';
import type {
  HistoryFilter,
  HistoryLimit,
  IndexEntry,
  Passage,
  PassageSource,
  PassageSummary,
  Settings,
} from './types';

/** Wraps `storage` so that a failed `set` is retried once with the space that `tokenCache` held. */
function createEvictingStorage(storage: KeyValueStorage, tokenCache: TokenCache): KeyValueStorage {
  return {
    getString: key => storage.getString(key),
    getAllKeys: () => storage.getAllKeys(),
    remove: key => storage.remove(key),
    trim: () => storage.trim(),
    set(key, value) {
      try {
        storage.set(key, value);
      } catch {
        tokenCache.removeAllTokens();
        storage.set(key, value);
      }
    },
  };
}

/**
 * Passages, settings and cached tokens. A method throws when its change cannot be written; every
 * record is then either unchanged or completely updated. Updates to an unknown `id` are ignored.
 */
export class Store {
  private readonly storage: KeyValueStorage;
  private readonly tokenCache: TokenCache;
  private readonly table: PassageTable;
  private readonly index: HistoryIndex;
  private readonly listeners = new Set<() => void>();
  private settings: Settings;

  constructor(storage: KeyValueStorage, analyzerDataVersion: string) {
    this.tokenCache = new TokenCache(storage, analyzerDataVersion);
    this.storage = createEvictingStorage(storage, this.tokenCache);
    this.table = new PassageTable(this.storage);
    this.index = new HistoryIndex(this.storage, () => this.table.scanEntries());
    this.settings = readRecord(storage, SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS;
  }

  /** Calls `listener` after every change, and returns a function that unsubscribes it. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  getSettings(): Settings {
    return this.settings;
  }

  /** Lowering `historyLimit` prunes at once. */
  updateSettings(changes: Partial<Settings>): void {
    const settings = parse(settingsSchema, { ...this.settings, ...changes });
    const isLimitLowered = settings.historyLimit < this.settings.historyLimit;
    this.storage.set(SETTINGS_KEY, JSON.stringify(settings));
    this.settings = settings;
    this.notifyListeners();
    if (isLimitLowered) {
      this.removeEntries(this.listPrunable(settings.historyLimit));
      this.storage.trim();
    }
  }

  getPassage(id: string): Passage | undefined {
    return this.table.getPassage(id);
  }

  getSummary(id: string): PassageSummary | undefined {
    return this.table.getSummary(id);
  }

  /** Returns the passage identical to `text`. Its own `text` may differ in spacing. */
  findPassage(text: string): Passage | undefined {
    return this.table.getPassage(computePassageId(text));
  }

  countPassages(filter: HistoryFilter): number {
    return this.index.countEntries(filter);
  }

  /** Returns how many passages lowering the history limit to `limit` would delete. */
  countPrunable(limit: HistoryLimit): number {
    return this.listPrunable(limit).length;
  }

  /** Newest first. */
  listSummaries(filter: HistoryFilter, maxCount: number): PassageSummary[] {
    return this.resolveEntries(() => this.index.listNewest(filter, maxCount));
  }

  /** Yields the passages newest first, reading each record only when it is requested. */
  *iteratePassages(filter: HistoryFilter): Generator<Passage> {
    for (const { id } of this.index.listNewest(filter, Infinity)) {
      const passage = this.table.readPassage(id);
      if (passage) {
        yield passage;
      }
    }
  }

  /**
   * Makes `text` the newest passage and prunes the history. An identical passage is reused with its
   * own `text` and `source`, so offsets must be computed from the `text` of the result.
   */
  recordPassage(text: string, source: PassageSource, date: Date = new Date()): Passage {
    if (text.trim() === '') {
      throw new RangeError('text must contain a non-whitespace character');
    }
    const id = computePassageId(text);
    const openedAt = date.toISOString();
    const contents = this.table.getPassage(id) ?? {
      id,
      text,
      source,
      createdAt: openedAt,
      isFavorite: false,
      pickedReadings: [],
      translation: null,
      translationLang: null,
    };
    const passage = { ...contents, openedAt, sequence: this.index.getNextSequence() };
    this.writePassage(passage);
    try {
      this.removeEntries(this.listPrunable(this.settings.historyLimit));
    } catch {
      // The passage is saved, and the next call prunes the excess.
    }
    return passage;
  }

  setFavorite(id: string, isFavorite: boolean): void {
    this.updatePassage(id, { isFavorite });
  }

  setPickedReadings(id: string, pickedReadings: readonly RubySpan[]): void {
    this.updatePassage(id, { pickedReadings });
  }

  setTranslation(id: string, lang: string, sentences: readonly string[]): void {
    this.updatePassage(id, { translationLang: lang, translation: sentences });
  }

  /** Returns the deleted passage, for `restorePassage`. */
  deletePassage(id: string): Passage | undefined {
    const passage = this.table.getPassage(id);
    this.removeEntries(passage ? [passage] : []);
    return passage;
  }

  /** Undoes `deletePassage`. If the text has been recorded again since, only its star is restored. */
  restorePassage(passage: Passage): void {
    if (!this.table.getPassage(passage.id)) {
      this.writePassage(passage);
    } else if (passage.isFavorite) {
      this.setFavorite(passage.id, true);
    }
  }

  /** Also removes unreadable records, which no list shows. */
  clearNonFavorites(): void {
    this.removeEntries(this.resolveEntries(() => this.index.listOldestNonFavorites(Infinity)));
    const indexedIds = new Set(this.index.listNewest('all', Infinity).map(entry => entry.id));
    for (const id of this.table.listIds()) {
      if (!indexedIds.has(id) && !this.table.getSummary(id)) {
        this.removeRecords(id);
      }
    }
    this.storage.trim();
  }

  readTokens(passage: Pick<Passage, 'id' | 'text'>): Token[] | undefined {
    return this.tokenCache.readTokens(passage);
  }

  /** Never throws, and can be deferred: tokens of a passage deleted in the meantime are dropped. */
  writeTokens(id: string, tokens: readonly Token[]): void {
    if (this.table.getPassage(id)) {
      this.tokenCache.writeTokens(id, tokens);
    }
  }

  /** The oldest non-favorites in excess of `limit`, never including the newest passage. */
  private listPrunable(limit: HistoryLimit): IndexEntry[] {
    return this.resolveEntries(() => {
      const excessCount = Math.max(0, this.index.countEntries('all') - limit);
      const [newest] = this.index.listNewest('all', 1);
      return this.index.listOldestNonFavorites(excessCount).filter(entry => entry !== newest);
    });
  }

  /** Returns the summaries of the selected entries, rebuilding the index if a record disagrees with it. */
  private resolveEntries(selectEntries: () => IndexEntry[]): PassageSummary[] {
    const isConsistent = selectEntries().every(entry => {
      const summary = this.table.getSummary(entry.id);
      return summary?.sequence === entry.sequence && summary.isFavorite === entry.isFavorite;
    });
    if (!isConsistent) {
      this.index.rebuild();
    }
    return selectEntries().flatMap(entry => this.table.getSummary(entry.id) ?? []);
  }

  private updatePassage(id: string, changes: Partial<Passage>): void {
    const passage = this.table.getPassage(id);
    if (passage) {
      this.writePassage({ ...passage, ...changes });
    }
  }

  private writePassage(passage: Passage): void {
    const previous = this.table.getPassage(passage.id);
    this.index.runUpdate(() => {
      this.table.writePassage(passage);
      if (previous) {
        this.index.removeEntry(previous);
      }
      this.index.addEntry(passage);
    });
    this.notifyListeners();
  }

  private removeEntries(entries: IndexEntry[]): void {
    if (entries.length === 0) {
      return;
    }
    try {
      this.index.runUpdate(() => {
        for (const entry of entries) {
          this.removeRecords(entry.id);
          this.index.removeEntry(entry);
        }
      });
    } finally {
      this.notifyListeners();
    }
  }

  private removeRecords(id: string): void {
    // Tokens first, so that an interruption leaves none without their passage.
    this.tokenCache.removeTokens(id);
    this.table.removePassage(id);
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
