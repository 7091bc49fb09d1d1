import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../theme/tokens';
import { Column } from './Column';

/** Scrolling screen content that ends above the home indicator. */
export function ScrollColumn({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={{ paddingBottom: insets.bottom + SIZES.gutter }}
      keyboardShouldPersistTaps="handled"
    >
      <Column className={className}>{children}</Column>
    </ScrollView>
  );
}
