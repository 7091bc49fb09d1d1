import { Portal } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import { useHardwareBack } from '../navigation/useHardwareBack';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetProps } from './SheetPanel';
import { useShowToast } from './ToastProvider';

/** Lets `Screen` hide its content from screen readers while a sheet is open. */
export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** A bottom sheet that fits its content and scrolls when it is long. Render it inside a `Screen`. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  const showToast = useShowToast();
  // Remains true during the closing animation.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    // Both would cover the sheet.
    Keyboard.dismiss();
    showToast(null);
    setOpenSheetCount?.(count => count + 1);
    return () => setOpenSheetCount?.(count => count - 1);
  }, [isOpen, setOpenSheetCount, showToast]);

  const isClosing = isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return isMounted ? (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  ) : null;
}
