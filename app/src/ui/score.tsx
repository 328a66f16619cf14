import type { Score, Zone } from '@travel-safety/domain/content/zone';
import { getScoreWord, getZoneScore, hasLittleInformation, SCORES } from '@travel-safety/domain/map/score';
import { formatDate } from '@travel-safety/domain/text/format';
import type { Period } from '@travel-safety/domain/time/period';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLang, useMessages } from '../i18n/language-context';
import { scoreMessages } from '../i18n/score';
import { GuidanceNote } from './guidance-note';
import { SCORE_COLORS } from './map-theme';
import { SourceNote } from './source-note';
import { Text } from './text';
import { radii, spacing, useTheme } from './theme';

interface ScoreBadgeProps {
  score: Score;
  /** Draws the badge hollow, for a score that rests on little information. */
  isUncertain?: boolean;
  isLarge?: boolean;
}

/** The colour and the number. Always show the score's word beside it. */
export const ScoreBadge = memo(function ScoreBadge({
  score,
  isUncertain,
  isLarge,
}: ScoreBadgeProps): ReactElement {
  const t = useMessages(scoreMessages);
  const { colors } = useTheme();
  const { fill, ink } = SCORE_COLORS[score];
  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.largeBadge,
        { borderColor: fill, backgroundColor: isUncertain ? colors.surface : fill },
      ]}
      accessible
      role="img"
      aria-label={t.outOfFive(score)}
    >
      <Text
        variant={isLarge ? 'display' : 'label'}
        maxFontSizeMultiplier={1.3}
        style={{ color: isUncertain ? colors.text : ink }}
      >
        {score}
      </Text>
    </View>
  );
});

const ScoreScale = memo(function ScoreScale({ score }: { score: Score }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.scale}>
      {SCORES.map((step) => (
        <View
          key={step}
          style={[styles.step, { backgroundColor: step <= score ? SCORE_COLORS[score].fill : colors.rule }]}
        />
      ))}
    </View>
  );
});

interface ZoneScoreProps {
  zone: Zone;
  period: Period;
  /** One line, without the scale bar. */
  isCompact?: boolean;
}

export function ZoneScore({ zone, period, isCompact }: ZoneScoreProps): ReactElement {
  const t = useMessages(scoreMessages);
  const score = getZoneScore(zone, period);
  const word = getScoreWord(zone, period, useLang());
  return (
    <View style={styles.row}>
      <View style={styles.badgeColumn}>
        <ScoreBadge score={score} isUncertain={hasLittleInformation(zone)} isLarge={!isCompact} />
      </View>
      {isCompact ? (
        <Text variant="detail" color="textMuted" style={styles.texts}>
          {t.periods[period]}: <Text variant="label">{word}</Text>
        </Text>
      ) : (
        <View style={styles.texts}>
          <Text variant="heading">{word}</Text>
          <View style={styles.scaleRow}>
            <ScoreScale score={score} />
            <Text variant="detail" color="textMuted">
              {t.periods[period]} · {t.outOfFive(score)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

/** Says that the score is an estimate, and when it was made. */
export function EstimateDate({ zone }: { zone: Zone }): ReactElement {
  const t = useMessages(scoreMessages);
  return (
    <Text variant="caption" color="textMuted">
      {t.estimatedOn(formatDate(zone.assessedOn, useLang()))}
    </Text>
  );
}

export function ScoreBasis({ zone }: { zone: Zone }): ReactElement {
  const t = useMessages(scoreMessages);
  return (
    <View style={styles.basis}>
      <Text>{zone.basis[useLang()]}</Text>
      <Text variant="detail" color="textMuted">
        {t.method}
      </Text>
      <GuidanceNote />
      <SourceNote sourceIds={zone.sourceIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.sm,
  },
  largeBadge: { minWidth: 48, minHeight: 48, borderWidth: 3, borderRadius: radii.md },
  badgeColumn: { minWidth: 48, alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  scaleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  scale: { flexDirection: 'row', gap: 2, paddingVertical: spacing.xs },
  step: { width: 18, height: 8, borderRadius: 1 },
  basis: { gap: spacing.sm },
});
