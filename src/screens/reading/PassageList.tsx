import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  Pressable,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Token } from '../../../engine/token';
import type { Row } from '../../components/ruby/breakIntoRows';
import { getRowHeight, useRubyRows } from '../../components/ruby/useRubyRows';
import type { Sentence, TokenRange } from '../../passage/sentences';
import { useSettings } from '../../store/hooks';
import { PASSAGE_FONT_SIZES, SIZES } from '../../theme/tokens';
import { PassageRow } from './PassageRow';
import { findRowIndex, intersectsRow } from './rowQueries';
import { getRowTop, usePassageScroll, VERTICAL_PADDING } from './usePassageScroll';

/** In viewport heights: two above, one visible, two below. */
const WINDOW_SIZE = 5;

interface PassageListProps {
  tokens: readonly Token[];
  sentences: Sentence[];
  selectedIndex: number | null;
  spokenRange: TokenRange | undefined;
  /** The height of the part of the list that a sheet covers. */
  coveredHeight: number;
  /** Rendered below the passage and scrolled into view when it appears. */
  panel: ReactNode;
  /** Rendered below the passage without scrolling. */
  footnote: ReactNode;
  onSelect(tokenIndex: number | null): void;
}

function groupByStartRow(sentences: Sentence[], rows: Row[]): Sentence[][] {
  const groups: Sentence[][] = [];
  for (const sentence of rows.length > 0 ? sentences : []) {
    (groups[findRowIndex(rows, sentence.first)] ??= []).push(sentence);
  }
  return groups;
}

export function PassageList({
  tokens,
  sentences,
  selectedIndex,
  spokenRange,
  coveredHeight,
  panel,
  footnote,
  onSelect,
}: PassageListProps): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontStep } = useSettings();
  const [listHeight, setListHeight] = useState(frame.height);
  const panelHeight = useRef(0);

  const width = Math.min(frame.width - insets.left - insets.right, SIZES.column) - 2 * SIZES.gutter;
  const { rows, fontSize } = useRubyRows(tokens, PASSAGE_FONT_SIZES[fontStep], width);
  const rowHeight = getRowHeight(fontSize);
  const sentencesByRow = useMemo(() => groupByStartRow(sentences, rows), [sentences, rows]);
  const selectedRange = selectedIndex === null ? undefined : { first: selectedIndex, last: selectedIndex };
  const scroll = usePassageScroll(
    { rows, rowHeight, visibleHeight: listHeight - coveredHeight },
    selectedRange ?? spokenRange,
  );

  /** Reveals the panel when it opens, and follows its growth unless the user has returned to the passage. */
  function revealPanel({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const panelTop = getRowTop(rows.length, rowHeight) + VERTICAL_PADDING;
    const wasClosed = panelHeight.current === 0;
    const shouldFollow =
      panelHeight.current < listHeight && selectedIndex === null && !scroll.isBelowViewport(panelTop);
    if (layout.height > panelHeight.current && (wasClosed || shouldFollow)) {
      scroll.revealRegion(
        panelTop - rowHeight - VERTICAL_PADDING,
        panelTop + layout.height + VERTICAL_PADDING,
      );
    }
    panelHeight.current = layout.height;
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<Row>): ReactElement {
    return (
      <PassageRow
        row={row}
        width={width}
        fontSize={fontSize}
        tokens={tokens}
        sentences={sentencesByRow[index]}
        selectedIndex={selectedRange && intersectsRow(selectedRange, row) ? selectedRange.first : undefined}
        spokenRange={spokenRange && intersectsRow(spokenRange, row) ? spokenRange : undefined}
        onSelect={onSelect}
      />
    );
  }

  return (
    <FlatList
      ref={scroll.listRef}
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: getRowTop(index, rowHeight) })}
      initialNumToRender={Math.ceil(frame.height / rowHeight)}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[styles.content, { paddingBottom: VERTICAL_PADDING + coveredHeight }]}
      ListFooterComponent={
        <>
          <View onLayout={revealPanel}>{panel}</View>
          {footnote}
          <Pressable accessible={false} tabIndex={-1} className="grow" onPress={() => onSelect(null)} />
        </>
      }
      ListFooterComponentStyle={styles.footer}
      onContentSizeChange={scroll.handleContentSizeChange}
      onLayout={event => setListHeight(event.nativeEvent.layout.height)}
      onScroll={scroll.handleScroll}
      testID="passage"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: VERTICAL_PADDING },
  footer: { flexGrow: 1, paddingTop: VERTICAL_PADDING },
});
