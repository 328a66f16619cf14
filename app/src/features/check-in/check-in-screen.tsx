import { isRunningState } from '@travel-safety/domain/check-in/state';
import { type ReactElement, useEffect } from 'react';
import { useAppStore } from '../../state/app-context';
import { createCheckInViewStore } from '../../state/check-in/view-store';
import { EndedScreen } from './ended-screen';
import { RunningScreen } from './running-screen';
import { SetupScreen } from './setup-screen';
import type { SetupDefaults } from './use-setup-form';

export function CheckInScreen(defaults: SetupDefaults): ReactElement {
  const checkIn = useAppStore(createCheckInViewStore, (state) => state.checkIn);
  const dismissEnded = useAppStore(createCheckInViewStore, (state) => state.dismissEnded);
  // She has seen the result once she leaves, so the next visit opens on the form.
  useEffect(() => dismissEnded, [dismissEnded]);

  if (!checkIn) return <SetupScreen {...defaults} />;
  if (isRunningState(checkIn.state)) return <RunningScreen checkIn={checkIn} />;
  return <EndedScreen checkIn={checkIn} onStartAnother={dismissEnded} />;
}
