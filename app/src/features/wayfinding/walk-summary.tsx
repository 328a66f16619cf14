import { formatDistance } from '@travel-safety/domain/text/format';
import type { Guidance } from '@travel-safety/domain/wayfinding/walk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { ContourLines } from '../../ui/contour-lines';
import { Text } from '../../ui/text';
import { createStyleHook, spacing } from '../../ui/theme';
import { formatMinutes, formatStraightLine } from './guidance-text';

const ARRIVAL_DISTANCE_M = 40;

interface WalkSummaryProps {
  guidance: Guidance;
  /** False for an old or imprecise fix, from which arrival cannot be told. */
  isFixReliable: boolean;
  destinationName: string;
  icon: ReactElement;
}

export function WalkSummary({
  guidance,
  isFixReliable,
  destinationName,
  icon,
}: WalkSummaryProps): ReactElement {
  const t = useMessages(walkMessages);
  const lang = useLang();
  const styles = useStyles();

  function getHeadline(): string {
    if (isFixReliable && guidance.distanceM <= ARRIVAL_DISTANCE_M) return t.arrived;
    if (guidance.kind === 'straight') return formatStraightLine(guidance, lang);
    return `${formatMinutes(guidance.minutes, lang)} · ${formatDistance(guidance.distanceM, lang)}`;
  }

  return (
    <View testID="walk-summary" accessible style={styles.summary}>
      <ContourLines />
      {icon}
      <View style={styles.texts}>
        <Text variant="title" color="onHeader">
          {getHeadline()}
        </Text>
        <Text variant="detail" color="onHeaderMuted">
          {destinationName}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.header,
  },
  texts: { flex: 1 },
}));
