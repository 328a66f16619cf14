import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useAppStore } from '../../state/app-context';
import { createLayoutStore } from '../../state/layout-store';
import { createSettingsStore } from '../../state/settings-store';
import { useTheme } from '../../ui/theme';

/** Every screen is a card: a native modal presentation would cover the SOS button. */
export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const isOnboarded = useAppStore(createSettingsStore, (settings) => settings.isOnboarded);
  const setTabScreen = useAppStore(createLayoutStore, (layout) => layout.setTabScreen);
  // The crash screen replaces this stack, and has no tab bar.
  useEffect(() => () => setTabScreen(false), [setTabScreen]);
  return (
    // The navigators paint their own background behind a transition; it is light by default.
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <Stack
        screenListeners={{
          state: ({ data: { state } }) => setTabScreen(state.routes[state.index]?.name === '(tabs)'),
        }}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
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
