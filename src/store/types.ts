import type { FuriganaSettings } from '../../engine/furigana/gradeFilter';
import type { RubySpan } from '../../engine/token';

export const PASSAGE_SOURCES = ['paste', 'typed', 'photo'] as const;
export const FONT_STEPS = [1, 2, 3] as const;
export const HISTORY_LIMITS = [100, 500, 1000] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export type PassageSource = (typeof PASSAGE_SOURCES)[number];
export type FontStep = (typeof FONT_STEPS)[number];
export type HistoryLimit = (typeof HISTORY_LIMITS)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type HistoryFilter = 'all' | 'favorites';

export interface Settings extends FuriganaSettings {
  fontStep: FontStep;
  speechRate: number;
  targetLang: string;
  historyLimit: HistoryLimit;
  appearance: Appearance;
  isPackOfferDismissed: boolean;
}

export interface Passage {
  id: string;
  /** The text as first recorded. It never changes, so offsets into it stay valid. */
  text: string;
  source: PassageSource;
  createdAt: string;
  openedAt: string;
  /** Increases with `openedAt`, but has no ties and is unaffected by changes to the device clock. */
  sequence: number;
  isFavorite: boolean;
  /** Readings that the learner chose, as ranges of `text`. */
  pickedReadings: readonly RubySpan[];
  /** One string per sentence of `text`, in the language `translationLang`. */
  translation: readonly string[] | null;
  translationLang: string | null;
}

export type IndexEntry = Pick<Passage, 'id' | 'sequence' | 'isFavorite'>;

/** The part of a passage that a list row needs. */
export interface PassageSummary extends IndexEntry, Pick<Passage, 'source' | 'openedAt'> {
  preview: string;
}

export interface IndexManifest {
  nextSequence: number;
  /** One row per non-empty page, newest first. */
  pages: [pageNumber: number, entryCount: number, favoriteCount: number][];
}
