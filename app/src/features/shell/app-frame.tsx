import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LanguageProvider } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';
import { LargeTextProvider } from '../../ui/large-text';
import { AppThemeProvider, useSystemTheme } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';

/** The whole app shrinks above the keyboard, so no screen needs its own handling and SOS stays reachable. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const theme = useSystemTheme();
  const lang = useAppStore(createSettingsStore, (settings) => settings.lang);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LanguageProvider value={lang}>
        <AppThemeProvider value={theme}>
          <StatusBar style="light" />
          <LargeTextProvider>
            <KeyboardAvoidingView
              behavior="padding"
              style={{ flex: 1, backgroundColor: theme.colors.background }}
            >
              {children}
            </KeyboardAvoidingView>
            <ToastHost />
          </LargeTextProvider>
        </AppThemeProvider>
      </LanguageProvider>
    </SafeAreaProvider>
  );
}
