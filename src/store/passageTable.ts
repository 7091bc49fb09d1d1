import type { KeyValueStorage } from '../services/storage';
import { createPreview } from './preview';
import { listKeySuffixes, PASSAGE_KEY_PREFIX, passageSchema, readRecord } from './schema';
import type { IndexEntry, Passage, PassageSummary } from './types';

function summarizePassage({ id, sequence, isFavorite, source, openedAt, text }: Passage): PassageSummary {
  return { id, sequence, isFavorite, source, openedAt, preview: createPreview(text) };
}

/** One record per passage. A `get` method returns the same object until the passage changes. */
export class PassageTable {
  private readonly passages = new Map<string, Passage | undefined>();
  private readonly summaries = new Map<string, PassageSummary | undefined>();

  constructor(private readonly storage: KeyValueStorage) {}

  listIds(): string[] {
    return listKeySuffixes(this.storage, PASSAGE_KEY_PREFIX);
  }

  /** Unlike `getPassage`, this does not keep the passage in memory. */
  readPassage(id: string): Passage | undefined {
    const passage = this.passages.get(id) ?? readRecord(this.storage, PASSAGE_KEY_PREFIX + id, passageSchema);
    return passage?.id === id ? passage : undefined;
  }

  getPassage(id: string): Passage | undefined {
    if (!this.passages.has(id)) {
      this.passages.set(id, this.readPassage(id));
    }
    return this.passages.get(id);
  }

  getSummary(id: string): PassageSummary | undefined {
    if (!this.summaries.has(id)) {
      const passage = this.readPassage(id);
      this.summaries.set(id, passage && summarizePassage(passage));
    }
    return this.summaries.get(id);
  }

  /** Reads every record, skipping the unreadable ones. */
  scanEntries(): IndexEntry[] {
    return this.listIds().flatMap(id => {
      const passage = this.readPassage(id);
      return passage ? [{ id, sequence: passage.sequence, isFavorite: passage.isFavorite }] : [];
    });
  }

  writePassage(passage: Passage): void {
    this.storage.set(PASSAGE_KEY_PREFIX + passage.id, JSON.stringify(passage));
    this.passages.set(passage.id, passage);
    this.summaries.delete(passage.id);
  }

  removePassage(id: string): void {
    this.storage.remove(PASSAGE_KEY_PREFIX + id);
    this.passages.delete(id);
    this.summaries.delete(id);
  }
}
