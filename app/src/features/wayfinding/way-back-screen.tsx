import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement, ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useAppStore } from '../../state/app-context';
import { useRunningCheckIn } from '../../state/check-in/view-store';
import { createStayStore, type Stay } from '../../state/stay-store';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm-dialog';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SlateLink } from './slate-link';
import { NoStayScreen, StayOptions } from './stay-options';
import { useAddress } from './use-address';
import { useStayEditor } from './use-stay-editor';
import { useWalk } from './use-walk';
import { WalkCheckInButton } from './walk-check-in-button';
import { WalkView } from './walk-view';

interface WayBackProps {
  /** The countdown of a running check-in. */
  checkInBanner: ReactNode;
}

function StayWalk({ stay, checkInBanner }: WayBackProps & { stay: Stay }): ReactElement {
  const t = useMessages(wayBackMessages);
  const common = useMessages(commonMessages);
  const confirm = useConfirm();
  const deleteStay = useAppStore(createStayStore, (state) => state.deleteStay);
  const isCheckInRunning = useRunningCheckIn() !== null;
  const openEditor = useStayEditor();
  const address = useAddress(stay);
  const state = useWalk(stay);
  const { walk } = state;

  async function confirmDeletion(): Promise<void> {
    const request = { title: t.forget, body: t.forgetBody, confirmLabel: common.delete, isDestructive: true };
    if (await confirm(request)) deleteStay();
  }

  const checkInButton = walk?.kind === 'route' && !isCheckInRunning && (
    <WalkCheckInButton walkMinutes={walk.minutes} />
  );
  const taxiButton = (
    <Button icon={CarTaxiFront} label={t.taxiCard} onPress={() => router.push('/taxi-card')} />
  );
  const midpointNotice = stay.searchedNames && (
    <Notice tone="info" body={t.midpointPin}>
      <Button variant="secondary" label={t.markEntrance} onPress={() => openEditor(null)} />
    </Notice>
  );
  return (
    <Screen
      title={t.title}
      isScrollable={false}
      headerAction={
        checkInButton && (
          <SlateLink icon={CarTaxiFront} label={t.taxi} aria-label={t.taxiCard} route="/taxi-card" />
        )
      }
      footer={checkInButton || taxiButton}
    >
      {checkInBanner}
      <WalkView
        state={state}
        destination={stay}
        destinationName={stay.label ? `${stay.label}, ${address}` : address}
        icon={<Icon glyph={BedDouble} size={30} color="onHeader" />}
        leadingContent={midpointNotice}
      >
        <Section title={t.change}>
          <StayOptions />
          <Button variant="plain" label={t.forget} onPress={confirmDeletion} />
        </Section>
      </WalkView>
    </Screen>
  );
}

export function WayBackScreen({ checkInBanner }: WayBackProps): ReactElement {
  const stay = useAppStore(createStayStore, (state) => state.stay);
  return stay ? <StayWalk stay={stay} checkInBanner={checkInBanner} /> : <NoStayScreen />;
}
