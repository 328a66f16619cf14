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

export function FareVerdict({
  check,
  isMountainTrip,
}: {
  check: FareCheck;
  isMountainTrip: boolean;
}): ReactElement {
  const t = useMessages(fareMessages);
  const expected = formatTetri(check.expectedTetri, useLang());
  if (!check.isTooHigh)
    return <Notice isAnnounced tone="success" title={t.reasonable} body={t.reasonableDetail(expected)} />;
  return isMountainTrip ? (
    <Notice isAnnounced tone="info" title={t.aboveCityRate} body={t.aboveCityRateDetail} />
  ) : (
    <Notice isAnnounced tone="warning" title={t.tooHigh} body={t.tooHighDetail(expected)} />
  );
}

export function ExpectedFareCard({
  form: { rule, period, estimate, check, isMountainTrip },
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
          {isMountainTrip ? t.cityRateFare : t.expected}
        </Text>
        {(rule.isEstimate || isNightEstimate || isMountainTrip) && <Badge label={t.estimate} />}
      </TitleRow>
      {isMountainTrip ? (
        <>
          <Text variant="display">{formatTetri(estimate.expectedTetri, lang)}</Text>
          <Text>{t.mountainTrip}</Text>
        </>
      ) : (
        <FareScale estimate={estimate} quoteTetri={check?.quoteTetri} />
      )}
      <Text variant="detail">{rule.basis[lang]}</Text>
      {isNightEstimate && (
        <Text variant="detail">{t.nightEstimate(formatDecimal(rule.nightMultiplier, 2, lang))}</Text>
      )}
      <SourceNote sourceIds={rule.sourceIds} />
    </Card>
  );
}
