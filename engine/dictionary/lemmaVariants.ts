import { containsKanji } from '../text/script';
import type { PartOfSpeech } from '../token';
import { removePotential, removeVoice, STEM_CONVERTERS } from './conjugation/baseVerbs';
import { isCaseParticle } from './neighbours';
import type { WordQuery } from './types';

/** A form under which the dictionary may list a word. */
export interface LemmaVariant {
  lemma: string;
  reading: string;
  /** The text that is a conjugation of `lemma`. */
  surface: string;
  pos: PartOfSpeech;
  /** Subtracted from the score of the entries found under `lemma`. */
  penalty: number;
}

/** Conjugated forms that learners know as words in their own right. */
const FIXED_FORMS =
  /^(ください|下さい|いらっしゃい(ませ)?|いけ(ない|ません)|す[みい]ません|すまない|むこう|でしょう?|だろう?|なら)$/;

/** Affixes that the analyzer may keep on a lemma: する, an honorific, lengthening in speech, a particle. */
const AFFIX_PENALTIES: readonly (readonly [pattern: RegExp, penalty: number])[] = [
  [/する$/, 2.5],
  [/^[おご御]/, 3],
  [/^[おご御]|する$/g, 3.5],
  [/[ー〜~]|[ぁぃぅぇぉっ]+$/g, 5],
  [/^に(?=[一-鿿])|(?<=[一-鿿].*)([はの]|たる)$|(?<=..)と$/g, 6],
];
const HUMBLE_VERB_PATTERN = /^お(.+)する$/;
const HUMBLE_VERB_PENALTY = 3;
const DERIVED_VERB_PENALTY = 1.5;
const LAST_RESORT_PENALTY = 9;
const FIXED_FORM_PENALTY = -12;
const NOMINAL_STEM_PENALTY = -5;
const ADVERBIAL_FORM_PENALTY = -1;
const SURFACE_PENALTY = 5;

/** Whether a bare verb stem stands where a noun would, as にぎり does in 特上にぎり. */
function isNominalStem({ lemma, normalizedSurface, pos, neighbours: { before, after } }: WordQuery): boolean {
  const isStem = STEM_CONVERTERS.some(toVerb => toVerb(normalizedSurface) === lemma);
  const hasArgument = before.length > 0 && (isCaseParticle(before[0]) || before[0].pos === 'verb');
  const precedesNoun =
    after.length === 0 ||
    /^(noun|number)$/.test(after[0].pos) ||
    /^([のをがはだ¥(]|です)$/.test(after[0].lemma);
  return pos === 'verb' && isStem && normalizedSurface.length > 1 && !hasArgument && precedesNoun;
}

/** Whether よく or 早く is an adverb with senses of its own, as in 早く起きる but not 早くなる. */
function isAdverbialForm({ normalizedSurface, pos, neighbours: { after } }: WordQuery): boolean {
  return (
    pos === 'iAdjective' &&
    /^[よ良早]く$/.test(normalizedSurface) &&
    !/^(なる|する|ない|ある|[、はも])$/.test(after[0]?.lemma ?? '')
  );
}

/** The surface form competes with the lemma only where it acts as a word of its own. */
function createSurfaceVariant(query: WordQuery): LemmaVariant {
  const { lemma, lemmaReading, normalizedSurface: surface, pos } = query;
  const reading = lemmaReading.slice(0, -1) + surface.slice(lemma.length - 1);
  const variant = { lemma: surface, reading, surface };
  if (isNominalStem(query)) {
    return { ...variant, pos: 'noun', penalty: NOMINAL_STEM_PENALTY };
  }
  if (isAdverbialForm(query)) {
    return { ...variant, pos: 'adverb', penalty: ADVERBIAL_FORM_PENALTY };
  }
  // After 〜ては or 〜なければ, ならない expresses a prohibition or an obligation.
  const [previousWord] = query.neighbours.before;
  const isModal =
    surface === 'ならない' &&
    (previousWord?.pos === 'verb' ||
      (previousWord?.lemma === 'は' && query.neighbours.before[1]?.pos === 'verb'));
  return {
    ...variant,
    pos,
    penalty: isModal || FIXED_FORMS.test(surface) ? FIXED_FORM_PENALTY : SURFACE_PENALTY,
  };
}

function listVerbVariants({
  lemma,
  lemmaReading,
  normalizedSurface: surface,
  pos,
}: WordQuery): LemmaVariant[] {
  const createVariant = (convert: (verb: string) => string, penalty: number): LemmaVariant => ({
    lemma: convert(lemma),
    reading: convert(lemmaReading),
    surface,
    pos,
    penalty,
  });
  if (HUMBLE_VERB_PATTERN.test(lemma)) {
    return STEM_CONVERTERS.map(toVerb => ({
      ...createVariant(verb => toVerb(verb.replace(HUMBLE_VERB_PATTERN, '$1')), HUMBLE_VERB_PENALTY),
      surface: surface.slice(1),
    }));
  }
  // A verb in kana or in す often only looks derived: さらす is not a form of さる.
  const baseVerbPenalty =
    containsKanji(lemma) && lemma.endsWith('る') ? DERIVED_VERB_PENALTY : LAST_RESORT_PENALTY;
  return [
    createVariant(removePotential, baseVerbPenalty),
    createVariant(removeVoice, baseVerbPenalty),
    // The analyzer derives 接して from the literary 接す, and あった always from ある.
    createVariant(verb => verb.replace(/す$/, 'する'), DERIVED_VERB_PENALTY),
    createVariant(verb => (surface.startsWith('あっ') ? 'あう' : verb), DERIVED_VERB_PENALTY),
  ];
}

export function listLemmaVariants(query: WordQuery): LemmaVariant[] {
  const { lemma, lemmaReading: reading, normalizedSurface: surface, pos } = query;
  const variants: LemmaVariant[] = [
    { lemma, reading, surface, pos, penalty: 0 },
    ...AFFIX_PENALTIES.map(([pattern, penalty]) => {
      const root = lemma.replace(pattern, '');
      const rootSurface = surface.slice(Math.max(0, lemma.indexOf(root)));
      return { lemma: root, reading: reading.replace(pattern, ''), surface: rootSurface, pos, penalty };
    }),
    ...(pos === 'verb' ? listVerbVariants(query) : []),
    createSurfaceVariant(query),
  ];
  return variants.filter(
    (variant, index) =>
      variant.lemma !== '' && variants.findIndex(other => other.lemma === variant.lemma) === index,
  );
}
