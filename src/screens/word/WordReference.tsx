import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ConjugationStep, WordDetails } from '../../../engine/dictionary/types';
import { Typography } from '../../components/Typography';
import { EntrySummary } from './EntrySummary';
import { KanjiRow } from './KanjiRow';
import { WordSection } from './WordSection';

function ConjugationRow({ step }: { step: ConjugationStep }): ReactElement {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Typography variant="label">{step.label}</Typography>
        <Typography>{step.pattern}</Typography>
      </View>
      <Typography variant="detail" color="muted">
        {step.explanation}
      </Typography>
    </View>
  );
}

/** The study material below the meaning: conjugation, kanji and other words with this spelling. */
export function WordReference({
  details: { conjugation, kanji, otherEntries },
}: {
  details: WordDetails;
}): ReactElement {
  return (
    <>
      {conjugation.length > 0 && (
        <WordSection title="Conjugation">
          {conjugation.map(step => (
            <ConjugationRow key={step.form + step.label} step={step} />
          ))}
        </WordSection>
      )}
      {kanji.length > 0 && (
        <WordSection title="Kanji">
          {kanji.map(character => (
            <KanjiRow key={character.literal} kanji={character} />
          ))}
        </WordSection>
      )}
      {otherEntries.length > 0 && (
        <WordSection title="Could also be">
          {otherEntries.map(entry => (
            <EntrySummary key={entry.id} entry={entry} />
          ))}
        </WordSection>
      )}
    </>
  );
}
