import { toHiragana, toKatakana } from '../../../engine/text/kana';
import { createPreview } from '../../store/preview';

/** In UTF-16 units. A later match gets an excerpt that starts shortly before it. */
const MAX_UNSHIFTED_MATCH_OFFSET = 30;
const LEADING_CONTEXT_LENGTH = 12;

/** A preview split around the first match. */
export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** Returns a pattern that ignores case, character width, kana type and whitespace; null for a blank query. */
export function createSearchPattern(query: string): RegExp | null {
  const characters = Array.from(query.normalize('NFKC').replace(/\s/g, ''));
  if (characters.length === 0) {
    return null;
  }
  const atoms = characters.map(character => {
    const kanaForms = toHiragana(character) + toKatakana(character);
    return kanaForms === character.repeat(2)
      ? character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&')
      : `[${kanaForms}]`;
  });
  return new RegExp(atoms.join('\\s*'), 'i');
}

function createExcerpt(line: string, matchStart: number, matchLength: number): Excerpt {
  const before =
    matchStart <= MAX_UNSHIFTED_MATCH_OFFSET
      ? line.slice(0, matchStart)
      : `…${line.slice(matchStart - LEADING_CONTEXT_LENGTH, matchStart).replace(/^[\uDC00-\uDFFF]/, '')}`;
  const remainder = createPreview(before + line.slice(matchStart)).slice(before.length);
  return { before, match: remainder.slice(0, matchLength), after: remainder.slice(matchLength) };
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function findExcerpt(text: string, pattern: RegExp): Excerpt | undefined {
  const normalizedText = text.normalize('NFKC');
  if (!pattern.test(normalizedText)) {
    return undefined;
  }
  // The original spelling is tried first, so that most excerpts show the text as written.
  const match = pattern.exec(collapseWhitespace(text)) ?? pattern.exec(collapseWhitespace(normalizedText));
  return match ? createExcerpt(match.input, match.index, match[0].length) : undefined;
}
