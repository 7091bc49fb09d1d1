import { composeReading } from '../furigana/alignReading';
import type { Lemma, TextRange, Token } from '../token';
import { EMPTY_LIST, type Morpheme, type MorphemeReading } from './morpheme';
import { applySuffixRule } from './wordClass';

function readsAsWritten(choice: MorphemeReading): boolean {
  return choice.ruby.length === 0 && !choice.wordClass.hasKatakana && choice.reading === null;
}

function getKana(text: string, { start, end }: TextRange, choice: MorphemeReading): string {
  return readsAsWritten(choice)
    ? text.slice(start, end)
    : (choice.reading ?? composeReading(text, start, end, choice.ruby));
}

/** `inflectionKana` is the reading of the morphemes that follow `head` in its token. */
function listAlternativeReadings(text: string, head: Morpheme, inflectionKana: string): string[] {
  return head.alternatives.map(choice => getKana(text, head, choice) + inflectionKana);
}

function collectLemmas(text: string, head: Morpheme, inflectionKana: string): Token['lemmasByReading'] {
  const surface = text.slice(head.start, head.end);
  const lemmas = [head, ...head.alternatives].map((choice): [string, Lemma] => {
    const kana = getKana(text, head, choice);
    const { lemmaRule, lemmaReadingRule } = choice.wordClass;
    return [
      kana + inflectionKana,
      { lemma: applySuffixRule(surface, lemmaRule), lemmaReading: applySuffixRule(kana, lemmaReadingRule) },
    ];
  });
  return lemmas.some(([, { lemma }]) => lemma !== lemmas[0][1].lemma)
    ? Object.fromEntries(lemmas)
    : undefined;
}

/** Joins `morphemes` from `startIndex` up to `endIndex` into a token with offsets into the normalized `text`. */
export function createToken(
  text: string,
  morphemes: readonly Morpheme[],
  startIndex: number,
  endIndex: number,
): Token {
  const head = morphemes[startIndex];
  const { start, wordClass, alternatives } = head;
  const { end } = morphemes[endIndex - 1];
  const surface = text.slice(start, end);
  const headSurface = end === head.end ? surface : text.slice(start, head.end);
  const headKana = readsAsWritten(head) ? headSurface : getKana(text, head, head);
  let lemma = applySuffixRule(headSurface, wordClass.lemmaRule);
  let lemmaReading = applySuffixRule(headKana, wordClass.lemmaReadingRule);
  let { pos } = wordClass;
  let { ruby } = head;
  let inflectionKana = '';
  for (let index = startIndex + 1; index < endIndex; index++) {
    const morpheme = morphemes[index];
    inflectionKana += getKana(text, morpheme, morpheme);
    ruby = morpheme.ruby.length > 0 ? ruby.concat(morpheme.ruby) : ruby;
    if (morpheme.wordClass.role === 'suruVerb') {
      pos = 'verb';
      lemma += 'する';
      lemmaReading += 'する';
    }
  }
  const hasAlternatives = alternatives.length > 0;
  return {
    index: 0,
    start,
    end,
    surface,
    normalizedSurface: surface,
    reading: end === head.end ? headKana : headKana + inflectionKana,
    lemma,
    lemmaReading,
    pos,
    hasKanji: false,
    kanjiGrade: 0,
    ruby,
    alternativeReadings: hasAlternatives ? listAlternativeReadings(text, head, inflectionKana) : EMPTY_LIST,
    lemmasByReading:
      hasAlternatives && wordClass.pos === 'verb' ? collectLemmas(text, head, inflectionKana) : undefined,
    isReadingGuessed: head.isReadingGuessed,
    senseId: null,
  };
}
