import { removePotential } from './conjugation/wordClasses';
import type { WordQuery } from './types';

/** A form under which the dictionary may list a word. */
export interface LemmaVariant {
  lemma: string;
  reading: string;
  /** The text that is a conjugation of `lemma`. */
  surface: string;
  /** Subtracted from the score of the entries found under `lemma`. */
  penalty: number;
}

/** Conjugated forms that learners know as words in their own right. */
const FIXED_FORMS =
  /^(ください|下さい|いらっしゃい(ませ)?|いけ(ない|ません)|す[みい]ません|でしょう?|だろう?|なら)$/;

/** Affixes that the analyzer may keep on a lemma: する, an honorific, and lengthening in speech. */
const AFFIX_PENALTIES: readonly (readonly [pattern: RegExp, penalty: number])[] = [
  [/する$/, 2.5],
  [/^[おご御]/, 3],
  [/^[おご御]|する$/g, 3.5],
  [/[ー〜~]|[ぁぃぅぇぉっ]+$/g, 5],
];
const POTENTIAL_PENALTY = 1.5;
const FIXED_FORM_PENALTY = -6;
const SURFACE_PENALTY = 5;

export function listLemmaVariants({
  lemma,
  lemmaReading,
  normalizedSurface: surface,
  pos,
}: WordQuery): LemmaVariant[] {
  const variants: LemmaVariant[] = [{ lemma, reading: lemmaReading, surface, penalty: 0 }];
  for (const [pattern, penalty] of AFFIX_PENALTIES) {
    const root = lemma.replace(pattern, '');
    const rootSurface = surface.slice(Math.max(0, lemma.indexOf(root)));
    variants.push({ lemma: root, reading: lemmaReading.replace(pattern, ''), surface: rootSurface, penalty });
  }
  const plainVerb = pos === 'verb' ? removePotential(lemma) : null;
  if (plainVerb !== null) {
    variants.push({
      lemma: plainVerb,
      reading: removePotential(lemmaReading) ?? '',
      surface,
      penalty: POTENTIAL_PENALTY,
    });
  }
  variants.push({
    lemma: surface,
    reading: '',
    surface,
    penalty: FIXED_FORMS.test(surface) ? FIXED_FORM_PENALTY : SURFACE_PENALTY,
  });
  return variants.filter(
    (variant, index) =>
      variant.lemma !== '' && variants.findIndex(other => other.lemma === variant.lemma) === index,
  );
}
