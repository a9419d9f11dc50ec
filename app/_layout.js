import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { ToastOutlet } from '../components/ui/ToastOutlet';
import { fonts } from '../lib/design/fonts';
import { AccountProvider } from '../providers/AccountProvider';
import { PreferencesProvider } from '../providers/PreferencesProvider';
import { ThemeProvider } from '../providers/ThemeProvider';
import { ToastProvider } from '../providers/ToastProvider';

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <PreferencesProvider>
      <ThemeProvider>
        <ToastProvider>
          <AccountProvider>
            <Stack screenOptions={{ headerShown: false }} />
            <ToastOutlet />
          </AccountProvider>
        </ToastProvider>
      </ThemeProvider>
    </PreferencesProvider>
  );
}
