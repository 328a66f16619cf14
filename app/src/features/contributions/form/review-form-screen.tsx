import type { ReactElement } from 'react';
import { contributionMessages } from '../../../i18n/contributions';
import { useMessages } from '../../../i18n/language-context';
import { Text } from '../../../ui/text';
import { getReviewFormRoute } from '../form-routes';
import { useOwnReview, useSubject } from '../use-entries';
import { FormScreen } from './form-screen';
import { useContributionForm } from './use-contribution-form';

/** Adds her review of the place `poiId`, or edits the one that she has. */
export function ReviewFormScreen({ poiId }: { poiId: string }): ReactElement {
  const t = useMessages(contributionMessages);
  const entry = useOwnReview(poiId);
  const form = useContributionForm({
    formRoute: getReviewFormRoute(poiId),
    entryId: entry?.id,
    getInitialDraft: (storedDraft) =>
      storedDraft ?? entry?.content ?? { kind: 'review', poiId, text: '', photoIds: [] },
  });
  const { name } = useSubject(form.draft);
  return (
    <FormScreen title={t.yourReview} form={form}>
      <Text role="heading" aria-level={2} variant="title">
        {name}
      </Text>
    </FormScreen>
  );
}
