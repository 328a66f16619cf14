import { pack } from '@travel-safety/content/pack';
import { findEmbassy, formatMissionName } from '@travel-safety/domain/help/embassy';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useKeepAwake } from '../../state/use-keep-awake';
import { Screen } from '../../ui/screen';
import { SourceNote } from '../../ui/source-note';
import { DestinationSign } from './destination-sign';

/** The taxi card for the mission of `countryCode` in `cityId`. */
export function EmbassyCardScreen({
  countryCode,
  cityId,
}: {
  countryCode: string;
  cityId: string;
}): ReactElement {
  const t = useMessages(wayBackMessages);
  useKeepAwake();
  const embassy = findEmbassy(pack.embassies, countryCode);
  const mission = embassy?.missions.find((candidate) => candidate.cityId === cityId);
  if (!embassy || !mission?.address) return <Redirect href="/embassy" />;

  const { address } = mission;
  return (
    <Screen title={t.taxiCard}>
      <DestinationSign
        getLines={(lang) => [address[lang], embassy.countryName[lang], formatMissionName(mission, lang)]}
      />
      <SourceNote sourceIds={mission.sourceIds} />
    </Screen>
  );
}
