import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmbassyCardScreen } from '../features/wayfinding/embassy-card-screen';
import { TaxiCardScreen } from '../features/wayfinding/taxi-card-screen';

export default function TaxiCardRoute(): ReactElement {
  const { countryCode, cityId } = useLocalSearchParams<{ countryCode?: string; cityId?: string }>();
  return countryCode && cityId ? (
    <EmbassyCardScreen countryCode={countryCode} cityId={cityId} />
  ) : (
    <TaxiCardScreen />
  );
}
