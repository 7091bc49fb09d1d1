import { memo, useEffect, useRef, useState, type Dispatch, type ReactElement } from 'react';
import { FlatList, StyleSheet, TextInput, View } from 'react-native';
import { Column } from '../../../components/Column';
import { useTheme } from '../../../theme/ThemeProvider';
import { FONTS, MAX_FONT_SCALE, PASSAGE_FONT_SIZES } from '../../../theme/tokens';
import { getBlockText, listSelectedIndexes, type Review, type ReviewAction } from '../capture/review';
import { useLayoutSize } from '../useLayoutSize';
import { BlockNumber } from './BlockNumber';

// In points.
const FIELD_MARGIN = 12;
/** Fits above the keyboard of a small phone. */
const MAX_FIELD_HEIGHT = 132;

interface BlockFieldProps {
  blockIndex: number;
  blockCount: number;
  text: string;
  /** Longer text scrolls inside the field, where the system keeps the caret visible. */
  maxHeight: number;
  isFocused: boolean;
  autoFocus: boolean;
  dispatch: Dispatch<ReviewAction>;
}

const BlockField = memo(function BlockField({
  blockIndex,
  blockCount,
  text,
  maxHeight,
  isFocused,
  autoFocus,
  dispatch,
}: BlockFieldProps): ReactElement {
  const { colors } = useTheme();
  // Writing text back to the field, even as `defaultValue`, interrupts Japanese IME composition on iOS.
  const [initialText] = useState(text);
  const borderColor = isFocused ? colors.accent : colors.control;
  return (
    <Column className="flex-row gap-3 px-gutter" style={styles.row}>
      <View className="pt-3">
        <BlockNumber blockIndex={blockIndex} blockCount={blockCount} isSelected />
      </View>
      <TextInput
        aria-label={`Text of block ${blockIndex + 1}`}
        autoCapitalize="none"
        autoFocus={autoFocus}
        className="min-h-touch flex-1 rounded-button border bg-sunken px-3 py-2.5"
        cursorColor={colors.accent}
        defaultValue={initialText}
        disableFullscreenUI
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        multiline
        onChangeText={editedText => dispatch({ type: 'editBlock', blockIndex, text: editedText })}
        onFocus={() => dispatch({ type: 'focusBlock', blockIndex })}
        style={[styles.field, { color: colors.ink, borderColor, maxHeight }]}
        textAlignVertical="top"
      />
    </Column>
  );
});

interface BlockEditorProps {
  review: Review;
  dispatch: Dispatch<ReviewAction>;
}

/** A text field for each selected block. */
export function BlockEditor({ review, dispatch }: BlockEditorProps): ReactElement {
  const { focusedIndex } = review;
  const listRef = useRef<FlatList<number>>(null);
  const [size, handleLayout] = useLayoutSize();
  const blockIndexes = listSelectedIndexes(review);
  const isSingleField = blockIndexes.length === 1;
  const maxFieldHeight = isSingleField && size !== null ? size.height - 2 * FIELD_MARGIN : MAX_FIELD_HEIGHT;

  // `size` changes when the keyboard opens, which may cover the focused field.
  useEffect(() => {
    if (focusedIndex !== null) {
      listRef.current?.scrollToItem({ item: focusedIndex, viewPosition: 0.5 });
    }
  }, [focusedIndex, size]);

  return (
    <FlatList
      ref={listRef}
      data={blockIndexes}
      keyExtractor={String}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      // Detaching a focused field would close the keyboard on Android.
      removeClippedSubviews={false}
      windowSize={7}
      onLayout={handleLayout}
      // A field that has not been measured yet has just been mounted in view.
      onScrollToIndexFailed={() => {}}
      renderItem={({ item: blockIndex }) => (
        <BlockField
          blockIndex={blockIndex}
          blockCount={review.photo.blocks.length}
          text={getBlockText(review, blockIndex)}
          maxHeight={maxFieldHeight}
          isFocused={blockIndex === focusedIndex}
          autoFocus={isSingleField}
          dispatch={dispatch}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FIELD_MARGIN },
  row: { paddingTop: FIELD_MARGIN },
  field: { fontFamily: FONTS.regular, fontSize: PASSAGE_FONT_SIZES[1] },
});
