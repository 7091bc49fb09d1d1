import { useRef, useState, type Dispatch, type ReactElement } from 'react';
import { FlatList, StyleSheet, TextInput, View } from 'react-native';
import { Column } from '../../../components/Column';
import { useTheme } from '../../../theme/ThemeProvider';
import { FONTS, MAX_FONT_SCALE, PASSAGE_FONT_SIZES } from '../../../theme/tokens';
import { getBlockText, listSelectedIndexes, type Review, type ReviewAction } from '../capture/review';
import { BlockNumber } from './BlockNumber';

interface BlockFieldProps {
  blockIndex: number;
  blockCount: number;
  text: string;
  autoFocus: boolean;
  onChangeText(text: string): void;
  onFocus(): void;
}

function BlockField({ blockIndex, blockCount, text, ...inputProps }: BlockFieldProps): ReactElement {
  const { colors } = useTheme();
  // Writing text back to the field, even as `defaultValue`, interrupts Japanese IME composition on iOS.
  const [initialText] = useState(text);
  return (
    <Column className="flex-row gap-3 px-gutter pt-3">
      <View className="pt-3">
        <BlockNumber blockIndex={blockIndex} blockCount={blockCount} isSelected />
      </View>
      <TextInput
        aria-label={`Text of block ${blockIndex + 1}`}
        autoCapitalize="none"
        className="min-h-touch flex-1 rounded-button bg-sunken px-3 py-2.5 text-ink"
        defaultValue={initialText}
        disableFullscreenUI
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        multiline
        selectionColor={colors.accent}
        style={styles.field}
        textAlignVertical="top"
        {...inputProps}
      />
    </Column>
  );
}

interface BlockEditorProps {
  review: Review;
  dispatch: Dispatch<ReviewAction>;
}

/** A text field for each selected block. */
export function BlockEditor({ review, dispatch }: BlockEditorProps): ReactElement {
  const listRef = useRef<FlatList<number>>(null);
  const blockIndexes = listSelectedIndexes(review);

  /** Runs when the keyboard resizes the list. */
  function revealFocusedField(): void {
    if (review.focusedIndex !== null && blockIndexes.length > 1) {
      listRef.current?.scrollToItem({ item: review.focusedIndex });
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={blockIndexes}
      keyExtractor={String}
      contentContainerClassName="pb-3"
      keyboardShouldPersistTaps="handled"
      // Detaching a focused field would close the keyboard on Android.
      removeClippedSubviews={false}
      onLayout={revealFocusedField}
      renderItem={({ item: blockIndex }) => (
        <BlockField
          blockIndex={blockIndex}
          blockCount={review.photo.blocks.length}
          text={getBlockText(review, blockIndex)}
          autoFocus={blockIndexes.length === 1}
          onChangeText={text => dispatch({ type: 'editBlock', blockIndex, text })}
          onFocus={() => dispatch({ type: 'focusBlock', blockIndex })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  field: { fontFamily: FONTS.regular, fontSize: PASSAGE_FONT_SIZES[1] },
});
