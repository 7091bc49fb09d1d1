import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Column';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MIN_BOTTOM_PADDING = 16;

/** The row of buttons at the bottom of each step. It wraps under large system text. */
export function ButtonBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <Column
      className="flex-row flex-wrap gap-3 px-gutter pt-3"
      style={{ paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </Column>
  );
}
