import { pack } from '@travel-safety/content/pack';
import type { FareRule, RoutePrice } from '@travel-safety/domain/content/transport';
import { formatDecimal } from '@travel-safety/domain/text/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fareMessages } from '../../i18n/fares';
import { useLang, useMessages } from '../../i18n/language-context';
import { AfterFirstFrame } from '../../ui/after-first-frame';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { TitleRow } from '../../ui/title-row';

function RuleRow({ rule }: { rule: FareRule }): ReactElement {
  const t = useMessages(fareMessages);
  const lang = useLang();
  const formatNumber = (value: number): string => formatDecimal(value, 2, lang);
  const formula = t.formula(
    `${formatNumber(rule.baseGel)} ₾`,
    `${formatNumber(rule.perKmGel)} ₾`,
    formatNumber(rule.nightMultiplier),
  );
  return (
    <View style={styles.row}>
      <TitleRow>
        <Text variant="bodyStrong">{rule.name[lang]}</Text>
        {rule.isEstimate && <Badge label={t.estimate} />}
      </TitleRow>
      <Text variant="detail">
        {rule.isNightEstimate ? `${formula} (${t.estimate.toLowerCase()})` : formula}
      </Text>
      <SourceNote sourceIds={rule.sourceIds} />
    </View>
  );
}

function RouteRow({ route: { name, minGel, maxGel, sourceIds } }: { route: RoutePrice }): ReactElement {
  const t = useMessages(fareMessages);
  const lang = useLang();

  function formatRange(): string {
    if (minGel === undefined) return t.upTo(`${maxGel} ₾`);
    if (maxGel === undefined) return t.from(`${minGel} ₾`);
    return minGel === maxGel ? `${minGel} ₾` : `${minGel}–${maxGel} ₾`;
  }

  return (
    <View style={styles.row}>
      <Text variant="heading" color="primary">
        {formatRange()}
      </Text>
      <Text>{name[lang]}</Text>
      <SourceNote sourceIds={sourceIds} />
    </View>
  );
}

export const FareTables = memo(function FareTables(): ReactElement {
  const t = useMessages(fareMessages);
  return (
    <>
      <Section title={t.rules} footnote={t.rulesNote}>
        <ListCard>
          {pack.fareRules.map((rule) => (
            <RuleRow key={rule.id} rule={rule} />
          ))}
        </ListCard>
      </Section>
      {/* This section is out of view until she scrolls. */}
      <AfterFirstFrame>
        <Section title={t.routes}>
          <Text variant="detail" color="textMuted">
            {t.routesNote}
          </Text>
          <ListCard>
            {pack.routePrices.map((route) => (
              <RouteRow key={route.id} route={route} />
            ))}
          </ListCard>
        </Section>
      </AfterFirstFrame>
    </>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
