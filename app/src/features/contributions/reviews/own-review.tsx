import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../i18n/common';
import { contributionMessages } from '../../../i18n/contributions';
import { useMessages } from '../../../i18n/language-context';
import { reviewMessages } from '../../../i18n/reviews';
import { useAppStore } from '../../../state/app-context';
import { createDraftStore } from '../../../state/contributions/draft-store';
import type { Entry } from '../../../state/contributions/entries';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { WrapRow } from '../../../ui/wrap-row';
import { EntryBody } from '../entry-body';
import { getReviewFormRoute } from '../form-routes';
import { useOwnReview } from '../use-entries';
import { useEntryActions } from '../use-entry-actions';
import { useFormAccess } from '../use-form-access';

function OwnReviewCard({ entry }: { entry: Entry }): ReactElement {
  const t = useMessages(contributionMessages);
  const common = useMessages(commonMessages);
  const { editEntry, deleteEntry } = useEntryActions(entry);
  return (
    <Card>
      <Text variant="bodyStrong">{t.yourReview}</Text>
      <EntryBody entry={entry} />
      <WrapRow>
        <Button variant="secondary" label={t.edit} onPress={editEntry} />
        <Button variant="plain" label={common.delete} onPress={deleteEntry} />
      </WrapRow>
    </Card>
  );
}

/** Her review of the place, or the button that adds one. */
export function OwnReview({ poiId }: { poiId: string }): ReactElement {
  const t = useMessages(reviewMessages);
  const entry = useOwnReview(poiId);
  const { openForm } = useFormAccess();
  const formRoute = getReviewFormRoute(poiId);
  const hasDraft = useAppStore(createDraftStore, ({ draftByRoute }) => formRoute in draftByRoute);
  if (entry) return <OwnReviewCard entry={entry} />;
  return (
    <Button
      variant="secondary"
      icon={MessageSquarePlus}
      label={hasDraft ? t.continueReview : t.addReview}
      onPress={() => openForm(formRoute)}
    />
  );
}
