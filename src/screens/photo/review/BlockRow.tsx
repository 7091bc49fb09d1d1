import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type Dispatch, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { RubyText } from '../../../components/ruby/RubyText';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { PASSAGE_FONT_SIZES } from '../../../theme/tokens';
import type { AnalyzedBlock } from '../capture/recognizePhoto';
import type { ReviewAction } from '../capture/review';
import { BlockNumber } from './BlockNumber';
import { useBlockAnnotation } from './useBlockAnnotation';

interface BlockRowProps {
  block: AnalyzedBlock;
  blockIndex: number;
  blockCount: number;
  /** The recognized text, or the user's edit of it. */
  text: string;
  isSelected: boolean;
  dispatch: Dispatch<ReviewAction>;
}

export const BlockRow = memo(function BlockRow({
  block,
  blockIndex,
  blockCount,
  text,
  isSelected,
  dispatch,
}: BlockRowProps): ReactElement {
  const { tokens, meaning } = useBlockAnnotation(block, text);
  return (
    <Column className="border-t border-hairline">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={text.trim() === '' ? 'Empty block' : text}
        accessibilityHint={meaning ?? undefined}
        className="min-h-row flex-row gap-3 px-gutter py-2"
        feedback="dim"
        onPress={() => dispatch({ type: 'toggleBlock', blockIndex })}
      >
        <View className="pt-3.5">
          <BlockNumber blockIndex={blockIndex} blockCount={blockCount} isSelected={isSelected} />
        </View>
        <View aria-hidden className="flex-1">
          {tokens === null ? (
            <Typography className="pt-3.5">{text}</Typography>
          ) : (
            <RubyText tokens={tokens} fontSize={PASSAGE_FONT_SIZES[1]} />
          )}
          {meaning !== null && (
            <Typography variant="detail" color="muted" className="pb-1">
              {meaning}
            </Typography>
          )}
        </View>
        <View className="pt-3.5">
          <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'faint'} />
        </View>
      </Touchable>
    </Column>
  );
});
