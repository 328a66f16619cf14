import type { ProductId } from '@travel-safety/domain/premium/products';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { paywallMessages } from '../../i18n/paywall';
import type { Offer } from '../../purchase-service';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { OfferCard } from './offer-card';

interface OfferListProps {
  /** Null while loading. */
  offers: Offer[] | null;
  selectedId: ProductId | undefined;
  isDisabled: boolean;
  onSelect(productId: ProductId): void;
  onRetry(): void;
}

export function OfferList({
  offers,
  selectedId,
  isDisabled,
  onSelect,
  onRetry,
}: OfferListProps): ReactElement {
  const t = useMessages(paywallMessages);
  const common = useMessages(commonMessages);
  if (offers === null) {
    return (
      <Card>
        <Spinner />
        <Text color="textMuted" style={styles.loading}>
          {t.loadingPrices}
        </Text>
      </Card>
    );
  }
  if (offers.length === 0) {
    return (
      <Notice tone="warning" title={t.noPricesTitle} body={t.noPricesBody} isAnnounced>
        <Button label={common.retry} variant="secondary" onPress={onRetry} />
      </Notice>
    );
  }
  return (
    <View role="radiogroup" aria-label={t.choosePlan} style={styles.list}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.productId}
          offer={offer}
          isSelected={offer.productId === selectedId}
          isDisabled={isDisabled}
          onPress={() => onSelect(offer.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, loading: { textAlign: 'center' } });
