import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

export function Badge({ label, isAccented = false }: { label: string; isAccented?: boolean }): ReactElement {
  return (
    <View className={`max-w-full rounded-tag px-2 py-1 ${isAccented ? 'bg-accentTint' : 'bg-sunken'}`}>
      <Typography variant="footnoteLabel" color={isAccented ? 'accent' : 'muted'}>
        {label}
      </Typography>
    </View>
  );
}
