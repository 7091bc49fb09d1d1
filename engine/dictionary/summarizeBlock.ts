import { containsJapanese } from '../text/script';
import type { Token } from '../token';
import { describeWord } from './describeWord';
import { findNeighbours, isContentWord, isWord } from './neighbours';
import { formatQuantity, splitQuantity } from './quantity';
import type { Neighbours, SqlQuery, WordDetails, WordMatch } from './types';

const MAX_BLOCK_LENGTH = 32;
const MAX_MEANING_COUNT = 6;
/** の and と join the nouns of a dish; any other particle belongs to a sentence. */
const LINKING_PARTICLE_PATTERN = /^[のと]$/;
const SENTENCE_PUNCTUATION_PATTERN = /[。!?]/;
/** What English menus say, where EDICT lists another gloss first. */
const MENU_GLOSSES = ['draft beer', 'shrimp', 'including', 'menu', 'squid'];
const HONORIFIC_PATTERN = /^[おご御]$/;

function isSentenceWord({ token, conjugation }: WordDetails, isLastWord: boolean): boolean {
  return (
    token.pos === 'auxiliary' ||
    (token.pos === 'particle' && !LINKING_PARTICLE_PATTERN.test(token.lemma)) ||
    (isLastWord && conjugation.some(step => step.suffix !== ''))
  );
}

/** Returns one gloss without its notes. */
function formatMeaning({ entry }: WordMatch): string {
  const [{ glosses }] = entry.senses;
  const gloss = glosses.find(text => MENU_GLOSSES.includes(text)) ?? glosses[0];
  return gloss.replace(/\s*\((?:[^()]|\([^()]*\))*\)|, esp\..*/g, '').trim() || gloss;
}

/** Numbers are given in digits, except those that already are and have no unit to explain. */
function formatNumber({ token, parts }: WordDetails, quantity: number): string[] {
  const units = parts.map(formatMeaning).map(meaning => (meaning.startsWith('counter') ? '×' : meaning));
  return containsJapanese(token.surface)
    ? [[formatQuantity(quantity), ...units].join(' ').replace(' ×', '×')]
    : [];
}

/** A word without a meaning stays in Japanese, so that the summary does not silently omit it. */
function listMeanings(details: WordDetails, { before: [previous], after: [next] }: Neighbours): string[] {
  const { token, match, parts, isName } = details;
  const { quantity, unit } = splitQuantity(token.normalizedSurface);
  if (quantity !== null && (unit === '円' || next?.lemma === '円' || previous?.lemma.endsWith('¥'))) {
    return [`¥${formatQuantity(quantity)}`];
  }
  if (quantity !== null && (unit === '' || details.quantity !== null)) {
    return formatNumber(details, quantity);
  }
  const isYenAfterNumber = token.lemma === '円' && previous?.pos === 'number';
  if (
    isYenAfterNumber ||
    token.pos === 'particle' ||
    HONORIFIC_PATTERN.test(token.lemma) ||
    !containsJapanese(token.surface)
  ) {
    return [];
  }
  // The literal meaning of a place name such as 青葉 in 青葉市 would mislead.
  const matches = match && !(isName && next?.pos === 'suffix') ? [match] : parts;
  return matches.length > 0 ? matches.map(formatMeaning) : [token.normalizedSurface];
}

export async function summarizeBlock(sql: SqlQuery, tokens: readonly Token[]): Promise<string | null> {
  const text = tokens.map(token => token.normalizedSurface).join('');
  if (text.length > MAX_BLOCK_LENGTH || !containsJapanese(text) || SENTENCE_PUNCTUATION_PATTERN.test(text)) {
    return null;
  }
  const words = tokens.filter(isWord);
  const meanings: string[] = [];
  let coveredEnd = 0;
  for (const token of words) {
    if (token.start < coveredEnd) {
      continue;
    }
    const index = tokens.indexOf(token);
    const details = await describeWord(sql, tokens, index);
    const phrase = details.phrases.find(
      ({ start }) => start === token.start && (index === 0 || isContentWord(token) || token.pos === 'prefix'),
    );
    if (phrase) {
      meanings.push(formatMeaning(phrase));
      coveredEnd = phrase.end;
    } else if (isSentenceWord(details, token === words[words.length - 1])) {
      return null;
    } else {
      meanings.push(...listMeanings(details, findNeighbours(tokens, index, index)));
    }
  }
  return meanings.length > MAX_MEANING_COUNT || meanings.every(containsJapanese)
    ? null
    : meanings.join(' · ');
}
