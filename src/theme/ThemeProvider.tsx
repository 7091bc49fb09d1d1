import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, type Colors, type Scheme } from './tokens';

interface Theme {
  scheme: Scheme;
  colors: Colors;
}

function createColorVariables(colors: Colors): Record<string, string> {
  return vars(Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color])));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

const SchemeContext = createContext<Scheme>('light');

/** Providers nest, so that one screen can override the app's scheme. */
export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useTheme(): Theme {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
