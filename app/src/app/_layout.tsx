import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { FakeCallLayer } from '../features/fake-call/fake-call-layer';
import { AppFrame } from '../features/shell/app-frame';
import { CrashScreen } from '../features/shell/crash-screen';
import { RootStack } from '../features/shell/root-stack';
import { SosLayer } from '../features/sos/sos-layer';
import { startAccountSync } from '../state/account/account-sync';
import { useCheckInTasks } from '../state/check-in/use-check-in-tasks';
import { startLiveShareSync } from '../state/live-share-sync';
import { startDescriptionWarmUp } from '../state/position-description';
import { useForegroundTask } from '../state/use-foreground-task';
import { useLocationTracking } from '../state/use-location-tracking';
import { useNotificationTaps } from '../state/use-notification-taps';
import { usePremiumSync } from '../state/use-premium-sync';
import { AfterFirstFrame } from '../ui/after-first-frame';
import { ConfirmProvider } from '../ui/confirm-dialog';
import { PinPromptProvider } from '../ui/pin-prompt';

/** Hooks that run for the life of the app. A separate component, so their updates re-render nothing else. */
function BackgroundTasks(): null {
  useLocationTracking();
  useNotificationTaps();
  useCheckInTasks();
  useForegroundTask(startLiveShareSync);
  useForegroundTask(startDescriptionWarmUp);
  usePremiumSync();
  useForegroundTask(startAccountSync);
  return null;
}

/** The first frame holds only SOS, so it can be pressed while the screens and stores load. */
export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <SosLayer>
        <AfterFirstFrame>
          <FakeCallLayer>
            <ConfirmProvider>
              <PinPromptProvider>
                <RootStack />
              </PinPromptProvider>
            </ConfirmProvider>
          </FakeCallLayer>
          <BackgroundTasks />
        </AfterFirstFrame>
      </SosLayer>
    </AppFrame>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <SosLayer>
        <CrashScreen onRetry={retry} />
      </SosLayer>
    </AppFrame>
  );
}
