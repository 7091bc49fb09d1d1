import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { RubyRow } from '../../../components/ruby/RubyRow';
import { getRowHeight } from '../../../components/ruby/useRubyRows';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { RUBY_SCALE } from '../../../theme/tokens';
import type { ReviewAction } from '../capture/review';
import { BlockNumber } from './BlockNumber';
import { ROW_METRICS, type RowLayout } from './useRowLayouts';

/** Memoized separately, so that ticking a long paragraph does not render its text again. */
const BlockText = memo(function BlockText({ layout }: { layout: RowLayout }): ReactElement {
  return (
    <View className="flex-1">
      {layout.rubyRows.map((row, index) => (
        <RubyRow key={index} row={row} fontSize={layout.fontSize} />
      ))}
      {layout.meaning !== null && (
        <Typography variant="detail" color="muted" numberOfLines={layout.meaningLineCount}>
          {layout.meaning}
        </Typography>
      )}
    </View>
  );
});

interface BlockRowProps {
  blockIndex: number;
  blockCount: number;
  /** The recognized text, or the user's edit of it. */
  text: string;
  layout: RowLayout;
  isSelected: boolean;
  dispatch: Dispatch<ReviewAction>;
}

export const BlockRow = memo(function BlockRow({
  blockIndex,
  blockCount,
  text,
  layout,
  isSelected,
  dispatch,
}: BlockRowProps): ReactElement {
  // Centers the number and the tick on the first line of text, below its ruby.
  const firstLineStyle = { height: getRowHeight(layout.fontSize), paddingTop: layout.fontSize * RUBY_SCALE };
  return (
    <Column className="border-b border-hairline" style={{ height: layout.height }}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={text.trim() === '' ? 'Empty block' : text}
        accessibilityHint={layout.meaning ?? undefined}
        className="flex-1 flex-row px-gutter"
        feedback="dim"
        onPress={() => dispatch({ type: 'toggleBlock', blockIndex })}
        style={styles.row}
      >
        <View className="justify-center" style={firstLineStyle}>
          <BlockNumber blockIndex={blockIndex} blockCount={blockCount} isSelected={isSelected} />
        </View>
        <BlockText layout={layout} />
        <View className="justify-center" style={firstLineStyle}>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'accent' : 'faint'}
            size={ROW_METRICS.tickSize}
          />
        </View>
      </Touchable>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { gap: ROW_METRICS.gap, paddingTop: ROW_METRICS.paddingTop },
});
