import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorRole } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorRole;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  className = '',
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`min-h-touch min-w-touch flex-row items-center justify-center gap-1.5 ${className}`}
      feedback="dim"
      onPress={() => onPress()}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Typography variant="detailLabel" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}
