import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, TEXT_STYLES, type ColorRole, type TextVariant } from '../theme/tokens';

type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  className?: string;
};

export function Typography({
  variant = 'body',
  color = 'ink',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
