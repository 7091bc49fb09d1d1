import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent, type HostInstance } from 'react-native';
import { SIZES } from '../theme/tokens';

const DOUBLE_TAP_TIMEOUT_MS = 300;

type BlockSecondTap = (event: GestureResponderEvent) => void;

const DoubleTapContext = createContext<BlockSecondTap>(() => {});

/**
 * A tap often replaces the control under the finger, so the second tap of a double tap would
 * activate a control that the user has not seen. A transparent view at the tap position absorbs it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const rootRef = useRef<HostInstance>(null);
  const [blockerPosition, setBlockerPosition] = useState<{ left: number; top: number } | null>(null);

  const blockSecondTap = useCallback<BlockSecondTap>(event => {
    // A press from a keyboard or a screen reader has no coordinates.
    if (!event?.nativeEvent?.pageY || rootRef.current === null) {
      return;
    }
    const root = rootRef.current.getBoundingClientRect();
    setBlockerPosition({
      left: event.nativeEvent.pageX - root.left - SIZES.touch / 2,
      top: event.nativeEvent.pageY - root.top - SIZES.touch / 2,
    });
  }, []);

  useEffect(() => {
    if (blockerPosition === null) {
      return undefined;
    }
    const timer = setTimeout(() => setBlockerPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockerPosition]);

  return (
    <View ref={rootRef} style={styles.root}>
      <DoubleTapContext value={blockSecondTap}>{children}</DoubleTapContext>
      {blockerPosition && (
        <View collapsable={false} style={[styles.blocker, blockerPosition]} testID="tap-blocker" />
      )}
    </View>
  );
}

export function useBlockSecondTap(): BlockSecondTap {
  return useContext(DoubleTapContext);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  blocker: { position: 'absolute', width: SIZES.touch, height: SIZES.touch },
});
