import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';

export function WordSection({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3 border-t border-hairline py-3.5">
      {title !== undefined && (
        <Typography role="heading" variant="footnoteLabel" color="faint">
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}

/** A label and a value, which wraps below the label when both do not fit. */
export function WordProperty({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-4 gap-y-1 border-t border-hairline py-2">
      <Typography color="muted">{label}</Typography>
      {children}
    </View>
  );
}
