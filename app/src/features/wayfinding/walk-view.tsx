import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { isImpreciseFix } from '@travel-safety/domain/geo/fix-quality';
import { MAX_WALK_DISTANCE_M } from '@travel-safety/domain/wayfinding/walk';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { useFreshFix } from '../../state/use-recent-fix';
import { FixedArea } from '../../ui/large-text';
import { Notice } from '../../ui/notice';
import { RussianBorderNotice } from '../../widgets/russian-border-notice';
import { DataAgeNote } from './data-age-note';
import { MapPanel } from './map-panel';
import { NextTurn } from './next-turn';
import { PositionNotices, RefusalNotice } from './position-notices';
import { PositionPrompt } from './position-prompt';
import { ProfileChoice } from './profile-choice';
import { RouteMap } from './route-map';
import { StepList } from './step-list';
import type { WalkState } from './use-walk';
import { WalkSummary } from './walk-summary';

interface WalkViewProps {
  state: WalkState;
  destination: LatLng;
  destinationName: string;
  icon: ReactElement;
  /** Shown above the list of streets. */
  leadingContent?: ReactNode;
  /** Shown below the list of streets. */
  children?: ReactNode;
}

/** Fills a non-scrolling `Screen` with a map that follows her, and the streets in order below it. */
export function WalkView({
  state,
  destination,
  destinationName,
  icon,
  leadingContent,
  children,
}: WalkViewProps): ReactElement {
  const t = useMessages(walkMessages);
  const { origin, walk, routeByProfile, profile, setProfile } = state;
  const fix = useFreshFix();
  const isFixReliable = fix !== null && !isImpreciseFix(fix);
  const guidance = walk?.kind === 'refused' ? null : walk;
  const route = walk?.kind === 'route' ? walk : undefined;
  const positions = useMemo<[LatLng, ...LatLng[]]>(
    () => (guidance && origin ? [destination, origin, ...(route?.line ?? [])] : [destination]),
    [guidance, origin, route, destination],
  );

  const header = guidance && (
    <FixedArea>
      <WalkSummary
        guidance={guidance}
        isFixReliable={isFixReliable}
        destinationName={destinationName}
        icon={icon}
      />
      {route && isFixReliable && <NextTurn route={route} />}
    </FixedArea>
  );

  return (
    <>
      <RouteMap positions={positions} route={route?.line} markedPosition={destination} />
      <MapPanel heightRatio={1.4} header={header}>
        {walk?.kind === 'refused' && <RefusalNotice reason={walk.reason} />}
        {origin ? <PositionNotices /> : <PositionPrompt />}
        {walk?.kind === 'straight' && (
          <Notice
            tone="warning"
            title={t.straightTitle}
            body={walk.distanceM > MAX_WALK_DISTANCE_M ? t.tooFarBody : t.straightBody}
          />
        )}
        {origin && <RussianBorderNotice position={origin} />}
        {routeByProfile && (
          <ProfileChoice routeByProfile={routeByProfile} profile={profile} onChange={setProfile} />
        )}
        {leadingContent}
        {route && <StepList route={route} destinationName={destinationName} />}
        {children}
        <DataAgeNote />
      </MapPanel>
    </>
  );
}
