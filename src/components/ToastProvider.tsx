import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../lib/useRequiredContext';
import { SIZES } from '../theme/tokens';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the Reading toolbar and the Photo buttons. */
const BOTTOM_OFFSET = 76;

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Null dismisses the current toast. */
type ShowToast = (toast: ToastContent | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast && (
          <View
            role="status"
            className="min-h-12 w-full max-w-[480px] flex-row items-center gap-3 rounded-card bg-ink px-4"
            style={{ marginBottom: insets.bottom + BOTTOM_OFFSET }}
          >
            <Typography color="ground" className="flex-1 py-3">
              {toast.message}
            </Typography>
            {toast.action && <TextButton label={toast.action.label} color="ground" onPress={runAction} />}
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'useShowToast requires a ToastProvider');
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SIZES.gutter,
    pointerEvents: 'box-none',
  },
});
