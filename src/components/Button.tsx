import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'sunken', foreground: 'ink' },
  onSunken: { background: 'control', foreground: 'ink' },
  danger: { background: 'danger', foreground: 'onDanger' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2 ${className}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} color={foreground} size={19} />}
      <Typography variant="label" color={foreground} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
