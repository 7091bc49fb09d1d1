import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type HostInstance,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SHADOWS, SIZES } from '../theme/tokens';
import { useBlockSecondTap } from './DoubleTapGuard';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const HANDLE_HEIGHT = 24;
const HANDLE_HIT_SLOP = (SIZES.touch - HANDLE_HEIGHT) / 2;

export interface SheetProps {
  isOpen: boolean;
  /** The accessible name of the dialog. */
  label: string;
  onClose(): void;
  /** Without a scrim, the content behind the sheet stays interactive. */
  hasScrim?: boolean;
  /** Upper bound on the height, as a fraction of the screen height. */
  maxHeightRatio?: number;
  /** The content scrolls back to its top when this value changes. */
  scrollResetKey?: unknown;
  onHeightChange?(height: number): void;
  children: ReactNode;
}

function Scrim({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return <Animated.View style={[styles.scrim, { backgroundColor: colors.scrim }, opacityStyle]} />;
}

export function SheetPanel({
  isOpen,
  label,
  onClose,
  hasScrim = true,
  maxHeightRatio = 0.85,
  scrollResetKey,
  onHeightChange,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const blockSecondTap = useBlockSecondTap();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const handleRef = useRef<HostInstance>(null);
  const maxHeight = frame.height * maxHeightRatio;
  const sideMargin = Math.max(insets.left, insets.right, (frame.width - SIZES.column) / 2);

  // The owner clears its state on close; the last content stays for the closing animation.
  const [content, setContent] = useState(children);
  if (isOpen && content !== children) {
    setContent(children);
  }

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  function handleClosePress(event: GestureResponderEvent): void {
    blockSecondTap(event);
    onClose();
  }

  function focusHandleWhenOpened(snapIndex: number): void {
    if (snapIndex === 0 && handleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(handleRef.current, 'focus');
    }
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
      // A flattened view would not receive the escape gesture.
      collapsable={false}
      // Hides a sheet underneath from VoiceOver.
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={onClose}
    >
      {hasScrim && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handleClosePress}
        />
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={hasScrim ? Scrim : undefined}
        backgroundComponent={null}
        enablePanDownToClose
        handleComponent={null}
        maxDynamicContentSize={maxHeight}
        onChange={focusHandleWhenOpened}
        onClose={isOpen ? onClose : undefined}
        style={[styles.panel, { backgroundColor: colors.raised, marginHorizontal: sideMargin }]}
      >
        <BottomSheetScrollView ref={scrollViewRef}>
          <View
            role="dialog"
            aria-label={label}
            onLayout={event => onHeightChange?.(Math.min(maxHeight, event.nativeEvent.layout.height))}
            style={{ paddingBottom: Math.max(insets.bottom, SIZES.gutter) }}
          >
            <Pressable
              ref={handleRef}
              role="button"
              aria-label="Close"
              accessibilityHint={label}
              className="w-20 items-center justify-center self-center"
              hitSlop={HANDLE_HIT_SLOP}
              onPress={handleClosePress}
              style={styles.handle}
            >
              <View className="h-1 w-9 rounded-full bg-hairline" />
            </Pressable>
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  panel: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.sheet },
  handle: { height: HANDLE_HEIGHT },
});
