import { commonMessages } from '../../i18n/common';
import { contributionMessages } from '../../i18n/contributions';
import { useMessages } from '../../i18n/language-context';
import { useAppContext } from '../../state/app-context';
import { createContributionStore } from '../../state/contributions/contribution-store';
import { createDraftStore } from '../../state/contributions/draft-store';
import type { Entry } from '../../state/contributions/entries';
import { useConfirm } from '../../ui/confirm-dialog';
import { getPlaceFormRoute, getReviewFormRoute } from './form-routes';
import { useFormAccess } from './use-form-access';

export function useEntryActions({ id, content }: Entry): { editEntry(): void; deleteEntry(): Promise<void> } {
  const t = useMessages(contributionMessages);
  const common = useMessages(commonMessages);
  const { getStore } = useAppContext();
  const { openForm } = useFormAccess();
  const confirm = useConfirm();
  const formRoute = content.kind === 'place' ? getPlaceFormRoute(id) : getReviewFormRoute(content.poiId);
  return {
    editEntry: () => openForm(formRoute),
    async deleteEntry() {
      const title = t.deleteTitle[content.kind];
      if (!(await confirm({ title, body: t.deleteBody, confirmLabel: common.delete, isDestructive: true })))
        return;
      getStore(createDraftStore).getState().discardDraft(formRoute);
      getStore(createContributionStore).getState().deleteContribution(id);
    },
  };
}
