import { PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OpenSheetCountContext } from './Sheet';

interface ScreenProps {
  /** Light content suits the title bar in both schemes. */
  statusBarStyle?: 'light-content' | 'dark-content';
  children: ReactNode;
}

/**
 * The root of every screen. It applies the side insets, avoids the keyboard and hosts the screen's
 * sheets. The top inset belongs to `TitleBar`, and the bottom inset to the screen's own content.
 */
export function Screen({ statusBarStyle = 'light-content', children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <View className="flex-1 overflow-hidden bg-ground">
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      <OpenSheetCountContext value={setOpenSheetCount}>
        <PortalProvider>
          <KeyboardAvoidingView
            accessibilityElementsHidden={openSheetCount > 0}
            importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            behavior="padding"
            collapsable={false}
            style={[styles.content, { paddingLeft: insets.left, paddingRight: insets.right }]}
          >
            {children}
          </KeyboardAvoidingView>
        </PortalProvider>
      </OpenSheetCountContext>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
