import { REPORT_REASONS, type ReportReason } from '@travel-safety/domain/api/reviews';
import { useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n/language-context';
import { reviewMessages } from '../../../i18n/reviews';
import { useAppStore } from '../../../state/app-context';
import { createReviewStore, type ModerationResult } from '../../../state/contributions/review-store';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { showToast } from '../../../ui/toast';
import { ToggleRow } from '../../../ui/toggle-row';

export function ReportScreen({ reviewId }: { reviewId: string }): ReactElement {
  const t = useMessages(reviewMessages);
  const navigation = useNavigation();
  const { reportReview, blockAuthor } = useAppStore(createReviewStore, (state) => state);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [shouldBlock, setShouldBlock] = useState(false);
  const [isBusy, setBusy] = useState(false);

  async function sendRequests(): Promise<ModerationResult> {
    const report: ModerationResult = reason ? await reportReview(reviewId, reason) : { ok: true };
    return report.ok && shouldBlock ? blockAuthor(reviewId) : report;
  }

  async function handleSubmit(): Promise<void> {
    setBusy(true);
    const result = await sendRequests();
    setBusy(false);
    if (!result.ok) return showToast(result.code === 'not_found' ? t.reviewGone : t.actionFailed, 'error');
    showToast(reason ? t.reported : t.blocked, 'success');
    if (navigation.isFocused()) navigateBack();
  }

  const submitLabel = shouldBlock && !reason ? t.block : t.sendReport;
  return (
    <Screen
      title={t.reportOrBlock}
      footer={
        <Button
          label={submitLabel}
          isBusy={isBusy}
          isDisabled={!reason && !shouldBlock}
          onPress={handleSubmit}
        />
      }
    >
      <Section title={t.reportQuestion} footnote={t.reportNote}>
        <ListCard>
          {REPORT_REASONS.map((value) => (
            <ToggleRow
              key={value}
              role="radio"
              title={t.reasons[value]}
              isChecked={value === reason}
              onChange={(isChecked) => setReason(isChecked ? value : null)}
            />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        <ToggleRow
          role="switch"
          title={t.blockAuthor}
          detail={t.blockDetail}
          isChecked={shouldBlock}
          onChange={setShouldBlock}
        />
      </ListCard>
    </Screen>
  );
}
