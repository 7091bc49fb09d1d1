import { createPathFinder, mapPath } from '../../engine/analyzer/lattice';
import type { Lexicon } from '../../engine/analyzer/lexiconFormat';
import { createMorphemeDecoder, type Morpheme } from '../../engine/analyzer/morpheme';
import {
  type Attachment,
  getAttachment,
  getLeftBond,
  getRightBond,
  isCompoundBond,
} from '../../engine/readings/attachment';
import {
  extractNeighbourFeatures,
  extractSentenceFeatures,
  getTemplate,
  Template,
} from '../../engine/readings/contextFeatures';
import { isInFullName } from '../../engine/readings/fullNames';
import { mergeNumbers } from '../../engine/readings/mergeNumbers';
import { groupBy } from '../../engine/groupBy';
import { type Candidate, getStem } from '../lexicon/readingCandidates';
import { PROHIBITIVE_COST } from '../lexicon/rowFactory';
import type { Vocabulary } from '../lexicon/vocabulary';
import { judgeRuby } from './matchGold';
import type { TrainingSentence } from './trainingData';

/** One occurrence of a word with several readings. */
export interface Example {
  sentence: TrainingSentence;
  stem: string;
  attachment: Attachment;
  features: number[];
  candidates: Candidate[];
  /** By candidate. */
  isCorrect: boolean[];
  /** True if the candidates are those of another form of the verb, so that their priors do not apply. */
  isBorrowed: boolean;
}

const INFLECTION_INDEPENDENT_TEMPLATES = [
  Template.PreviousTag,
  Template.PreviousCharacter,
  Template.PreviousWord,
  Template.PreviousTwoWords,
  Template.PreviousContent,
  Template.Argument,
  Template.Topic,
];

function judgeCandidates(sentence: TrainingSentence, morpheme: Morpheme, candidates: Candidate[]): boolean[] {
  const matches = candidates.filter(({ ruby }) => judgeRuby(sentence, ruby, morpheme.start) === 'correct');
  const isWholeSpan = sentence.gold.some(
    ({ start, end }) => start === morpheme.ruby[0].start && end === morpheme.ruby[0].end,
  );
  // Inside a longer gold span, a part of the true reading (か of かい) matches too.
  const isPartOfMatch = ({ label }: Candidate): boolean =>
    matches.some(other => other.label !== label && other.label.includes(label));
  return candidates.map(
    candidate => matches.includes(candidate) && (isWholeSpan || !isPartOfMatch(candidate)),
  );
}

/** A dictionary phrase is not running text, so it is evidence only about the neighbours that it contains. */
function listPhraseTemplates(attachment: Attachment, index: number, partCount: number): Template[] {
  const isSuffix = isCompoundBond(getLeftBond(attachment));
  const isPrefix = isCompoundBond(getRightBond(attachment));
  return [
    isSuffix || isPrefix ? [Template.Attachment] : [],
    isSuffix ? [Template.PreviousTag, Template.PreviousScript, Template.PreviousCharacter] : [],
    isSuffix || index === 1 ? [Template.PreviousWord] : [],
    index > 1 ? [Template.PreviousTwoWords, Template.PreviousContent] : [],
    isPrefix ? [Template.NextScript, Template.NextCharacter, Template.NextWord] : [],
    index + 2 < partCount ? [Template.NextWordAndCharacter, Template.NextContent] : [],
  ].flat();
}

function hasSeveralLemmas(candidates: Candidate[]): boolean {
  return (
    new Set(candidates.filter(({ row }) => row.tag === '動詞,自立').map(({ row }) => row.lemma)).size > 1
  );
}

/**
 * Returns, by lemma, the verbs that share a form with it (行った: 行く, 行う). The forms that only one of
 * them has (行きます, 行われた) show the contexts of each and are far more frequent.
 */
function indexVerbChoices({ candidates }: Vocabulary): Map<string, Candidate[]> {
  const choices = candidates
    .filter(list => list[0]?.row.conjugationForm === '連用タ接続')
    .map(list =>
      [
        ...groupBy(
          list.filter(({ offer }) => offer === 'always'),
          ({ row }) => row.lemma,
        ).values(),
      ].map(([first]) => first),
    )
    .filter(hasSeveralLemmas);
  return new Map(choices.flatMap(list => list.map(({ row }) => [row.lemma, list] as const)));
}

export function collectExamples(
  sentences: TrainingSentence[],
  vocabulary: Vocabulary,
  lexicon: Lexicon,
): Example[] {
  const findBestPath = createPathFinder(lexicon);
  const { decodeMorpheme } = createMorphemeDecoder(lexicon);

  /** Splits a dictionary compound as if it were unknown, which is when the model has to read its parts. */
  function splitPhrase(text: string): Morpheme[] {
    const endNode = findBestPath(text, (_, start, end) =>
      end - start === text.length ? PROHIBITIVE_COST : 0,
    );
    const parts = mapPath(endNode, decodeMorpheme);
    return parts.length === text.length && !/[ぁ-ゖ]/.test(text) ? [] : parts;
  }

  const verbChoices = indexVerbChoices(vocabulary);

  function createExample(sentence: TrainingSentence, morphemes: Morpheme[], index: number): Example[] {
    const morpheme = morphemes[index];
    const row = vocabulary.entryRows[morpheme.entry];
    const ownCandidates = vocabulary.candidates[morpheme.entry];
    const borrowedCandidates =
      hasSeveralLemmas(ownCandidates) || sentence.source === 'edict' ? undefined : verbChoices.get(row.lemma);
    return [ownCandidates, borrowedCandidates ?? []].flatMap(candidates => {
      const isCorrect = candidates.length > 0 ? judgeCandidates(sentence, morpheme, candidates) : [];
      if (!isCorrect.includes(true)) {
        return [];
      }
      const attachment = getAttachment(sentence.text, morphemes, index);
      const phraseTemplates =
        sentence.source === 'edict' ? listPhraseTemplates(attachment, index, morphemes.length) : null;
      const templates =
        candidates === borrowedCandidates ? INFLECTION_INDEPENDENT_TEMPLATES : phraseTemplates;
      const features = [
        ...extractNeighbourFeatures(sentence.text, morphemes, index, attachment),
        ...extractSentenceFeatures(sentence.text, morphemes, index),
      ].filter(feature => templates?.includes(getTemplate(feature)) ?? true);
      return [
        {
          sentence,
          stem: getStem(row.surface),
          attachment,
          features,
          candidates,
          isCorrect,
          isBorrowed: candidates === borrowedCandidates,
        },
      ];
    });
  }

  return sentences.flatMap(sentence => {
    const { text, source } = sentence;
    const path = source === 'edict' ? splitPhrase(text) : mapPath(findBestPath(text), decodeMorpheme);
    const morphemes = mergeNumbers(text, path);
    return morphemes.flatMap((_, index) =>
      isInFullName(morphemes, index) ? [] : createExample(sentence, morphemes, index),
    );
  });
}
