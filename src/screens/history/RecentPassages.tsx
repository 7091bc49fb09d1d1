import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { useSummaries } from '../../store/hooks';
import { formatRelativeDate } from './dateLabels';
import { PassageRow } from './PassageRow';
import { useOpenPassage } from './useOpenPassage';
import { useToday } from './useToday';

const RECENT_COUNT = 3;

/** The rows apply their own side margins, so the parent must span the full width. */
export function RecentPassages(): ReactElement | null {
  const summaries = useSummaries('all', RECENT_COUNT);
  const today = useToday();
  const openPassage = useOpenPassage();
  if (summaries.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title="Recent" />
      {summaries.map(summary => (
        <PassageRow
          key={summary.id}
          summary={summary}
          dateLabel={formatRelativeDate(summary.openedAt, today)}
          onPress={() => openPassage(summary.id)}
        />
      ))}
    </View>
  );
}
