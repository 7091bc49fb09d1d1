import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type HostInstance } from 'react-native';
import { isWord } from '../../../engine/dictionary/neighbours';
import type { Token } from '../../../engine/token';
import { useBlockSecondTap } from '../../components/DoubleTapGuard';
import { RubyRow, type RubyRowProps } from '../../components/ruby/RubyRow';
import type { Sentence } from '../../passage/sentences';
import { findWordAt } from './rowQueries';

/** Bounds the actions menu of a sentence without punctuation. */
const MAX_ACTION_COUNT = 30;

interface PassageRowProps extends RubyRowProps {
  width: number;
  tokens: readonly Token[];
  /** The sentences that start in this row; a screen reader hears them here and nowhere else. */
  sentences: Sentence[] | undefined;
  onSelect(tokenIndex: number | null): void;
}

export const PassageRow = memo(function PassageRow({
  width,
  tokens,
  sentences = [],
  onSelect,
  ...rowProps
}: PassageRowProps): ReactElement {
  const blockSecondTap = useBlockSecondTap();
  const isAccessible = sentences.length > 0;
  const lookUpActions = sentences
    .flatMap(sentence => tokens.slice(sentence.first, sentence.last + 1))
    .filter(token => isWord(token) && token.pos !== 'particle')
    .slice(0, MAX_ACTION_COUNT)
    .map(token => ({ name: String(token.index), label: `Look up ${token.surface}` }));

  function selectPressedWord(event: GestureResponderEvent): void {
    blockSecondTap(event);
    const rowLeft = (event.currentTarget as HostInstance).getBoundingClientRect().left;
    onSelect(findWordAt(rowProps.row, tokens, (event.nativeEvent.pageX - rowLeft) / rowProps.fontSize));
  }

  return (
    <Pressable
      accessible={isAccessible}
      accessibilityActions={lookUpActions}
      accessibilityLanguage="ja"
      aria-hidden={!isAccessible}
      aria-label={sentences.map(sentence => sentence.text).join('')}
      onAccessibilityAction={event => onSelect(Number(event.nativeEvent.actionName))}
      onPress={selectPressedWord}
      role="group"
      style={[styles.row, { width }]}
      tabIndex={isAccessible ? 0 : -1}
    >
      <RubyRow {...rowProps} />
    </Pressable>
  );
});

const styles = StyleSheet.create({ row: { alignSelf: 'center' } });
