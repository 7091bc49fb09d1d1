import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../lib/useAnnouncement';
import { useTheme } from '../theme/ThemeProvider';
import { Typography } from './Typography';

/** A spinner beside a description of the pending operation. */
export function ProgressLabel({
  label,
  className = '',
}: {
  label: string;
  className?: string;
}): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Typography color="muted" className="shrink">
        {label}
      </Typography>
    </View>
  );
}
