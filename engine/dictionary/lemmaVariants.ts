import type { PartOfSpeech } from '../token';
import { listVerbsOfStem, removePotential } from './conjugation/wordClasses';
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
  /^(ください|下さい|いらっしゃい(ませ)?|いけ(ない|ません)|す[みい]ません|でしょう?|だろう?|なら)$/;

/** Affixes that the analyzer may keep on a lemma: する, an honorific, lengthening in speech, a particle. */
const AFFIX_PENALTIES: readonly (readonly [pattern: RegExp, penalty: number])[] = [
  [/する$/, 2.5],
  [/^[おご御]/, 3],
  [/^[おご御]|する$/g, 3.5],
  [/[ー〜~]|[ぁぃぅぇぉっ]+$/g, 5],
  [/^に(?=[一-鿿])|(?<=[一-鿿].*)([はの]|たる)$/g, 6],
];
const HUMBLE_VERB_PATTERN = /^お(.+)する$/;
const HUMBLE_VERB_PENALTY = 3;
const DERIVED_VERB_PENALTY = 1.5;
const FIXED_FORM_PENALTY = -6;
const NOMINAL_STEM_PENALTY = -5;
const SURFACE_PENALTY = 5;

/** Whether a bare verb stem stands where a noun would, as にぎり does in 特上にぎり. */
function isNominalStem({ lemma, normalizedSurface, pos, neighbours: { before, after } }: WordQuery): boolean {
  const isStem = listVerbsOfStem(normalizedSurface).includes(lemma);
  const hasArgument = before.length > 0 && (isCaseParticle(before[0]) || before[0].pos === 'verb');
  const precedesNoun =
    after.length === 0 || /^(noun|number)$/.test(after[0].pos) || /^[のをがは¥(]$/.test(after[0].lemma);
  return pos === 'verb' && isStem && normalizedSurface.length > 1 && !hasArgument && precedesNoun;
}

export function listLemmaVariants(query: WordQuery): LemmaVariant[] {
  const { lemma, lemmaReading: reading, normalizedSurface: surface, pos } = query;
  const variants: LemmaVariant[] = [{ lemma, reading, surface, pos, penalty: 0 }];
  for (const [pattern, penalty] of AFFIX_PENALTIES) {
    const root = lemma.replace(pattern, '');
    const rootSurface = surface.slice(Math.max(0, lemma.indexOf(root)));
    variants.push({ lemma: root, reading: reading.replace(pattern, ''), surface: rootSurface, pos, penalty });
  }
  if (pos === 'verb') {
    // The analyzer derives 接して from the literary 接す, which EDICT lists as 接する.
    const toListedVerb = (verb: string): string =>
      verb.endsWith('す') ? `${verb}る` : (removePotential(verb) ?? '');
    variants.push({
      lemma: toListedVerb(lemma),
      reading: toListedVerb(reading),
      surface,
      pos,
      penalty: DERIVED_VERB_PENALTY,
    });
  }
  if (HUMBLE_VERB_PATTERN.test(lemma)) {
    const [verbs, readings] = [lemma, reading].map(text =>
      listVerbsOfStem(text.replace(HUMBLE_VERB_PATTERN, '$1')),
    );
    variants.push(
      ...verbs.map((verb, index) => ({
        lemma: verb,
        reading: readings[index],
        surface: surface.slice(1),
        pos,
        penalty: HUMBLE_VERB_PENALTY,
      })),
    );
  }
  const asWritten = { lemma: surface, reading: '', surface, pos, penalty: SURFACE_PENALTY };
  if (FIXED_FORMS.test(surface)) {
    variants.push({ ...asWritten, penalty: FIXED_FORM_PENALTY });
  } else if (isNominalStem(query)) {
    const stemReading = reading.slice(0, -1) + surface.slice(lemma.length - 1);
    variants.push({ ...asWritten, reading: stemReading, pos: 'noun', penalty: NOMINAL_STEM_PENALTY });
  } else {
    variants.push(asWritten);
  }
  return variants.filter(
    (variant, index) =>
      variant.lemma !== '' && variants.findIndex(other => other.lemma === variant.lemma) === index,
  );
}
