import type { Lang, LocalizedText } from '@travel-safety/domain/language';
import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useAppStore } from '../../state/app-context';
import { createFareTripStore } from '../../state/fare-trip-store';
import { createStayStore, type Stay } from '../../state/stay-store';
import { useKeepAwake } from '../../state/use-keep-awake';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { DestinationSign } from './destination-sign';
import { GeorgianAddress } from './georgian-address';
import { NoStayScreen } from './stay-options';

/** Has no coordinates or landmark, which would send the driver to the middle of the street. */
function SearchedAddress({ names, label }: { names: LocalizedText[]; label: string }): ReactElement {
  function getLines(lang: Lang): string[] {
    const [street = '', town = ''] = names.map((name) => name[lang]);
    return [street, label, town].filter(Boolean);
  }
  return <DestinationSign getLines={getLines} />;
}

export function TaxiCardScreen(): ReactElement {
  const t = useMessages(wayBackMessages);
  const stay = useAppStore(createStayStore, (state) => state.stay);
  const setTripEnd = useAppStore(createFareTripStore, (state) => state.setTripEnd);
  useKeepAwake();
  if (!stay) return <NoStayScreen />;

  function openFareChecker({ lat, lng }: Stay): void {
    setTripEnd('destination', { lat, lng, name: t.stay });
    router.push('/fares');
  }

  return (
    <Screen
      title={t.taxiCard}
      footer={
        <Button
          variant="secondary"
          icon={CarTaxiFront}
          label={t.checkFare}
          onPress={() => openFareChecker(stay)}
        />
      }
    >
      {stay.searchedNames ? (
        <SearchedAddress names={stay.searchedNames} label={stay.label} />
      ) : (
        <GeorgianAddress
          position={stay}
          viewpoint="there"
          label={stay.label}
          getIntroduction={(lang) => wayBackMessages[lang].takeMeHere}
        />
      )}
    </Screen>
  );
}
