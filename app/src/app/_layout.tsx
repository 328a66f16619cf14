import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { FakeCallLayer } from '../features/fake-call/fake-call-layer';
import { CrashScreen } from '../features/shell/crash-screen';
import { RootStack } from '../features/shell/root-stack';
import { StartUpScreen } from '../features/shell/start-up-screen';
import { startAccountSync } from '../state/account/account-sync';
import { useCheckInTasks } from '../state/check-in/use-check-in-tasks';
import { startDescriptionWarmUp } from '../state/description-warm-up';
import { startLiveShareSync } from '../state/live-share-sync';
import { useForegroundTask } from '../state/use-foreground-task';
import { useLocationTracking } from '../state/use-location-tracking';
import { useNotificationTaps } from '../state/use-notification-taps';
import { usePremiumSync } from '../state/use-premium-sync';
import { useSosNavigation } from '../state/use-sos-navigation';
import { AfterFirstFrame } from '../ui/after-first-frame';
import { ConfirmProvider } from '../ui/confirm-dialog';
import { PinPromptProvider } from '../ui/pin-prompt';

/** Hooks that run for the life of the app. A separate component, so their updates re-render nothing else. */
function BackgroundTasks(): null {
  useLocationTracking();
  useNotificationTaps();
  useSosNavigation();
  useCheckInTasks();
  useForegroundTask(startLiveShareSync);
  useForegroundTask(startDescriptionWarmUp);
  usePremiumSync();
  useForegroundTask(startAccountSync);
  return null;
}

/** On Android the router mounts this outside a transition, so the screens need their own for SOS to interrupt. */
export default function RootLayout(): ReactElement {
  return (
    <AfterFirstFrame fallback={<StartUpScreen />}>
      <FakeCallLayer>
        <ConfirmProvider>
          <PinPromptProvider>
            <RootStack />
          </PinPromptProvider>
        </ConfirmProvider>
      </FakeCallLayer>
      <BackgroundTasks />
    </AfterFirstFrame>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <CrashScreen onRetry={retry} />;
}
