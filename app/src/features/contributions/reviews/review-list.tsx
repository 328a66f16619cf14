import type { PublicReview } from '@travel-safety/domain/api/reviews';
import { formatDate, formatDecimal } from '@travel-safety/domain/text/format';
import { router, useIsFocused } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../../i18n/common';
import { useLang, useMessages } from '../../../i18n/language-context';
import { reviewMessages } from '../../../i18n/reviews';
import { useAppStore } from '../../../state/app-context';
import { createContributionStore } from '../../../state/contributions/contribution-store';
import { createReviewStore } from '../../../state/contributions/review-store';
import { createNetworkStore } from '../../../state/network-store';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Notice } from '../../../ui/notice';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { createStyleHook, spacing } from '../../../ui/theme';
import { PhotoRow } from '../photos/photo-row';
import { Rating } from '../rating';
import { OwnReview } from './own-review';

function ReviewSummary({
  averageRating,
  reviewCount,
}: {
  averageRating: number;
  reviewCount: number;
}): ReactElement {
  const t = useMessages(reviewMessages);
  const lang = useLang();
  return (
    <View style={useStyles().row}>
      <Text variant="display">{formatDecimal(averageRating, 1, lang)}</Text>
      <View>
        <Rating rating={Math.round(averageRating)} />
        <Text variant="detail" color="textMuted">
          {t.reviewCount(reviewCount)}
        </Text>
      </View>
    </View>
  );
}

function ReviewRow({ review }: { review: PublicReview }): ReactElement {
  const t = useMessages(reviewMessages);
  const lang = useLang();
  const styles = useStyles();
  return (
    <View style={styles.review}>
      <View style={styles.row}>
        <Rating rating={review.rating} />
        <Text variant="detail" color="textMuted" style={styles.month}>
          {formatDate(review.month, lang)}
        </Text>
        <IconButton
          icon={Flag}
          label={t.reportOrBlock}
          color="outline"
          onPress={() => router.push(`/reviews/report/${review.id}`)}
        />
      </View>
      {review.text !== '' && <Text>{review.text}</Text>}
      <PhotoRow contributionId={review.id} photoIds={review.photoIds} />
    </View>
  );
}

export function ReviewList({ poiId }: { poiId: string }): ReactElement {
  const t = useMessages(reviewMessages);
  const common = useMessages(commonMessages);
  const loadReviews = useAppStore(createReviewStore, (state) => state.loadReviews);
  const list = useAppStore(createReviewStore, (state) => (state.poiId === poiId ? state.list : null));
  const status = useAppStore(createReviewStore, (state) =>
    state.poiId === poiId ? state.status : 'loading',
  );
  const isOnline = useAppStore(createNetworkStore, (state) => state.isOnline);
  // A finished sync may have changed her own review, which counts in the summary.
  const isSynced = useAppStore(createContributionStore, ({ syncStatus }) => syncStatus === 'idle');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void loadReviews(poiId);
  }, [loadReviews, poiId, isFocused, isOnline, isSynced]);

  const averageRating = list?.averageRating ?? null;
  return (
    <>
      {list && averageRating !== null && (
        <ReviewSummary averageRating={averageRating} reviewCount={list.reviewCount} />
      )}
      {status === 'loaded' && averageRating === null && <Text color="textMuted">{t.noReviews}</Text>}
      <OwnReview poiId={poiId} />
      {list?.reviews.map((review) => (
        <ReviewRow key={review.id} review={review} />
      ))}
      {status === 'loading' && <Spinner />}
      {status === 'loaded' && list?.hasMore && (
        <Button
          variant="plain"
          label={t.showMore}
          onPress={() => loadReviews(poiId, list.reviews.at(-1)?.id)}
        />
      )}
      {status === 'failed' && (
        <Notice tone="info" body={t.loadFailed}>
          {isOnline && <Button variant="secondary" label={common.retry} onPress={() => loadReviews(poiId)} />}
        </Notice>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  month: { flex: 1 },
  review: { gap: spacing.sm, marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.rule },
}));
