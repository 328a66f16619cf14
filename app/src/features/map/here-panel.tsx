import type { Fix, LatLng } from '@travel-safety/domain/geo/coordinates';
import { isImpreciseFix } from '@travel-safety/domain/geo/fix-quality';
import { isAbroad } from '@travel-safety/domain/map/abroad';
import type { Atlas } from '@travel-safety/domain/map/atlas';
import { getDaytimeDarkness } from '@travel-safety/domain/map/darkness';
import { getScoreWord, hasLittleInformation } from '@travel-safety/domain/map/score';
import { formatDistance } from '@travel-safety/domain/text/format';
import { periodAt } from '@travel-safety/domain/time/period';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { readingMessages } from '../../i18n/reading';
import { scoreMessages } from '../../i18n/score';
import { useAppStore } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createLocationStore } from '../../state/location-store';
import { useClockValue } from '../../state/use-clock-value';
import { useFreshFix, useRecentFix } from '../../state/use-recent-fix';
import { ContourLines } from '../../ui/contour-lines';
import { FixedArea } from '../../ui/large-text';
import { Notice } from '../../ui/notice';
import { ScoreBadge } from '../../ui/score';
import { Text } from '../../ui/text';
import { createStyleHook, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsNearRussianBorder } from '../../widgets/russian-border-notice';

interface SummaryRowProps {
  badge?: ReactElement;
  overline?: string;
  title: string;
  detail?: string;
  onPress(): void;
}

function SummaryRow({ badge, overline, title, detail, onPress }: SummaryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable testID="here-reading" onPress={() => onPress()} style={styles.row}>
      {badge}
      <View style={styles.texts}>
        {overline !== undefined && (
          <Text variant="caption" color="onHeaderMuted">
            {overline}
          </Text>
        )}
        <Text variant="bodyStrong" color="onHeader">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="onHeaderMuted">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Always shows the score that applies now, whichever period the map is set to. */
function HereReading({ atlas, fix, onPress }: { atlas: Atlas; fix: Fix; onPress(): void }): ReactElement {
  const t = useMessages(mapMessages);
  const readingText = useMessages(readingMessages);
  const { periods } = useMessages(scoreMessages);
  const lang = useLang();
  const styles = useStyles();
  const darkness = useClockValue((now) => getDaytimeDarkness(fix, now));
  const clockPeriod = useClockValue(periodAt);
  const period = darkness ? 'night' : clockPeriod;
  const reading = atlas.readArea(fix, period);
  const isNearRussianBorder = useIsNearRussianBorder(fix);
  const isFresh = useFreshFix() !== null;
  const freshLabel = isImpreciseFix(fix) ? t.youAreWithin(formatDistance(fix.accuracyM, lang)) : t.youAreHere;
  const positionLabel = isFresh ? freshLabel : t.lastKnownPosition;
  return (
    <>
      {reading.occupied && (
        <View style={styles.extraRow}>
          <Notice tone="danger" title={readingText.occupiedTitle[reading.occupied.kind]} isAnnounced />
        </View>
      )}
      {isNearRussianBorder && !reading.occupied && (
        <View style={styles.extraRow}>
          <Notice tone="warning" title={readingText.russianBorderTitle} isAnnounced />
        </View>
      )}
      {reading.kind === 'unrated' ? (
        <SummaryRow overline={positionLabel} title={readingText.unrated} onPress={onPress} />
      ) : (
        <SummaryRow
          badge={
            <ScoreBadge score={reading.score} isUncertain={hasLittleInformation(reading.zone)} isLarge />
          }
          overline={
            reading.kind === 'approximate'
              ? t.nearestZone(formatDistance(reading.distanceM, lang))
              : positionLabel
          }
          title={reading.zone.name[lang]}
          detail={`${darkness ? readingText.darkness[darkness] : periods[period]}: ${getScoreWord(reading.zone, period, lang)}`}
          onPress={onPress}
        />
      )}
    </>
  );
}

interface HerePanelProps {
  getMapCentre(): LatLng | null;
  onOpenReading(position: LatLng): void;
  onLocate(): void;
  children?: ReactNode;
}

/** The reading for where she stands, without a tap. The SOS button floats over its free right end. */
export const HerePanel = memo(function HerePanel({
  getMapCentre,
  onOpenReading,
  onLocate,
  children,
}: HerePanelProps): ReactElement {
  const t = useMessages(mapMessages);
  const styles = useStyles();
  const atlas = useAtlas();
  const fix = useRecentFix();
  const permission = useAppStore(createLocationStore, (location) => location.permission);

  function openCentreReading(): void {
    const centre = getMapCentre();
    if (centre) onOpenReading(centre);
  }

  function renderSummary(): ReactElement | null {
    if (!atlas) return null;
    if (fix && !isAbroad(atlas, fix))
      return <HereReading atlas={atlas} fix={fix} onPress={() => onOpenReading(fix)} />;
    if (permission !== 'granted') {
      return (
        <SummaryRow
          title={t.locationOffTitle}
          detail={permission === 'denied' ? t.allowLocationInSettings : t.allowLocation}
          onPress={onLocate}
        />
      );
    }
    // A screen reader cannot tap the map, so this row reads its centre.
    return (
      <SummaryRow
        title={fix ? t.abroadTitle : t.locatingTitle}
        detail={t.tapForReading}
        onPress={openCentreReading}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <ContourLines />
      <FixedArea>
        {children !== undefined && <View style={styles.extraRow}>{children}</View>}
        {renderSummary()}
      </FixedArea>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  panel: { minHeight: sizes.sosClearance, backgroundColor: colors.header },
  extraRow: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.sosClearance,
    marginRight: sizes.sosClearance - spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
