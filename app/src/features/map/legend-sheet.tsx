import type { MapManifest } from '@travel-safety/domain/map/pack/map-pack';
import { SCORES, scoreWords } from '@travel-safety/domain/map/score';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { scoreMessages } from '../../i18n/score';
import { MapCredits } from '../../map/map-credits';
import { getOccupiedStyle } from '../../map/map-style';
import { PinIcon } from '../../map/pin-icon';
import { useMapPalette } from '../../ui/map-theme';
import { ScoreBadge } from '../../ui/score';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { MapSheet } from './map-sheet';

function LegendRow({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      <Text variant="detail" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function LegendSheet({
  manifest,
  onClose,
}: {
  manifest: MapManifest | null;
  onClose(): void;
}): ReactElement {
  const t = useMessages(mapMessages);
  const words = useMessages(scoreWords);
  const { method } = useMessages(scoreMessages);
  const palette = useMapPalette();
  const occupied = getOccupiedStyle(0, palette);
  return (
    <MapSheet
      title={t.legend}
      footer={
        <Text variant="detail" color="textMuted">
          {t.nightHours}
        </Text>
      }
      onClose={onClose}
    >
      <View style={styles.rows}>
        {[...SCORES].reverse().map((score) => (
          <LegendRow key={score} label={words[score]}>
            <ScoreBadge score={score} />
          </LegendRow>
        ))}
        <LegendRow label={t.hollowBadge}>
          <ScoreBadge score={3} isUncertain />
        </LegendRow>
        <LegendRow label={t.noColour}>
          <View
            style={[styles.swatch, { backgroundColor: palette.land, borderColor: palette.streetCasing }]}
          />
        </LegendRow>
        <LegendRow label={t.occupied}>
          <View style={[styles.swatch, { backgroundColor: occupied.fill, borderColor: occupied.outline }]} />
        </LegendRow>
        <LegendRow label={t.clusters}>
          <PinIcon symbol="landmark" />
        </LegendRow>
      </View>
      <Text variant="detail">{method}</Text>
      <Section title={t.credits}>
        <MapCredits manifest={manifest} />
      </Section>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  swatch: { width: 26, height: 26, borderWidth: 2, borderRadius: radii.sm },
});
