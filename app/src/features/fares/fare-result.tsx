import { type FareCheck, formatTetri } from '@travel-safety/domain/guides/fare';
import { formatDecimal } from '@travel-safety/domain/text/format';
import type { ReactElement } from 'react';
import { fareMessages } from '../../i18n/fares';
import { useLang, useMessages } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import { TitleRow } from '../../ui/title-row';
import { FareScale } from './fare-scale';
import type { FareForm } from './use-fare-form';

export function FareVerdict({ check }: { check: FareCheck }): ReactElement {
  const t = useMessages(fareMessages);
  const expected = formatTetri(check.expectedTetri, useLang());
  return check.isTooHigh ? (
    <Notice isAnnounced tone="warning" title={t.tooHigh} body={t.tooHighDetail(expected)} />
  ) : (
    <Notice isAnnounced tone="success" title={t.reasonable} body={t.reasonableDetail(expected)} />
  );
}

export function ExpectedFareCard({
  form: { rule, period, estimate, check },
}: {
  form: FareForm;
}): ReactElement | null {
  const t = useMessages(fareMessages);
  const lang = useLang();
  if (!estimate) return null;

  const isNightEstimate = period === 'night' && rule.isNightEstimate;
  return (
    <Card>
      <TitleRow>
        <Text variant="label" color="textMuted">
          {t.expected}
        </Text>
        {(rule.isEstimate || isNightEstimate) && <Badge label={t.estimate} />}
      </TitleRow>
      <FareScale estimate={estimate} quoteTetri={check?.quoteTetri} />
      <Text variant="detail">{rule.basis[lang]}</Text>
      {isNightEstimate && (
        <Text variant="detail">{t.nightEstimate(formatDecimal(rule.nightMultiplier, 2, lang))}</Text>
      )}
      <SourceNote sourceIds={rule.sourceIds} />
    </Card>
  );
}
