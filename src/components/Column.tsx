import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Full width on a phone, a centered column on a tablet. */
export function Column({ className = '', ...viewProps }: ViewProps & { className?: string }): ReactElement {
  return <View className={`w-full max-w-column self-center ${className}`} {...viewProps} />;
}
