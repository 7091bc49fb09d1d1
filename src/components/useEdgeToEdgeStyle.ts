import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Extends a bar's background over the side insets that `Screen` applies. Its content stays inside them. */
export function useEdgeToEdgeStyle(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return { marginLeft: -left, marginRight: -right, paddingLeft: left, paddingRight: right };
}
