import { pack } from '@travel-safety/content/pack';
import type { FareRule } from '@travel-safety/domain/content/transport';
import {
  checkFare,
  estimateFare,
  type FareCheck,
  type FareEstimate,
  parseKilometres,
} from '@travel-safety/domain/guides/fare';
import { selectFareRule } from '@travel-safety/domain/guides/fare-rule';
import { type AmountError, parseAmount } from '@travel-safety/domain/input/amount';
import type { Result } from '@travel-safety/domain/result';
import { type Period, periodAt } from '@travel-safety/domain/time/period';
import { isMountainTrip } from '@travel-safety/domain/wayfinding/road-distance';
import { useState } from 'react';
import { useClockValue } from '../../state/use-clock-value';
import { useRecentFix } from '../../state/use-recent-fix';
import type { FareTrip } from './use-fare-trip';

interface FareValues {
  rule: FareRule;
  period: Period;
  kmText: string;
  quoteText: string;
}

export interface FareForm extends FareValues {
  kmError?: AmountError;
  quoteError?: AmountError;
  /** Set when the distance is valid. */
  estimate?: FareEstimate;
  /** Set when the distance and the quote are valid. */
  check?: FareCheck;
  /** Whether the distance is the app's own measurement of a trip that it must not flag. A typed one always can. */
  isMountainTrip: boolean;
  setValues(values: Partial<FareValues>): void;
  /** Reports empty fields. Every other result is computed as she types. */
  submitForm(): void;
}

/** With a destination but no road to it the field stays empty, so no quote is judged by a guess. */
function getDefaultKm(rule: FareRule, { destination, distance }: FareTrip): number | undefined {
  if (!destination) return rule.typicalKm;
  return distance?.kind === 'road' ? distance.km : undefined;
}

export function useFareForm(trip: FareTrip): FareForm {
  const fix = useRecentFix();
  const currentPeriod = useClockValue(periodAt);
  const [editedValues, setEditedValues] = useState<Partial<FareValues>>({});
  const [isSubmitted, setSubmitted] = useState(false);

  const [previousDistance, setPreviousDistance] = useState(trip.distance);
  if (trip.distance !== previousDistance) {
    setPreviousDistance(trip.distance);
    setEditedValues({ ...editedValues, kmText: undefined });
  }

  // A value that she has not edited follows the trip, her position, the clock or the rule.
  const {
    rule = selectFareRule(pack.fareRules, trip.origin ?? fix),
    period = currentPeriod,
    kmText = String(getDefaultKm(rule, trip) ?? ''),
    quoteText = '',
  } = editedValues;
  const km = parseKilometres(kmText);
  const quote = parseAmount(quoteText);

  const getError = (result: Result<number, AmountError>): AmountError | undefined =>
    result.ok || (result.reason === 'empty' && !isSubmitted) ? undefined : result.reason;

  return {
    rule,
    period,
    kmText,
    quoteText,
    kmError: getError(km),
    quoteError: getError(quote),
    estimate: km.ok ? estimateFare(rule, { km: km.value, period }) : undefined,
    check: km.ok && quote.ok ? checkFare(rule, { km: km.value, period, quoteGel: quote.value }) : undefined,
    isMountainTrip: editedValues.kmText === undefined && isMountainTrip(trip.distance),
    setValues: (values) => setEditedValues((previous) => ({ ...previous, ...values })),
    submitForm: () => setSubmitted(true),
  };
}
