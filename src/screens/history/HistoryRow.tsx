import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SharedValue } from 'react-native-reanimated';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { PassageSummary } from '../../store/types';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { formatDateTime } from './dateLabels';
import { PassageRow } from './PassageRow';
import type { Excerpt } from './search';

/** A swipe of at least this many points deletes without a tap on the revealed button. */
const FULL_SWIPE_DISTANCE = 200;
/** Never reached, which leaves a rightward swipe on a closed row to the system's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  summary: PassageSummary;
  excerpt?: Excerpt;
  today: number;
  onOpen(id: string): void;
  onDelete(id: string): void;
  /** Called when the row starts to reveal its Delete button. */
  onReveal(swipeable: SwipeableMethods | null): void;
}

function SwipeableRow({
  summary,
  excerpt,
  today,
  onOpen,
  onDelete,
  onReveal,
}: HistoryRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const translationRef = useRef<SharedValue<number>>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function deletePassage(): void {
    // The row stays if the write fails.
    swipeableRef.current?.close();
    onDelete(summary.id);
  }

  function startReveal(): void {
    setIsRevealed(true);
    onReveal(swipeableRef.current);
  }

  function finishSwipe(): void {
    if ((translationRef.current?.get() ?? 0) <= -FULL_SWIPE_DISTANCE) {
      deletePassage();
    } else {
      startReveal();
    }
  }

  function renderDeleteButton(
    _progress: SharedValue<number>,
    translation: SharedValue<number>,
  ): ReactElement {
    translationRef.current = translation;
    return (
      <View aria-hidden={!isRevealed} className="flex-row">
        {isRevealed && <View className="absolute inset-y-0 right-0 w-column bg-danger" />}
        <Touchable
          className="justify-center px-6"
          feedback="dim"
          tabIndex={isRevealed ? 0 : -1}
          onPress={deletePassage}
        >
          <Typography variant="label" color="onDanger" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            Delete
          </Typography>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeft={isRevealed ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableClose={() => setIsRevealed(false)}
      onSwipeableOpenStartDrag={startReveal}
      onSwipeableWillOpen={finishSwipe}
      renderRightActions={renderDeleteButton}
    >
      <PassageRow
        summary={summary}
        excerpt={excerpt}
        dateLabel={formatDateTime(summary.openedAt, today)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event => event.nativeEvent.actionName === 'delete' && deletePassage()}
        onLongPress={() => swipeableRef.current?.openRight()}
        onPress={() => !isRevealed && onOpen(summary.id)}
      />
    </Swipeable>
  );
}

export const HistoryRow = memo(SwipeableRow);
