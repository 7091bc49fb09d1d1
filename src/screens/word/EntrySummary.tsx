import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DictEntry } from '../../../engine/dictionary/types';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { Headword } from './Headword';
import { formatGlosses } from './SenseList';

const CARD_CLASSES = 'flex-row gap-2 rounded-button bg-sunken px-3.5 py-2.5';

/** An entry's best sense. Pressing it reveals the other senses. */
export function EntrySummary({ entry }: { entry: DictEntry }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = isExpanded
    ? entry.senses.map((sense, index) => `${index + 1}. ${formatGlosses(sense)}`)
    : [formatGlosses(entry.senses[0])];
  const content = (
    <View className="flex-1 gap-1">
      <Headword entry={entry} />
      {lines.map(line => (
        <Typography key={line} variant="detail">
          {line}
        </Typography>
      ))}
    </View>
  );
  if (entry.senses.length === 1) {
    return <View className={CARD_CLASSES}>{content}</View>;
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint="Shows or hides the other meanings"
      className={CARD_CLASSES}
      feedback="dim"
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {content}
      <View className="pt-0.5">
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="faint" size={18} />
      </View>
    </Touchable>
  );
}
