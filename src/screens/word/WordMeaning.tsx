import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '../../../engine/dictionary/quantity';
import type { WordDetails } from '../../../engine/dictionary/types';
import { containsJapanese } from '../../../engine/text/script';
import { InlineMessage } from '../../components/InlineMessage';
import { Typography } from '../../components/Typography';
import { EntrySummary } from './EntrySummary';
import { Headword } from './Headword';
import { SenseList } from './SenseList';
import { WordProperty, WordSection } from './WordSection';

function explainMissingEntry({ token, isName }: WordDetails): string {
  if (!containsJapanese(token.surface)) {
    return 'The dictionary covers Japanese words.';
  }
  return isName
    ? 'This is probably a name.'
    : 'It may be a name, slang or a typo. Translate may still make sense of the sentence.';
}

/** What the word means: its entry, or else its number and parts, and the phrases around it. */
export function WordMeaning({ details }: { details: WordDetails }): ReactElement {
  const { token, match, isName, quantity, parts, phrases } = details;
  return (
    <>
      {match && (
        <>
          <WordProperty label="Dictionary form">
            <Headword entry={match.entry} />
          </WordProperty>
          <WordSection>
            {isName && <InlineMessage message="Probably a name here. Otherwise it means:" />}
            <SenseList key={match.entry.id} entry={match.entry} markedSenseId={token.senseId} />
          </WordSection>
        </>
      )}
      {quantity !== null && (
        <WordProperty label="Number">
          <Typography variant="label">{formatQuantity(quantity)}</Typography>
        </WordProperty>
      )}
      {parts.length > 0 && (
        <WordSection title={quantity === null ? 'Made up of' : 'Counter or unit'}>
          {parts.map(part => (
            <EntrySummary key={part.start} entry={part.entry} />
          ))}
        </WordSection>
      )}
      {!match && quantity === null && parts.length === 0 && (
        <WordSection>
          <View className="gap-0.5">
            <Typography variant="label">No entry found</Typography>
            <Typography variant="detail" color="muted">
              {explainMissingEntry(details)}
            </Typography>
          </View>
        </WordSection>
      )}
      {phrases.length > 0 && (
        <WordSection title="Part of a set phrase">
          {phrases.map(phrase => (
            <EntrySummary key={phrase.entry.id} entry={phrase.entry} />
          ))}
        </WordSection>
      )}
    </>
  );
}
