import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';
import { useTheme } from '../../ui/theme';

/** Every screen is a card: a native modal presentation would cover the SOS button. */
export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const isOnboarded = useAppStore(createSettingsStore, (settings) => settings.isOnboarded);
  return (
    // The navigators paint their own background behind a transition; it is light by default.
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
