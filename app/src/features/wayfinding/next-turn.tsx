import { formatDistance } from '@travel-safety/domain/text/format';
import { findNextTurn } from '@travel-safety/domain/wayfinding/route-steps';
import type { WalkingRoute } from '@travel-safety/domain/wayfinding/walk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { TURN_ICONS } from './step-list';

/** Stays visible without scrolling, unlike the list of streets. */
export function NextTurn({ route }: { route: WalkingRoute }): ReactElement | null {
  const t = useMessages(walkMessages);
  const lang = useLang();
  const { colors } = useTheme();
  const nextTurn = findNextTurn(route.steps, route.approachM);
  if (!nextTurn) return null;
  const { step, turn, distanceM } = nextTurn;
  return (
    <View style={{ backgroundColor: colors.primarySoft }}>
      <ListRow
        icon={TURN_ICONS[turn]}
        title={t.nextTurns[turn](formatDistance(distanceM, lang))}
        detail={step.name?.[lang] ?? t.surfaces[step.surface]}
      />
    </View>
  );
}
