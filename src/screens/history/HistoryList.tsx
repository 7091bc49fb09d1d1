import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Column';
import { SectionTitle } from '../../components/SectionTitle';
import { useShowToast } from '../../components/ToastProvider';
import { useHistoryWrite } from '../../lib/useStoreWrites';
import type { PassageSummary } from '../../store/types';
import { SIZES } from '../../theme/tokens';
import { formatDayTitle } from './dateLabels';
import { HistoryRow } from './HistoryRow';
import type { Excerpt } from './search';
import { useOpenPassage } from './useOpenPassage';
import { useToday } from './useToday';

/** In screen heights. Swipeable rows are costly to mount, so this is below the default of 21. */
const WINDOW_SIZE = 7;

interface HistoryListProps {
  summaries: PassageSummary[];
  excerptsById?: Map<string, Excerpt>;
  /** The list scrolls to the top when this changes. */
  scrollResetKey: string;
  onEndReached(): void;
}

export function HistoryList({
  summaries,
  excerptsById,
  scrollResetKey,
  onEndReached,
}: HistoryListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const showToast = useShowToast();
  const writeHistory = useHistoryWrite();
  const openPassage = useOpenPassage();
  const revealedRowRef = useRef<SwipeableMethods>(null);
  const listRef = useRef<FlatList<PassageSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const setRevealedRow = useCallback((row: SwipeableMethods | null) => {
    if (revealedRowRef.current !== row) {
      revealedRowRef.current?.close();
    }
    revealedRowRef.current = row;
  }, []);

  const deletePassage = useCallback(
    (id: string) =>
      writeHistory(store => {
        const passage = store.deletePassage(id);
        if (passage) {
          const restorePassage = (): void => writeHistory(() => store.restorePassage(passage));
          showToast({ message: 'Passage deleted', action: { label: 'Undo', onPress: restorePassage } });
        }
      }),
    [writeHistory, showToast],
  );

  function renderItem({ item, index }: { item: PassageSummary; index: number }): ReactElement {
    const isFirstOfDay = index === 0 || !isSameDay(item.openedAt, summaries[index - 1].openedAt);
    return (
      <Column>
        {isFirstOfDay && <SectionTitle title={formatDayTitle(item.openedAt, today)} />}
        <HistoryRow
          summary={item}
          excerpt={excerptsById?.get(item.id)}
          today={today}
          onOpen={openPassage}
          onDelete={deletePassage}
          onReveal={setRevealedRow}
        />
      </Column>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="history-list"
      data={summaries}
      renderItem={renderItem}
      contentContainerStyle={{ paddingBottom: insets.bottom + SIZES.gutter }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onScrollBeginDrag={() => setRevealedRow(null)}
      windowSize={WINDOW_SIZE}
    />
  );
}
