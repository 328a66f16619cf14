import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import type { Atlas } from '@travel-safety/domain/map/atlas';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { findNearbyHelp } from '@travel-safety/domain/wayfinding/nearby-help';
import { getOriginRefusal } from '@travel-safety/domain/wayfinding/walk';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { type ReactElement, useMemo } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { useAtlas } from '../../state/atlas-loader';
import { useClockValue } from '../../state/use-clock-value';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { EmergencyCallButton } from '../../widgets/emergency-call-button';
import { RussianBorderNotice } from '../../widgets/russian-border-notice';
import { DataAgeNote } from './data-age-note';
import { formatStraightLine } from './guidance-text';
import { HelpSection } from './help-section';
import { MapPanel } from './map-panel';
import { PositionNotices, RefusalNotice } from './position-notices';
import { PositionPrompt } from './position-prompt';
import { RouteMap } from './route-map';
import { useRouteOrigin } from './use-route-origin';

const RERANK_DISTANCE_M = 50;

function openWalk(placeId: string): void {
  router.push(`/walk/${placeId}`);
}

function HelpOptions({ atlas, origin }: { atlas: Atlas; origin: LatLng }): ReactElement {
  const t = useMessages(walkMessages);
  const lang = useLang();
  const epochMinute = useClockValue((now) => Math.floor(now.getTime() / MINUTE_MS));
  const help = useMemo(
    () => findNearbyHelp(atlas, origin, new Date(epochMinute * MINUTE_MS)),
    [atlas, origin, epochMinute],
  );
  const { editorOptions, unconfirmedOptions, nearestOption, isRemote, currentZone, fallbackLandmark } = help;

  const mapProps = useMemo(() => {
    const options = [...editorOptions, ...unconfirmedOptions];
    const [first] = options;
    const route = first?.guidance.kind === 'route' ? first.guidance.line : undefined;
    const positions: [LatLng, ...LatLng[]] = [origin, ...(route ?? options.map(({ place }) => place))];
    const pins = options.map(({ place: { id, category, lat, lng, name } }) => ({
      id,
      symbol: category,
      lat,
      lng,
      name: name[lang],
    }));
    return { positions, route, pins };
  }, [editorOptions, unconfirmedOptions, origin, lang]);

  return (
    <>
      <RouteMap {...mapProps} maxZoom={16} onPress={(_, pinId) => pinId !== undefined && openWalk(pinId)} />
      <MapPanel heightRatio={2.2}>
        <PositionNotices />
        {isRemote && <Notice tone="warning" title={t.remoteTitle} body={t.remoteBody} />}
        {currentZone && <Notice tone="info" title={currentZone.name[lang]} body={currentZone.notes[lang]} />}
        {fallbackLandmark && (
          <Section title={t.fallbackTitle} footnote={t.terrainNote}>
            <ListCard>
              <ListRow
                icon={Compass}
                title={fallbackLandmark.name[lang]}
                detail={formatStraightLine(fallbackLandmark.bearing, lang)}
              />
            </ListCard>
          </Section>
        )}
        {nearestOption && (
          <Text variant="detail" color="textMuted">
            {t.openingNote} {t.hospitalNote}
          </Text>
        )}
        <HelpSection
          title={t.editorPlaces}
          options={editorOptions}
          nearestOption={nearestOption}
          onOpen={openWalk}
        />
        <HelpSection
          title={t.unconfirmedPlaces}
          options={unconfirmedOptions}
          nearestOption={nearestOption}
          onOpen={openWalk}
        />
        <RussianBorderNotice position={origin} />
        <DataAgeNote />
      </MapPanel>
    </>
  );
}

export function WalkToHelpScreen(): ReactElement {
  const t = useMessages(walkMessages);
  const atlas = useAtlas();
  const origin = useRouteOrigin(RERANK_DISTANCE_M);
  const refusal = atlas && origin && getOriginRefusal(atlas, origin);
  const options = atlas && origin && !refusal && <HelpOptions atlas={atlas} origin={origin} />;
  return (
    <Screen title={t.helpTitle} isScrollable={!options} footer={<EmergencyCallButton />}>
      {options}
      {refusal && <RefusalNotice reason={refusal} />}
      {origin ? !atlas && <Spinner /> : <PositionPrompt />}
    </Screen>
  );
}
