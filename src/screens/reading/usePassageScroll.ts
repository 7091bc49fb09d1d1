import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Row } from '../../components/ruby/breakIntoRows';
import type { TokenRange } from '../../passage/sentences';
import { findRowIndex, getRowRange } from './rowQueries';

export const VERTICAL_PADDING = 16;

interface RowLayout {
  rows: Row[];
  rowHeight: number;
}

interface PassageGeometry extends RowLayout {
  /** The list's height less the part that a sheet covers. */
  visibleHeight: number;
}

interface PassageScroll {
  listRef: RefObject<FlatList<Row> | null>;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  handleContentSizeChange(): void;
  /** Scrolls the least distance that shows the content from `top` to `bottom`, preferring `top`. */
  revealRegion(top: number, bottom: number): void;
  /** During a scroll by `revealRegion`, this refers to the viewport at its destination. */
  isBelowViewport(contentOffset: number): boolean;
}

export function getRowTop(rowIndex: number, rowHeight: number): number {
  return VERTICAL_PADDING + rowIndex * rowHeight;
}

/** Returns the scroll offset in the `next` layout of the content at `offset` in the `previous` one. */
function getReflowedOffset(offset: number, previous: RowLayout, next: RowLayout): number {
  const rowPosition = (offset - VERTICAL_PADDING) / previous.rowHeight;
  const anchorRowIndex = Math.round(rowPosition);
  if (anchorRowIndex <= 0) {
    return offset;
  }
  if (anchorRowIndex >= previous.rows.length) {
    const offsetInPanel = offset - getRowTop(previous.rows.length, previous.rowHeight);
    return getRowTop(next.rows.length, next.rowHeight) + offsetInPanel;
  }
  const rowIndex = findRowIndex(next.rows, getRowRange(previous.rows[anchorRowIndex]).first);
  return getRowTop(rowIndex + rowPosition - anchorRowIndex, next.rowHeight);
}

/** Keeps `focusedRange` in view, and the first visible token in place when the rows reflow. */
export function usePassageScroll(
  { rows, rowHeight, visibleHeight }: PassageGeometry,
  focusedRange: TokenRange | undefined,
): PassageScroll {
  const listRef = useRef<FlatList<Row>>(null);
  const isMotionReduced = useReducedMotion();
  const scrollOffset = useRef(0);
  // The destination of the latest `revealRegion` call. An upward scroll resets it.
  const revealOffset = useRef(0);
  const previousLayout = useRef({ rows, rowHeight });
  // The native scroll view clamps offsets until it has received the new content size.
  const pendingOffset = useRef<number | null>(null);

  function revealRegion(top: number, bottom: number): void {
    const offset = Math.max(0, Math.min(top, Math.max(scrollOffset.current, bottom - visibleHeight)));
    const distance = Math.abs(offset - scrollOffset.current);
    if (distance > 0) {
      revealOffset.current = offset;
      listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced && distance < 2 * visibleHeight });
    }
  }

  function isBelowViewport(contentOffset: number): boolean {
    return contentOffset > Math.max(scrollOffset.current, revealOffset.current) + visibleHeight;
  }

  const revealTokens = useEffectEvent((first: number, last: number) => {
    const top = getRowTop(findRowIndex(rows, first), rowHeight) - VERTICAL_PADDING;
    const bottom = getRowTop(findRowIndex(rows, last) + 1, rowHeight) + VERTICAL_PADDING;
    revealRegion(top, bottom);
  });

  const { first, last } = focusedRange ?? {};
  const hasRows = rows.length > 0;
  useEffect(() => {
    if (hasRows && first !== undefined && last !== undefined) {
      revealTokens(first, last);
    }
  }, [hasRows, first, last, visibleHeight]);

  useLayoutEffect(() => {
    const previous = previousLayout.current;
    previousLayout.current = { rows, rowHeight };
    const hasReflowed = previous.rows.length !== rows.length || previous.rowHeight !== rowHeight;
    if (hasReflowed && rows.length > 0) {
      pendingOffset.current = getReflowedOffset(scrollOffset.current, previous, { rows, rowHeight });
      listRef.current?.scrollToOffset({ offset: pendingOffset.current, animated: false });
    }
  }, [rows, rowHeight]);

  function handleContentSizeChange(): void {
    if (pendingOffset.current !== null) {
      listRef.current?.scrollToOffset({ offset: pendingOffset.current, animated: false });
      pendingOffset.current = null;
    }
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = event.nativeEvent.contentOffset.y;
    if (offset < scrollOffset.current) {
      revealOffset.current = 0;
    }
    scrollOffset.current = offset;
  }

  return { listRef, handleScroll, handleContentSizeChange, revealRegion, isBelowViewport };
}
