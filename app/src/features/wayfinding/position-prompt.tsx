import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement, useEffect } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { whereAmIMessages } from '../../i18n/where-am-i';
import { useAppContext, useAppStore } from '../../state/app-context';
import { createLocationStore } from '../../state/location-store';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/spinner';

/** Asks for a fix, and says what is missing until one arrives. */
export function PositionPrompt(): ReactElement {
  const t = useMessages(whereAmIMessages);
  const common = useMessages(commonMessages);
  const { system } = useAppContext();
  const { permission, acquireFix, requestPermission } = useAppStore(createLocationStore, (state) => state);
  useEffect(() => void acquireFix(), [acquireFix]);

  if (permission === 'granted') {
    return (
      <EmptyState icon={LocateFixed} title={t.locatingTitle} body={t.locatingBody}>
        <Spinner />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={LocateOff} title={t.deniedTitle} body={t.deniedBody}>
      {permission === 'denied' ? (
        <Button label={common.openSettings} onPress={system.openSettings} />
      ) : (
        <Button label={t.allowLocation} onPress={requestPermission} />
      )}
    </EmptyState>
  );
}
