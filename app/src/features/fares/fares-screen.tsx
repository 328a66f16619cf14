import type { ReactElement } from 'react';
import { fareMessages } from '../../i18n/fares';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenTips } from '../../ui/screen-tips';
import { FareFields } from './fare-fields';
import { ExpectedFareCard, FareVerdict } from './fare-result';
import { FareTables } from './fare-tables';
import { TripPicker } from './trip-picker';
import { useFareForm } from './use-fare-form';
import { useFareTrip } from './use-fare-trip';

export function FaresScreen(): ReactElement {
  const t = useMessages(fareMessages);
  const trip = useFareTrip();
  const form = useFareForm(trip);
  // The verdict is in the footer, which stays visible above the keyboard.
  const footer = form.check ? (
    <FareVerdict check={form.check} isMountainTrip={form.isMountainTrip} />
  ) : (
    <Button label={t.check} onPress={form.submitForm} />
  );
  return (
    <Screen title={t.title} footer={footer}>
      <TripPicker trip={trip} />
      <FareFields form={form} />
      <ExpectedFareCard form={form} />
      <ScreenTips screen="fares" />
      <FareTables />
    </Screen>
  );
}
