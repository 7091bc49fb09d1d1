import type { TextRange, Token } from '../token';
import { removePotential } from './conjugation/baseVerbs';
import { isWord } from './neighbours';

/** Consecutive tokens, in a form under which the dictionary may list them as a phrase. */
export interface PhraseCandidate extends TextRange {
  firstIndex: number;
  lastIndex: number;
  spelling: string;
  reading: string;
}

const MAX_PHRASE_TOKEN_COUNT = 7;
/** Inflections at which a grammar pattern starts, as in 行か + なければならない. */
const PATTERN_START = /(なければ|なくて[はも]?|ない|なきゃ|なくちゃ|ねば|ざる|ずに?|[てで][はも]?)$/;
/** Sequences that EDICT lists as idioms, but that nearly always have their literal meaning. */
const LITERAL_SEQUENCES =
  /^(.れ[はが]|ここに|こと[にで]|ところ[でが]|(とき|時)に|をして|にして|ものを|といい|と(いっ|言っ)[たて]|そのこと|その中|ある(とき|時)|て[はも]|では|ないで?す?か?)$/;

function toPlainNegative(text: string): string {
  return text
    .replace(/^(あり|ござい)ません.*/, 'ない')
    .replace(/りません.*/, 'らない')
    .replace(/(ません|な(かった|く|ければ|い)).*/, 'ない');
}

/** Maps each spelling in which `token` can end a phrase to its reading. */
function listEndings({ normalizedSurface, reading, lemma, lemmaReading }: Token): Map<string, string> {
  const endings = new Map([
    [normalizedSurface, reading],
    [toPlainNegative(normalizedSurface), toPlainNegative(reading)],
    [lemma, lemmaReading],
    [lemma.replace(/^です$/, 'だ'), lemmaReading.replace(/^です$/, 'だ')],
    [removePotential(lemma), removePotential(lemmaReading)],
  ]);
  endings.delete('');
  return endings;
}

function listForms(tokens: readonly Token[], firstIndex: number, lastIndex: number): PhraseCandidate[] {
  const [first, last] = [tokens[firstIndex], tokens[lastIndex]];
  const leadingWords = tokens.slice(firstIndex, lastIndex);
  const inflection =
    first.pos === 'verb' && first !== last ? PATTERN_START.exec(first.normalizedSurface)?.[0] : undefined;
  return [...listEndings(last)].flatMap(([endingSpelling, endingReading]) => {
    const spelling = leadingWords.map(word => word.normalizedSurface).join('') + endingSpelling;
    const reading = leadingWords.map(word => word.reading).join('') + endingReading;
    const whole = { firstIndex, lastIndex, start: first.start, end: last.end, spelling, reading };
    if (inflection === undefined) {
      return [whole];
    }
    const pattern = {
      start: first.end - inflection.length,
      spelling: inflection + spelling.slice(first.normalizedSurface.length),
      reading: inflection + reading.slice(first.reading.length),
    };
    return [whole, { ...whole, ...pattern }];
  });
}

/** Returns the candidates that include `tokens[index]`, longest first. */
export function listPhraseCandidates(tokens: readonly Token[], index: number): PhraseCandidate[] {
  const candidates: PhraseCandidate[] = [];
  for (let tokenCount = MAX_PHRASE_TOKEN_COUNT; tokenCount >= 1; tokenCount--) {
    for (let firstIndex = Math.max(0, index - tokenCount + 1); firstIndex <= index; firstIndex++) {
      const words = tokens.slice(firstIndex, firstIndex + tokenCount);
      if (words.length === tokenCount && words.every(isWord)) {
        candidates.push(...listForms(tokens, firstIndex, firstIndex + tokenCount - 1));
      }
    }
  }
  return candidates.filter(
    ({ spelling }) => spelling !== tokens[index].lemma && !LITERAL_SEQUENCES.test(spelling),
  );
}
