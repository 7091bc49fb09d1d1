import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'ink', size = 22, isFilled = false }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  );
}
