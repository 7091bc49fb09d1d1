import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { findPosLabel, USAGE_LABELS } from '../../engine/dictionary/tagLabels';
import { DATA_DIRECTORY } from '../paths';

interface EdictSense {
  /** Part-of-speech codes such as `n`, `v5m` and `adj-i`. */
  pos: string[];
  /** Usage, field and dialect codes such as `uk`, `arch` and `food`. */
  tags: string[];
  glosses: string[];
}

/** One EDICT line: one spelling with one reading. */
export interface EdictEntry {
  /** As written in the file, where Latin letters and digits are full-width. */
  headword: string;
  /** Hiragana or katakana; equal to `headword` for a kana word. */
  reading: string;
  /** Codes that mark this spelling or reading as irregular, such as `iK`, `ok` and `ateji`. */
  formTags: string[];
  isCommon: boolean;
  senses: EdictSense[];
}

const EDICT_PATH = join(DATA_DIRECTORY, 'edrdg', 'edict.gz');
const COMMON_MARKER = '(P)';
const FORM_TAGS = new Set(['ateji', 'gikun', 'iK', 'ik', 'io', 'oK', 'ok', 'rK', 'rk', 'sK', 'sk']);
const HEAD_PATTERN = /^(\S+) (?:\[(\S+)\] )?$/;
const LEADING_GROUP_PATTERN = /^[({]([\w,:-]+)[)}] /;

interface ParsedField {
  formTags: string[];
  pos: string[];
  tags: string[];
  startsSense: boolean;
  gloss: string;
}

/** A gloss may itself start with a parenthesis, so only groups of known codes are consumed. */
function parseField(text: string, nextSenseNumber: number): ParsedField {
  const field: ParsedField = { formTags: [], pos: [], tags: [], startsSense: false, gloss: text };
  for (let match; (match = LEADING_GROUP_PATTERN.exec(field.gloss));) {
    const codes = match[1].split(',');
    if (match[1] === String(nextSenseNumber)) {
      field.startsSense = true;
    } else if (codes.every(code => findPosLabel(code) !== undefined)) {
      field.startsSense = true;
      field.pos.push(...codes);
    } else if (codes.every(code => FORM_TAGS.has(code))) {
      field.formTags.push(...codes);
    } else if (field.startsSense && codes.every(code => USAGE_LABELS.has(code))) {
      field.tags.push(...codes);
    } else {
      break;
    }
    field.gloss = field.gloss.slice(match[0].length);
  }
  return field;
}

/** Parses a line of the form `headword [reading] /(pos) (1) (tags) gloss/gloss/…/(P)/`. */
export function parseEdictLine(line: string): EdictEntry {
  const [head, ...fields] = line.split('/');
  const match = HEAD_PATTERN.exec(head);
  if (!match) {
    throw new Error(`Malformed EDICT line: ${line}`);
  }
  const [, headword, reading = headword] = match;
  const entry: EdictEntry = { headword, reading, formTags: [], isCommon: false, senses: [] };
  for (const text of fields) {
    if (text === COMMON_MARKER) {
      entry.isCommon = true;
    } else if (text !== '') {
      const { formTags, pos, tags, startsSense, gloss } = parseField(text, entry.senses.length + 1);
      const currentSense = entry.senses.at(-1);
      entry.formTags.push(...formTags);
      if (currentSense && !startsSense) {
        currentSense.glosses.push(text);
      } else {
        // A sense without its own part of speech inherits that of the previous sense.
        entry.senses.push({ pos: pos.length > 0 ? pos : (currentSense?.pos ?? []), tags, glosses: [gloss] });
      }
    }
  }
  return entry;
}

export function readEdictEntries(): EdictEntry[] {
  const text = new TextDecoder('euc-jp').decode(gunzipSync(readFileSync(EDICT_PATH)));
  const [, ...linesAfterHeader] = text.trimEnd().split('\n');
  return linesAfterHeader.map(parseEdictLine).filter(entry => entry.senses.length > 0);
}
