import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DictEntry, Sense } from '../../../engine/dictionary/types';
import { Badge } from '../../components/Badge';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';

interface SenseRowProps {
  sense: Sense;
  number: number;
  entryPos: string[];
  isInSentence: boolean;
}

const COLLAPSED_SENSE_COUNT = 3;

export function formatGlosses(sense: Sense): string {
  return sense.glosses.join('; ');
}

function SenseRow({ sense, number, entryPos, isInSentence }: SenseRowProps): ReactElement {
  const hasOwnPos = sense.pos.some(label => !entryPos.includes(label));
  const notes = [...(hasOwnPos ? sense.pos : []), ...sense.tags];
  return (
    <View accessible role="listitem" className="flex-row gap-1.5">
      <Typography
        variant={isInSentence ? 'label' : 'body'}
        color={isInSentence ? 'accent' : 'faint'}
        className="min-w-5 py-0.5"
      >
        {number}
      </Typography>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Typography variant={isInSentence ? 'label' : 'body'} className="max-w-full py-0.5">
            {formatGlosses(sense)}
          </Typography>
          {isInSentence && <Badge isAccented label="in this sentence" />}
        </View>
        {notes.length > 0 && (
          <Typography variant="footnote" color="faint" className="pt-0.5">
            {notes.join(' · ')}
          </Typography>
        )}
      </View>
    </View>
  );
}

export function SenseList({
  entry,
  markedSenseId,
}: {
  entry: DictEntry;
  markedSenseId: string | null;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as high as one sense, so it never hides just one.
  const isCollapsed = !isExpanded && entry.senses.length > COLLAPSED_SENSE_COUNT + 1;
  const senses = isCollapsed ? entry.senses.slice(0, COLLAPSED_SENSE_COUNT) : entry.senses;
  return (
    <View>
      <View role="list" className="gap-2">
        {senses.map((sense, index) => (
          <SenseRow
            key={sense.id}
            sense={sense}
            number={index + 1}
            entryPos={entry.pos}
            isInSentence={sense.id === markedSenseId}
          />
        ))}
      </View>
      {isCollapsed && (
        <TextButton
          label={`Show all ${entry.senses.length} meanings`}
          icon={ChevronDown}
          className="-mb-3 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
