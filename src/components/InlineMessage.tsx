import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../lib/useAnnouncement';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface InlineMessageProps {
  message: string;
  isError?: boolean;
  className?: string;
}

export function InlineMessage({
  message,
  isError = false,
  className = '',
}: InlineMessageProps): ReactElement {
  useAnnouncement(message);
  const color = isError ? 'danger' : 'muted';
  return (
    <View role="alert" className={`flex-row gap-2 ${className}`}>
      <View className="pt-0.5">
        <Icon icon={isError ? CircleAlert : Info} color={color} size={16} />
      </View>
      <Typography variant="detail" color={color} className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
