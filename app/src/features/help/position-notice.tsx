import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { commonMessages } from '../../i18n/common';
import { helpMessages } from '../../i18n/help';
import { useMessages } from '../../i18n/language-context';
import { useAppContext, useAppStore } from '../../state/app-context';
import { createLocationStore } from '../../state/location-store';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Shown only while there is no recent fix, so a finished request that leaves it mounted has failed. */
export function PositionNotice(): ReactElement {
  const t = useMessages(helpMessages);
  const common = useMessages(commonMessages);
  const { system } = useAppContext();
  const { permission, acquireFix } = useAppStore(createLocationStore, (location) => location);
  const [request, setRequest] = useState<'none' | 'pending' | 'finished'>('none');

  async function requestFix(): Promise<void> {
    setRequest('pending');
    await acquireFix();
    setRequest('finished');
  }

  const hasFailed = request === 'finished' && permission === 'granted';
  return (
    <Notice tone="warning" body={hasFailed ? t.positionFailed : t.noPosition} isAnnounced={hasFailed}>
      {permission === 'denied' ? (
        <Button variant="secondary" label={common.openSettings} onPress={system.openSettings} />
      ) : (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t.findPosition}
          isBusy={request === 'pending'}
          onPress={requestFix}
        />
      )}
    </Notice>
  );
}
