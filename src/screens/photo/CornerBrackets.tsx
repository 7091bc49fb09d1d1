import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

const ARM_LENGTH = 28;
const THICKNESS = 3;

const CORNERS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Marks the four corners of its parent, just outside its bounds. */
export function CornerBrackets({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      {CORNERS.map((corner, index) => (
        <View
          key={index}
          style={[styles.bracket, corner, { borderColor: colors.accent, borderTopLeftRadius: radius }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: -THICKNESS, pointerEvents: 'none' },
  bracket: {
    position: 'absolute',
    width: ARM_LENGTH,
    height: ARM_LENGTH,
    borderTopWidth: THICKNESS,
    borderLeftWidth: THICKNESS,
  },
});
