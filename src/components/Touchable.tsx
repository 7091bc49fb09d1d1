import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useBlockSecondTap } from './DoubleTapGuard';

type TouchableProps = Omit<PressableProps, 'children' | 'style' | 'onPressIn' | 'onPressOut'> & {
  /** Buttons shrink while pressed; full-width rows only dim. */
  feedback?: 'shrink' | 'dim';
  className?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Touchable({
  feedback = 'shrink',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  // NativeWind drops the function form of `style`, so the pressed state is tracked here.
  const [isPressed, setIsPressed] = useState(false);
  const canShrink = !useReducedMotion() && feedback === 'shrink';
  const blockSecondTap = useBlockSecondTap();
  return (
    <Pressable
      role="button"
      onPress={event => {
        blockSecondTap(event);
        onPress?.(event);
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        isPressed && (canShrink ? styles.shrunk : styles.dimmed),
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
