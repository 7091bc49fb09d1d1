import * as z from 'zod/mini';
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
  historyLimit: 500,
  appearance: 'system',
  isPackOfferDismissed: false,
};

type Schema<Value> = z.ZodMiniType<Value>;

/** An invalid or missing field takes its default without affecting the others. */
export const settingsSchema: Schema<Settings> = z.object({
  furiganaOn: z.catch(z.boolean(), DEFAULT_SETTINGS.furiganaOn),
  furiganaMinGrade: z.catch(
    z.int().check(z.gte(0), z.lte(SECONDARY_GRADE)),
    DEFAULT_SETTINGS.furiganaMinGrade,
  ),
  fontStep: z.catch(z.literal(FONT_STEPS), DEFAULT_SETTINGS.fontStep),
  speechRate: z.catch(
    z.number().check(z.gte(MIN_SPEECH_RATE), z.lte(MAX_SPEECH_RATE)),
    DEFAULT_SETTINGS.speechRate,
  ),
  targetLang: z.catch(z.string().check(z.minLength(1)), DEFAULT_SETTINGS.targetLang),
  historyLimit: z.catch(z.literal(HISTORY_LIMITS), DEFAULT_SETTINGS.historyLimit),
  appearance: z.catch(z.literal(APPEARANCES), DEFAULT_SETTINGS.appearance),
  isPackOfferDismissed: z.catch(z.boolean(), DEFAULT_SETTINGS.isPackOfferDismissed),
});

const countSchema = z.int().check(z.gte(0));
const timestampSchema = z.catch(z.iso.datetime(), new Date(0).toISOString());

/** A passage is readable as long as its `id` and `text` are valid. */
export const passageSchema: Schema<Passage> = z.object({
  id: z.string(),
  text: z.string().check(z.minLength(1)),
  source: z.catch(z.literal(PASSAGE_SOURCES), 'paste'),
  createdAt: timestampSchema,
  openedAt: timestampSchema,
  sequence: z.catch(countSchema, 0),
  // Falling back to true protects a passage that may have been a favorite from pruning.
  isFavorite: z.catch(z.boolean(), true),
  pickedReadings: z.catch(
    z.array(z.object({ start: countSchema, end: countSchema, reading: z.string() })),
    [],
  ),
  translation: z.catch(z.nullable(z.array(z.string())), null),
  translationLang: z.catch(z.nullable(z.string()), null),
});

export const indexManifestSchema: Schema<IndexManifest> = z.object({
  nextSequence: z.number(),
  pages: z.array(z.tuple([z.number(), z.number(), z.number()])),
});

export const indexPageSchema: Schema<IndexEntry[]> = z.array(
  z.object({ id: z.string(), sequence: z.number(), isFavorite: z.boolean() }),
);

export const tokenIdsSchema: Schema<string[]> = z.array(z.string());

/** Returns undefined when the value at `key` is absent, is not JSON or does not match `schema`. */
export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema<Value>,
): Value | undefined {
  const json = storage.getString(key);
  try {
    return json ? schema.parse(JSON.parse(json)) : undefined;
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
