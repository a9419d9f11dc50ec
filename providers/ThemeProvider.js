import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../lib/design/colors';
import { usePreferences } from './PreferencesProvider';

const ColorsContext = createContext(lightColors);

export function ThemeProvider({ children }) {
  const { theme } = usePreferences().preferences;
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const navigationTheme = useMemo(() => {
    const { accent, background, surface, text, border, badge } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: accent, background, card: surface, text, border, notification: badge },
    };
  }, [colors, isDark]);

  // The keyboard and the system's pickers follow the chosen theme too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ColorsContext>
  );
}

export function useColors() {
  return use(ColorsContext);
}

/** `createStyles(colors)` is a module-level function that returns an object of styles. */
export function useStyles(createStyles) {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
