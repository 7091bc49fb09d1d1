import * as v from 'valibot';
import { DEFAULT_FURIGANA_SETTINGS, SECONDARY_GRADE } from '../../engine/furigana/gradeFilter';
import type { KeyValueStorage } from '../services/storage';
import {
  APPEARANCES,
  FONT_STEPS,
  HISTORY_LIMITS,
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  PASSAGE_SOURCES,
  type IndexEntry,
  type IndexManifest,
  type Passage,
  type Settings,
} from './types';

const FORMAT_VERSION = 'v1';

export const SETTINGS_KEY = `${FORMAT_VERSION}/settings`;
export const PASSAGE_KEY_PREFIX = `${FORMAT_VERSION}/passage/`;
export const INDEX_MANIFEST_KEY = `${FORMAT_VERSION}/index`;
export const INDEX_PAGE_KEY_PREFIX = `${FORMAT_VERSION}/index/`;
export const TOKEN_IDS_KEY = `${FORMAT_VERSION}/tokens`;
export const TOKENS_KEY_PREFIX = `${FORMAT_VERSION}/tokens/`;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_FURIGANA_SETTINGS,
  fontStep: 2,
  speechRate: 1,
  targetLang: 'en',
  // The largest limit, so that falling back to it never prunes passages that the user meant to keep.
  historyLimit: 1000,
  appearance: 'system',
  isPackOfferDismissed: false,
};

type Schema<Value> = v.GenericSchema<unknown, Value>;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.fallback(
  v.pipe(
    v.string(),
    v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
  ),
  new Date(0).toISOString(),
);

/** An invalid or missing field takes its default without affecting the others. */
export const settingsSchema: Schema<Settings> = v.object({
  furiganaOn: v.fallback(v.boolean(), DEFAULT_SETTINGS.furiganaOn),
  furiganaMinGrade: v.fallback(
    v.pipe(countSchema, v.maxValue(SECONDARY_GRADE)),
    DEFAULT_SETTINGS.furiganaMinGrade,
  ),
  fontStep: v.fallback(v.picklist(FONT_STEPS), DEFAULT_SETTINGS.fontStep),
  speechRate: v.fallback(
    v.pipe(v.number(), v.minValue(MIN_SPEECH_RATE), v.maxValue(MAX_SPEECH_RATE)),
    DEFAULT_SETTINGS.speechRate,
  ),
  targetLang: v.fallback(nonEmptyStringSchema, DEFAULT_SETTINGS.targetLang),
  historyLimit: v.fallback(v.picklist(HISTORY_LIMITS), DEFAULT_SETTINGS.historyLimit),
  appearance: v.fallback(v.picklist(APPEARANCES), DEFAULT_SETTINGS.appearance),
  isPackOfferDismissed: v.fallback(v.boolean(), DEFAULT_SETTINGS.isPackOfferDismissed),
});

/** A passage is readable as long as its `id` and `text` are valid. */
export const passageSchema: Schema<Passage> = v.object({
  id: v.string(),
  text: nonEmptyStringSchema,
  source: v.fallback(v.picklist(PASSAGE_SOURCES), 'paste'),
  createdAt: timestampSchema,
  openedAt: timestampSchema,
  sequence: v.fallback(countSchema, 0),
  // Falling back to true protects a passage that may have been a favorite from pruning.
  isFavorite: v.fallback(v.boolean(), true),
  pickedReadings: v.fallback(
    v.array(v.object({ start: countSchema, end: countSchema, reading: v.string() })),
    [],
  ),
  translation: v.fallback(v.nullable(v.array(v.string())), null),
  translationLang: v.fallback(v.nullable(v.string()), null),
});

export const indexManifestSchema: Schema<IndexManifest> = v.object({
  nextSequence: v.number(),
  pages: v.array(v.tuple([v.number(), v.number(), v.number()])),
});

export const indexPageSchema: Schema<IndexEntry[]> = v.array(
  v.object({ id: v.string(), sequence: v.number(), isFavorite: v.boolean() }),
);

export const tokenIdsSchema: Schema<string[]> = v.array(v.string());

/** Returns undefined when the value at `key` is absent, is not JSON or does not match `schema`. */
export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema<Value>,
): Value | undefined {
  const json = storage.getString(key);
  try {
    return json ? v.parse(schema, JSON.parse(json)) : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the remainder of every key that starts with `prefix`. */
export function listKeySuffixes(storage: KeyValueStorage, prefix: string): string[] {
  return storage
    .getAllKeys()
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
