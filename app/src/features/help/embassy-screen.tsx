import type { ReactElement } from 'react';
import { embassyMessages } from '../../i18n/embassy';
import { useMessages } from '../../i18n/language-context';
import { Screen } from '../../ui/screen';
import { EmbassyDetails } from './embassy-details';
import { NationalityScreen } from './nationality-screen';
import { NationalitySection } from './nationality-section';
import { useNationality } from './use-nationality';

export function EmbassyScreen(): ReactElement {
  const t = useMessages(embassyMessages);
  const country = useNationality();
  if (!country) return <NationalityScreen />;
  return (
    <Screen title={t.title}>
      <NationalitySection />
      <EmbassyDetails countryCode={country.code} />
    </Screen>
  );
}
