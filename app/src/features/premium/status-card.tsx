import { formatGeorgiaDateTime } from '@travel-safety/domain/text/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { premiumMessages } from '../../i18n/premium';
import { useAppStore } from '../../state/app-context';
import { createEntitlementStore, type PremiumStatus } from '../../state/entitlement-store';
import { Badge } from '../../ui/badge';
import { ContourLines } from '../../ui/contour-lines';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import type { Tone } from '../../ui/tone';

const STATUS_TONES: Record<PremiumStatus, Tone> = {
  free: 'info',
  verified: 'success',
  cached: 'success',
  stale: 'warning',
  lapsed: 'warning',
};

export function StatusCard(): ReactElement {
  const t = useMessages(premiumMessages);
  const lang = useLang();
  const styles = useStyles();
  const status = useAppStore(createEntitlementStore, (state) => state.status);
  const entitlement = useAppStore(createEntitlementStore, (state) => state.entitlement);

  function describePeriod(): string {
    if (!entitlement?.expiresAt) return t.freeSummary;
    const expiry = formatGeorgiaDateTime(new Date(entitlement.expiresAt), lang);
    if (status === 'lapsed') return t.endedOn(expiry);
    if (status === 'stale') return t.lastKnownExpiry(expiry);
    if (!entitlement.renewsAt) return t.expiresOn(expiry);
    return t.renewsOn(formatGeorgiaDateTime(new Date(entitlement.renewsAt), lang));
  }

  return (
    <>
      <View style={styles.card}>
        <ContourLines />
        <View style={styles.titleRow}>
          <Text variant="title" color="onHeader">
            Premium
          </Text>
          <Badge label={t.statuses[status]} tone={STATUS_TONES[status]} />
        </View>
        {entitlement?.productId && (
          <Text variant="bodyStrong" color="onHeader">
            {t.products[entitlement.productId]}
          </Text>
        )}
        <Text variant="detail" color="onHeaderMuted">
          {describePeriod()}
        </Text>
      </View>
      {status === 'cached' && <Notice tone="info" body={t.cachedNote} />}
      {status === 'stale' && <Notice tone="warning" body={t.staleNote} />}
      {entitlement?.isInGrace && <Notice tone="warning" body={t.graceNote} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.contour,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
}));
