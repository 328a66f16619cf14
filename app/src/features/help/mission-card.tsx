import { pack } from '@travel-safety/content/pack';
import type { Mission } from '@travel-safety/domain/content/embassy';
import { formatLineName, formatMissionName } from '@travel-safety/domain/help/embassy';
import { formatSource, listCitedSources } from '@travel-safety/domain/help/sources';
import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { embassyMessages } from '../../i18n/embassy';
import { helpMessages } from '../../i18n/help';
import { useLang, useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useAppContext } from '../../state/app-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import { TitleRow } from '../../ui/title-row';
import { showToast } from '../../ui/toast';
import { WrapRow } from '../../ui/wrap-row';
import { CardBlock } from './card-block';
import { PhoneRow } from './phone-row';

export function MissionCard({
  countryCode,
  mission,
}: {
  countryCode: string;
  mission: Mission;
}): ReactElement {
  const t = useMessages(embassyMessages);
  const lang = useLang();
  const { system } = useAppContext();
  const { address, hours, position, website, lines, cityId } = mission;
  const hasTaxiCard = mission.isInGeorgia && address !== undefined;

  const formatCitation = (sourceIds: string[]): string =>
    listCitedSources(pack.sources, sourceIds)
      .map((source) => formatSource(source, lang))
      .join(' · ');

  return (
    <ListCard>
      <CardBlock>
        <TitleRow>
          <Text role="heading" aria-level={3} variant="heading">
            {formatMissionName(mission, lang)}
          </Text>
          {!mission.isInGeorgia && <Badge tone="warning" label={t.abroad} />}
        </TitleRow>
        {address && <Text selectable>{address[lang]}</Text>}
        {hours && <Text variant="detail">{`${hours.text[lang]} (${formatCitation(hours.sourceIds)})`}</Text>}
        {lines.length === 0 && (
          <Text variant="detail" color="warningText">
            {t.noPhone}
          </Text>
        )}
        <SourceNote sourceIds={mission.sourceIds} />
      </CardBlock>
      {lines.map((line) => (
        <PhoneRow key={line.phone} label={formatLineName(line, lang)} {...line} />
      ))}
      {(position ?? website ?? hasTaxiCard) && (
        <CardBlock>
          <WrapRow>
            {hasTaxiCard && (
              <Button
                variant="secondary"
                icon={CarTaxiFront}
                label={wayBackMessages[lang].taxiCard}
                onPress={() => router.push({ pathname: '/taxi-card', params: { countryCode, cityId } })}
              />
            )}
            {position && (
              <Button
                variant="secondary"
                icon={MapPin}
                label={helpMessages[lang].showOnMap}
                onPress={() => router.dismissTo(`/?lat=${position.lat}&lng=${position.lng}`)}
              />
            )}
            {website && (
              <Button
                variant="secondary"
                icon={Globe}
                label={t.website}
                onPress={() =>
                  system.openUrl(website).catch(() => showToast(t.websiteFailed(website), 'error'))
                }
              />
            )}
          </WrapRow>
          {position && (
            <Text variant="caption" color="textMuted">
              {t.mapPoint(formatCitation(position.sourceIds))}
            </Text>
          )}
        </CardBlock>
      )}
    </ListCard>
  );
}
