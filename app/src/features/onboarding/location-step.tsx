import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { onboardingMessages } from '../../i18n/onboarding';
import { useAppStore } from '../../state/app-context';
import { createLocationStore } from '../../state/location-store';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import type { StepProps } from './step-props';

export function LocationStep({ stepLabel, onDone }: StepProps): ReactElement {
  const t = useMessages(onboardingMessages);
  const requestPermission = useAppStore(createLocationStore, (location) => location.requestPermission);
  return (
    <Screen
      kind="intro"
      overline={stepLabel}
      title={t.locationTitle}
      subtitle={t.locationBody}
      footer={<Button label={t.allowLocation} onPress={() => requestPermission().finally(onDone)} />}
    >
      <ListCard>
        <ListRow icon={MapPin} title={t.locationSos} />
        <ListRow icon={MapIcon} title={t.locationMap} />
        <ListRow icon={LockKeyhole} title={t.locationPrivacy} />
      </ListCard>
      <Button variant="plain" label={t.notNow} onPress={onDone} />
    </Screen>
  );
}
