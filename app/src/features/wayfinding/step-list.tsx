import { formatDistance } from '@travel-safety/domain/text/format';
import { formatHeading } from '@travel-safety/domain/wayfinding/bearing';
import { MIN_LISTED_APPROACH_M } from '@travel-safety/domain/wayfinding/route-steps';
import type { WalkingRoute } from '@travel-safety/domain/wayfinding/walk';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Compass from 'lucide-react-native/icons/compass';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export const TURN_ICONS = { start: Compass, straight: ArrowUp, left: CornerUpLeft, right: CornerUpRight };

export function StepList({
  route,
  destinationName,
}: {
  route: WalkingRoute;
  destinationName: string;
}): ReactElement {
  const t = useMessages(walkMessages);
  const lang = useLang();
  return (
    <Section title={t.steps} footnote={t.suggestionNote}>
      <ListCard>
        {route.approachM >= MIN_LISTED_APPROACH_M && (
          <ListRow
            icon={Footprints}
            title={t.approach}
            detail={t.approachDetail}
            value={formatDistance(route.approachM, lang)}
          />
        )}
        {route.steps.map(({ name, surface, turn, headingDegrees, lengthM }, index) => {
          const instruction = turn === 'start' ? t.head(formatHeading(headingDegrees, lang)) : t.turns[turn];
          return (
            <ListRow
              key={index}
              icon={TURN_ICONS[turn]}
              title={name?.[lang] ?? t.surfaces[surface]}
              detail={name && surface === 'steps' ? `${instruction} · ${t.surfaces.steps}` : instruction}
              value={formatDistance(lengthM, lang)}
            />
          );
        })}
        <ListRow icon={Flag} title={destinationName} />
      </ListCard>
    </Section>
  );
}
