import type { ConjugationStep } from '../types';
import { CONJUGATION_RULES } from './rules';
import { type Stem, WORD_CLASSES, type WordClass } from './wordClasses';

interface Analysis {
  /** The word so far, in dictionary form. */
  form: string;
  wordClass: WordClass;
  steps: ConjugationStep[];
}

const MAX_STEP_COUNT = 12;

/** Returns the part of the form that no further conjugation changes. */
function removeEnding({ form, wordClass }: Pick<Analysis, 'form' | 'wordClass'>): string {
  return form.slice(0, form.length - WORD_CLASSES[wordClass].ending.length);
}

/** Returns every one-step extension of `analysis` that can still grow into `surface`. */
function extendAnalysis(analysis: Analysis, surface: string): Analysis[] {
  const extensions: Analysis[] = [];
  for (const [stem, variants] of Object.entries(WORD_CLASSES[analysis.wordClass].stems)) {
    const stemForms = variants
      .split('|')
      .map(variant => removeEnding(analysis) + variant)
      .filter(stemForm => surface.startsWith(stemForm));
    // A pattern such as 〜ている already names the te-form, so it replaces that step.
    const earlierSteps = stem === 'te' ? analysis.steps.slice(0, -1) : analysis.steps;
    for (const stemForm of stemForms) {
      for (const [label, pattern, explanation, suffixes, wordClass] of CONJUGATION_RULES) {
        for (const suffix of suffixes[stem as Stem]?.split('|') ?? []) {
          const form = stemForm + suffix;
          if (surface.startsWith(removeEnding({ form, wordClass }))) {
            extensions.push({
              form,
              wordClass,
              steps: [...earlierSteps, { label, pattern, explanation, suffix, form }],
            });
          }
        }
      }
    }
  }
  return extensions;
}

/**
 * Returns the shortest list of steps that turns `lemma` into `surface`, or null when a word of
 * `wordClasses` has no such form.
 */
export function parseConjugation(
  surface: string,
  lemma: string,
  wordClasses: readonly WordClass[],
): ConjugationStep[] | null {
  if (surface === lemma) {
    return [];
  }
  let analyses: Analysis[] = wordClasses
    .filter(wordClass => lemma.endsWith(WORD_CLASSES[wordClass].ending))
    .map(wordClass => ({ form: lemma, wordClass, steps: [] }));
  const visitedStates = new Set<string>();
  for (let stepCount = 0; stepCount <= MAX_STEP_COUNT; stepCount++) {
    const complete = analyses.find(analysis => analysis.form === surface);
    if (complete) {
      return complete.steps;
    }
    analyses = analyses
      .flatMap(analysis => extendAnalysis(analysis, surface))
      .filter(({ form, wordClass }) => {
        const isNewState = !visitedStates.has(form + wordClass);
        visitedStates.add(form + wordClass);
        return isNewState;
      });
  }
  return null;
}
