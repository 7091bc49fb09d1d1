import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Token } from '../../../engine/token';
import { joinSurfaces } from '../../passage/sentences';
import { RubyRow } from './RubyRow';
import { getRowHeight, useRubyRows } from './useRubyRows';

interface RubyTextProps {
  tokens: readonly Token[];
  fontSize: number;
}

/** Non-interactive ruby for short text. It fills its parent's width and mounts every row. */
export const RubyText = memo(function RubyText({ tokens, fontSize }: RubyTextProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = useRubyRows(tokens, fontSize, width);
  return (
    <View
      accessible
      role="group"
      aria-label={joinSurfaces(tokens)}
      accessibilityLanguage="ja"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ minHeight: getRowHeight(layout.fontSize) }}
    >
      {layout.rows.map((row, index) => (
        <RubyRow key={index} row={row} fontSize={layout.fontSize} />
      ))}
    </View>
  );
});
