import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorRole } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorRole;
  isFilled?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  onPress,
  disabled,
  className = '',
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`min-h-touch min-w-touch items-center justify-center rounded-button ${className}`}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}
