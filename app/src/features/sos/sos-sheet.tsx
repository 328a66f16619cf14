import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { sosMessages } from '../../i18n/sos';
import { WayfindingLinks } from '../../map/wayfinding-links';
import { useAppStore } from '../../state/app-context';
import { createSosStore } from '../../state/sos-store';
import { useDial } from '../../state/use-dial';
import { ActionTile } from '../../ui/action-tile';
import { FixedArea, useIsLargeText } from '../../ui/large-text';
import { Sheet } from '../../ui/sheet';
import { LiveShareNotice } from './live-share-status';
import { ShareActions } from './share-actions';
import { ShareResult } from './share-result';

export function SosSheet(): ReactElement {
  const t = useMessages(sosMessages);
  const common = useMessages(commonMessages);
  const { share, closeSheet } = useAppStore(createSosStore, (sos) => sos);
  const dialNumber = useDial();
  const isLargeText = useIsLargeText();
  // Otherwise the links would push Share location out of view.
  const areLinksLast = share.phase === 'composed' || isLargeText;

  // The footer is nearest to the thumb that pressed SOS, and never scrolls away.
  const callTile = (
    <ActionTile
      tone="danger"
      icon={Phone}
      title={common.call112}
      detail={t.callDetail}
      onPress={() => dialNumber(EMERGENCY_NUMBER)}
    />
  );
  return (
    <Sheet title={t.title} onClose={closeSheet} footer={callTile} hasSosClearance={false}>
      {!areLinksLast && <WayfindingLinks />}
      {share.phase === 'composed' && <ShareResult share={share} />}
      <LiveShareNotice />
      <FixedArea>
        <ShareActions />
      </FixedArea>
      {areLinksLast && <WayfindingLinks />}
    </Sheet>
  );
}
